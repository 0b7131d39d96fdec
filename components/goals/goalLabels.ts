import type { GoalPlan, GoalProgress } from "@/domain/goalPlan";
import { hasPositiveRate } from "@/domain/projection";
import { i18n } from "@/i18n";
import { formatDate, formatMoney } from "@/i18n/format";

/** Says how many days an open goal still needs, or why it has no date. */
export function describeDaysLeft(plan: GoalPlan, { estimate }: GoalProgress): string {
  if (estimate) return i18n.t(`goals.daysLeft.${plan.basis}`, { count: estimate.savingDayCount });
  return i18n.t(`goals.noEstimate.${hasPositiveRate(plan.projection) ? "tooFar" : "noRate"}`);
}

/** Returns null without an estimate, and for a contemplator, whose estimate is hypothetical. */
export function formatEstimatedDate(plan: GoalPlan, { estimate }: GoalProgress): string | null {
  return estimate && plan.basis !== "ifQuitting" ? formatDate(estimate.date) : null;
}

export function describeEstimate(plan: GoalPlan, progress: GoalProgress): string {
  const [daysLeft, date] = [describeDaysLeft(plan, progress), formatEstimatedDate(plan, progress)];
  return date ? i18n.t("goals.estimate", { daysLeft, date }) : daysLeft;
}

export function describeFunding(plan: GoalPlan, { funded, target }: GoalProgress): string {
  const { currency } = plan.projection;
  return i18n.t("goals.amountOfTarget", {
    funded: formatMoney(funded, currency),
    target: formatMoney(target, currency),
  });
}

/** Names the active goal and how near it is, or returns null when there is none. */
export function describeGoalDistance(plan: GoalPlan): string | null {
  const { activeGoal } = plan;
  if (!activeGoal) return null;
  const distance = activeGoal.estimate ? describeDaysLeft(plan, activeGoal) : describeFunding(plan, activeGoal);
  return i18n.t("goals.distance", { distance, name: activeGoal.goal.name });
}
