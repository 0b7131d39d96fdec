/** Finds the dates on which Saved covered an amount. */
import type { Summary } from "@/types/history";
import type { LocalDate, MinorUnits, SavingsGoal } from "@/types/model";
import { countDaysBetween, toLocalDate } from "./calendar";
import { getBaselineCost, toMinorUnits } from "./money";

/** Both arrays are parallel to `summary.days`. */
export interface SavedTimeline {
  summary: Summary;
  /** Saved on each date, before that date's entries. */
  amounts: MinorUnits[];
  /** `amounts` without the credit of unconfirmed days. */
  confirmedAmounts: MinorUnits[];
}

export interface Coverage {
  date: LocalDate;
  /** True when only the credit of unconfirmed days completes the amount. */
  isUnconfirmed: boolean;
}

export function buildSavedTimeline(summary: Summary): SavedTimeline {
  const { days, currency, unconfirmedSaved } = summary;
  const amounts = days.map((day) => toMinorUnits(day.openingSaved, currency));
  if (unconfirmedSaved === 0) return { summary, amounts, confirmedAmounts: amounts };

  let unconfirmedCredit = 0;
  const confirmedAmounts = days.map((day, index) => {
    const amount = amounts[index] - Math.min(unconfirmedSaved, toMinorUnits(unconfirmedCredit, currency));
    if (day.isUnconfirmed) unconfirmedCredit += getBaselineCost(day.price);
    return amount;
  });
  return { summary, amounts, confirmedAmounts };
}

/** Returns the first index from `startIndex` on whose amount is at least `threshold`, or -1. */
function findCoveringIndex(amounts: MinorUnits[], threshold: MinorUnits, startIndex: number): number {
  for (let index = startIndex; index < amounts.length; index++) {
    if (amounts[index] >= threshold) return index;
  }
  return -1;
}

export function isCoveredByDate({ summary, amounts }: SavedTimeline, threshold: MinorUnits, date: LocalDate): boolean {
  const index = findCoveringIndex(amounts, threshold, 0);
  return index >= 0 && summary.days[index].date <= date;
}

/**
 * Returns the index of the first date on which `goal` can be reached: that of its creation or last change. Such a date
 * after today was recorded under a wrong clock, and is ignored.
 *
 * Entries that preceded the change on its date had already lowered Saved, so that date is skipped when its entries take
 * Saved below `threshold`, unless the goal is recorded as reached on it, in which case the entries came afterwards.
 */
function getStartIndex({ days, today, saved, currency }: Summary, goal: SavingsGoal, threshold: MinorUnits): number {
  const changeIndexes = [goal.createdAt, goal.changedAt]
    .map((instant) => (instant ? countDaysBetween(days[0].date, toLocalDate(instant)) : 0))
    .filter((index) => index < days.length);
  const index = Math.max(0, ...changeIndexes);
  const day = days[index];
  if (day.period?.mode !== "quit" || day.count === 0) return index;

  const savedAfterEntries = day === today ? saved : toMinorUnits(day.openingSaved - day.cost, currency);
  const wasReached = [goal.reachedAt, goal.celebratedAt].some(
    (instant) => instant && toLocalDate(instant) === day.date
  );
  return savedAfterEntries >= threshold || wasReached ? index : index + 1;
}

/** `threshold` is the sum of the targets of `goal` and the goals before it. Returns null when it was never covered. */
export function findCoverage(timeline: SavedTimeline, goal: SavingsGoal, threshold: MinorUnits): Coverage | null {
  const { summary, amounts, confirmedAmounts } = timeline;
  const index = findCoveringIndex(amounts, threshold, getStartIndex(summary, goal, threshold));
  if (index < 0) return null;
  return { date: summary.days[index].date, isUnconfirmed: findCoveringIndex(confirmedAmounts, threshold, index) < 0 };
}
