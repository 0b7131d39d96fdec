import type { History } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { addDays, getLatest } from "./calendar";
import { getLatestPeriod, resolvePeriods } from "./periods";
import { getLatestTarget, setTargetFrom } from "./targets";

/** Today lies before the date on which the current approach was entered, so the clock is wrong now or was then. */
export interface ClockConflict {
  enteredDate: LocalDate;
  /** The latest date on which the app was used. */
  lastUsedDate: LocalDate;
}

export function findClockConflict(
  { storedPeriods, targets, openedRanges }: History,
  today: LocalDate
): ClockConflict | null {
  // A target starts at most one day after it is entered.
  const targetDate = addDays(targets.at(-1)?.effectiveDate ?? today, -1);
  const enteredDate = getLatest(getLatestPeriod(storedPeriods).enteredDate, targetDate);
  if (enteredDate <= today) return null;
  return { enteredDate, lastUsedDate: getLatest(enteredDate, openedRanges.at(-1)?.lastDate ?? enteredDate) };
}

/** Takes `today` as the true date, and so treats an approach or target from a later date as entered today. */
export function resolveClockConflict(history: History, today: LocalDate): History {
  if (!findClockConflict(history, today)) return history;
  const storedPeriods = history.storedPeriods.map((period) =>
    period.enteredDate > today ? { ...period, enteredDate: today } : period
  );
  const targets = setTargetFrom(history.targets, addDays(today, 1), getLatestTarget(history.targets));
  return { ...history, storedPeriods, periods: resolvePeriods(storedPeriods), targets };
}
