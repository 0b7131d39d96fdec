import type { DayRecord, History, Summary } from "@/types/history";
import type { MinorUnits } from "@/types/model";
import { countDaysBetween } from "./calendar";
import type { GoalProgress } from "./goalFunding";
import { getFundedAmount } from "./goals";
import { getBaselineCost, toMinorUnits } from "./money";
import { estimateDate, getProjectedSaved, projectSavings } from "./projection";
import { getSavedAmount } from "./savings";

/** What a slip changed for one goal. */
export interface Setback {
  /** The funding that the goal would have without the slip, minus the funding that it has. */
  amount: MinorUnits;
  /** The number of days by which the estimated date is later. */
  delayDayCount: number;
}

/** Returns the unrounded amount that the entries of `days[index]`, a date in a quit period, took from its balance. */
function getDebit(days: DayRecord[], index: number): number {
  const { period, price, periodBalance, isCreditPending } = days[index];
  const openingBalance = days[index - 1]?.period === period ? days[index - 1].periodBalance : 0;
  return openingBalance + (isCreditPending ? 0 : getBaselineCost(price)) - periodBalance;
}

/**
 * Compares an open goal with what it would be without the latest slip: today's, and in a quit period also yesterday's.
 * Returns null when there is no such slip or the goal has no estimate.
 */
export function getSlipSetback(history: History, summary: Summary, progress: GoalProgress): Setback | null {
  const { days, today, mode, currency } = summary;
  const slipIndexes = (mode === "quit" ? [days.length - 2, days.length - 1] : [days.length - 1]).filter(
    (index) => days[index]?.period === today.period && ["slip", "shielded"].includes(days[index].status)
  );
  if (slipIndexes.length === 0 || !progress.estimate) return null;

  const debit = mode === "quit" ? slipIndexes.reduce((sum, index) => sum + getDebit(days, index), 0) : 0;
  const todayWithoutSlip = {
    ...today,
    count: Math.min(today.count, today.target ?? 0),
    periodBalance: today.periodBalance + debit,
  };
  const funded = getFundedAmount(progress, toMinorUnits(getSavedAmount(todayWithoutSlip), currency));
  const projection = projectSavings(history, { ...summary, today: todayWithoutSlip });
  const isCoveredToday = getFundedAmount(progress, getProjectedSaved(projection, today.date)) === progress.target;
  const date = isCoveredToday ? today.date : estimateDate(projection, progress.offset + progress.target)?.date;
  return {
    amount: funded - progress.funded,
    delayDayCount: countDaysBetween(date ?? progress.estimate.date, progress.estimate.date),
  };
}
