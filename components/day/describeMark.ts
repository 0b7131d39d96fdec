import { getFundedAmount } from "@/domain/goals";
import { i18n } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { AppData } from "@/store/appContext";

const MAX_NAMED_GOAL_COUNT = 2;

/** Says what today adds at midnight, and which goals receive it. */
export function describeMark({ summary: { saved, pending, currency }, goalPlan }: AppData): string {
  if (pending <= 0) return i18n.t("day.marked");
  const shares = goalPlan.goals
    .map((progress) => ({
      name: progress.goal.name,
      amount: getFundedAmount(progress, saved + pending) - progress.funded,
    }))
    .filter(({ amount }) => amount > 0)
    .slice(0, MAX_NAMED_GOAL_COUNT);
  if (shares.length === 0) return i18n.t("day.markedWithSavings", { amount: formatMoney(pending, currency) });

  const parts: string[] = shares.map(({ name, amount }) =>
    i18n.t("day.goalShare", { name, amount: formatMoney(amount, currency) })
  );
  const remainder = shares.reduce((rest, { amount }) => rest - amount, pending);
  if (remainder > 0) parts.push(i18n.t("day.remainingShare", { amount: formatMoney(remainder, currency) }));
  return i18n.t("day.markedWithGoals", { shares: parts.join(", ") });
}
