import type { DayRecord, DayStatus, History, Summary } from "@/types/history";
import type { LocalDate, ProfileRevision, TrackingPeriod } from "@/types/model";
import { countDaysBetween } from "./calendar";

function isSlip(day: DayRecord): boolean {
  if (day.period?.mode === "quit") return day.hasSmoked;
  return day.period?.mode === "reduce" && day.count > (day.revision.dailyTarget ?? Infinity);
}

function getDayStatus(day: DayRecord, isToday: boolean, isShielded: boolean): DayStatus {
  const mode = day.period?.mode;
  if (isSlip(day)) return isShielded ? "shielded" : "slip";
  if (day.isMarked && !day.hasSmoked) return "smokeFree";
  if (day.hasSmoked && mode !== "reduce") return "logged";
  if (isToday) return "pending";
  if (mode === "quit") return "smokeFree";
  return mode === "reduce" ? "onTarget" : "untracked";
}

interface DayContext {
  date: LocalDate;
  period: TrackingPeriod | null;
  revision: ProfileRevision;
  isToday: boolean;
  isShielded: boolean;
}

/** Builds one date's record. Its streak and savings fields are filled in by the pass over all dates. */
export function createDayRecord(
  history: History,
  { date, period, revision, isToday, isShielded }: DayContext
): DayRecord {
  const total = history.dayTotals.get(date);
  const day: DayRecord = {
    date,
    status: "pending",
    period,
    revision,
    count: total?.count ?? 0,
    cost: total?.cost ?? 0,
    isMarked: history.markedDates.has(date),
    hasSmoked: total !== undefined && (period?.mode !== "quit" || total.lastAt >= period.startAt),
    shieldDenial: null,
    carriedAmount: 0,
    periodBalance: 0,
  };
  day.status = getDayStatus(day, isToday, isShielded);
  return day;
}

/** Returns the record of `date`, or undefined before the first record and after today. */
export function findDayRecord(days: DayRecord[], date: LocalDate): DayRecord | undefined {
  return days[countDaysBetween(days[0].date, date)];
}

/** Returns the record of any `date` up to today, including one before the history begins. */
export function getDayRecord(history: History, summary: Summary, date: LocalDate): DayRecord {
  return (
    findDayRecord(summary.days, date) ??
    createDayRecord(history, { date, period: null, revision: history.revisions[0], isToday: false, isShielded: false })
  );
}

/** Returns the daily target that applies to `day`, or null outside a reduce period. */
export function getDayTarget(day: DayRecord): number | null {
  return day.period?.mode === "reduce" ? day.revision.dailyTarget : null;
}
