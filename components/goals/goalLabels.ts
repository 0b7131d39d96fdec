import { combineDateAndTime, toLocalDate, toTimeOfDay } from "@/domain/calendar";
import type { GoalFunding, GoalProgress } from "@/domain/goalFunding";
import { getSlipSetback } from "@/domain/goalSetback";
import { hasPositiveRate } from "@/domain/projection";
import { t } from "@/i18n";
import { formatDate, formatMoney, formatMoneyChange, formatTime } from "@/i18n/format";
import type { AppData } from "@/store/appContext";
import type { Summary } from "@/types/history";
import type { Instant, MinorUnits } from "@/types/model";

const QUARTER_PERCENTS = [75, 50, 25] as const;

/** Returns the time at which a goal fills, or null unless that is later today. */
function formatFillTime({ projection }: GoalFunding, { estimate }: GoalProgress): string | null {
  if (estimate?.date !== projection.segments[0].startDate) return null;
  return formatTime(combineDateAndTime(estimate.date, estimate.creditTime));
}

/** Says how many days an open goal still needs, or why it has no date. */
export function describeDaysLeft(funding: GoalFunding, progress: GoalProgress): string {
  const time = formatFillTime(funding, progress);
  if (time) return t("goals.fillsToday", { time });
  if (progress.estimate) return t(`goals.daysLeft.${funding.basis}`, { count: progress.estimate.savingDayCount });
  return t(`goals.noEstimate.${hasPositiveRate(funding.projection) ? "tooFar" : "noRate"}`);
}

/** Returns null without an estimate, for one that is today, and for a contemplator, whose estimate is hypothetical. */
export function formatEstimatedDate(funding: GoalFunding, progress: GoalProgress): string | null {
  if (!progress.estimate || funding.basis === "ifQuitting" || formatFillTime(funding, progress)) return null;
  return formatDate(progress.estimate.date);
}

export function describeEstimate(funding: GoalFunding, progress: GoalProgress): string {
  const [daysLeft, date] = [describeDaysLeft(funding, progress), formatEstimatedDate(funding, progress)];
  return date ? t("goals.estimate", { daysLeft, date }) : daysLeft;
}

export function describeFundedAmount({ projection }: GoalFunding, { funded, target }: GoalProgress): string {
  return t("goals.amountOfTarget", {
    funded: formatMoney(funded, projection.currency),
    target: formatMoney(target, projection.currency),
  });
}

/** Names an open goal and says how near it is. */
export function describeGoalDistance(funding: GoalFunding, progress: GoalProgress): string {
  const { name } = progress.goal;
  const time = formatFillTime(funding, progress);
  if (time) return t("goals.nameFillsToday", { name, time });
  const distance = (progress.estimate ? describeDaysLeft : describeFundedAmount)(funding, progress);
  return t("goals.distance", { distance, name });
}

/** Acknowledges the last quarter that `percent` has completed, or returns null below the first. */
export function describeQuarter(percent: number): string | null {
  const quarterPercent = QUARTER_PERCENTS.find((candidate) => percent >= candidate);
  if (!quarterPercent) return null;
  return t(`goals.quarters.percent${quarterPercent}.${percent === quarterPercent ? "at" : "past"}`);
}

/** Says how far a recent slip moved the active goal, or returns null without such a slip. */
export function describeSetback({ history, summary, goalFunding: { activeGoal } }: AppData): string | null {
  const setback = activeGoal && getSlipSetback(history, summary, activeGoal);
  if (!setback) return null;
  const { amount, delayDayCount } = setback;
  const { funded } = activeGoal;
  const { currency } = summary;
  if (delayDayCount === 0) {
    return amount > 0 ? t("goals.setback.amount", { amount: formatMoney(amount, currency) }) : t("goals.setback.none");
  }
  const delay = t("goals.setback.delay", { count: delayDayCount });
  return funded > 0 ? `${delay} ${t("goals.setback.remainder", { amount: formatMoney(funded, currency) })}` : delay;
}

/** Says that `amount` joins Saved at `creditAt`, which is today or tomorrow. */
export function describeCredit(amount: MinorUnits, creditAt: Instant, { today, currency }: Summary): string {
  const day = toLocalDate(creditAt) === today.date ? "today" : "tomorrow";
  return t(`goals.nextCredit.${toTimeOfDay(creditAt) === "00:00" ? "midnight" : day}`, {
    amount: formatMoneyChange(amount, currency),
    time: formatTime(creditAt),
  });
}
