import type { History } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { addDays, listDates } from "./calendar";
import { accumulateDates, type RunningTotals } from "./runningTotals";
import { getShieldedDates } from "./shield";

/** The pass over the dates before yesterday. It stops there because a log today can withdraw yesterday's offer. */
export interface Checkpoint {
  history: History;
  today: LocalDate;
  totals: RunningTotals;
}

function getFirstDate(history: History, today: LocalDate): LocalDate {
  const dates = [history.periods[0].startDate, ...history.dayTotals.keys(), ...history.markedDates];
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), today);
}

/** True when `target` has every day total, mark and completed shield that `source` has before `endDate`. */
function hasFactsBefore(source: History, target: History, endDate: LocalDate): boolean {
  const hasDates = (sourceDates: ReadonlySet<LocalDate>, targetDates: ReadonlySet<LocalDate>): boolean =>
    sourceDates === targetDates || [...sourceDates].every((date) => targetDates.has(date) || date >= endDate);
  return (
    [...source.dayTotals.values()].every(
      (total) => target.dayTotals.get(total.date) === total || total.date >= endDate
    ) &&
    hasDates(source.markedDates, target.markedDates) &&
    hasDates(getShieldedDates(source.shieldAttempts), getShieldedDates(target.shieldAttempts))
  );
}

export function createCheckpoint(history: History, today: LocalDate): Checkpoint {
  const dates = listDates(getFirstDate(history, today), addDays(today, -2));
  return { history, today, totals: accumulateDates(history, dates, today) };
}

export function isCheckpointValid(checkpoint: Checkpoint, history: History, today: LocalDate): boolean {
  const yesterday = addDays(today, -1);
  return (
    checkpoint.today === today &&
    checkpoint.history.periods === history.periods &&
    checkpoint.history.revisions === history.revisions &&
    hasFactsBefore(checkpoint.history, history, yesterday) &&
    hasFactsBefore(history, checkpoint.history, yesterday)
  );
}

/** Continues the pass through today. */
export function resumeFromCheckpoint({ totals, today }: Checkpoint, history: History): RunningTotals {
  const firstDate = totals.days.length > 0 ? addDays(today, -1) : getFirstDate(history, today);
  return accumulateDates(history, listDates(firstDate, today), today, totals);
}
