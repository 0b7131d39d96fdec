import type { History, ShieldDenial, Summary } from "@/types/history";
import type { CigaretteLog, Instant, LocalDate } from "@/types/model";
import { findDayRecord, findLastDay } from "./dayStatus";
import { addLogToTotal, createEmptyTotal, type LogValues } from "./logs";
import { getShieldDeadline } from "./shield";
import { summarizeHistory } from "./summary";

export type LogEffect =
  /** The streak survives if every open offer is completed. `deadline` is the last date for the earliest one. */
  | { kind: "shieldable"; streakDays: number; deadline: LocalDate; offerCount: number }
  /** `denial` is null when the streak ends at a date that is not a slip, as outside a quit or reduce period. */
  | {
      kind: "endsStreak";
      streakDays: number;
      remainingStreakDays: number;
      denial: ShieldDenial | null;
      withdrawsOffer: boolean;
    };

export interface EditedLog {
  log: CigaretteLog;
  /** Every entry on the date of `log`. */
  dateLogs: CigaretteLog[];
}

/** Returns null when the entries on `dates`, which turn `before` into `after`, put nothing at risk. */
function getLogEffect(before: Summary, after: Summary, dates: LocalDate[]): LogEffect | null {
  const { streakDays, shieldableDates } = before;
  const changedDays = dates.flatMap((date) => findDayRecord(after.days, date) ?? []);
  const lastReset = findLastDay(changedDays, (day) => day.shieldDenial !== null || day.status === "logged");
  if (lastReset && after.streakDays < streakDays) {
    return {
      kind: "endsStreak",
      streakDays,
      remainingStreakDays: after.streakDays,
      denial: lastReset.shieldDenial,
      withdrawsOffer: shieldableDates.some((date) => findDayRecord(after.days, date)?.shieldDenial),
    };
  }
  if (after.shieldableDates.every((date) => shieldableDates.includes(date))) return null;
  const deadline = getShieldDeadline(after.shieldableDates[0]);
  return { kind: "shieldable", streakDays, deadline, offerCount: after.shieldableDates.length };
}

/** Returns what saving `log`, in place of `edited`, would do to the streak. */
export function previewLog(
  history: History,
  summary: Summary,
  now: Instant,
  log: LogValues,
  edited?: EditedLog
): LogEffect | null {
  if (summary.streakDays === 0) return null;
  const dayTotals = new Map(history.dayTotals);
  if (edited) dayTotals.delete(edited.log.localDate);
  for (const added of [...(edited?.dateLogs.filter(({ id }) => id !== edited.log.id) ?? []), log]) {
    dayTotals.set(
      added.localDate,
      addLogToTotal(dayTotals.get(added.localDate) ?? createEmptyTotal(added.localDate), added)
    );
  }
  return getLogEffect(summary, summarizeHistory({ ...history, dayTotals }, now), [log.localDate]);
}

/** Returns what an estimate of `count` for each of `dates`, which have no entries, would do to the streak. */
export function previewEstimates(
  history: History,
  summary: Summary,
  now: Instant,
  dates: LocalDate[],
  count: number
): LogEffect | null {
  const dayTotals = new Map(history.dayTotals);
  for (const date of dates) dayTotals.set(date, { ...createEmptyTotal(date), count });
  return getLogEffect(summary, summarizeHistory({ ...history, dayTotals }, now), dates);
}
