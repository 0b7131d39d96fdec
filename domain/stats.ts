import type { DayRecord, History, Summary } from "@/types/history";
import { TRIGGERS, type LocalDate, type MinorUnits, type Trigger } from "@/types/model";
import { addDays, countDaysBetween, getStartOfWeek } from "./calendar";
import { getDayRecord } from "./dayStatus";
import { toMinorUnits } from "./money";
import { isSavingPeriod } from "./periods";
import { getSavedAmount } from "./savings";

const WEEK_COUNT = 8;

export interface TriggerCount {
  trigger: Trigger;
  count: number;
}

export interface RankedTrigger extends TriggerCount {
  percent: number;
}

/** Why a date has no cigarette count. */
export const GAP_KINDS = ["unconfirmed", "untracked"] as const;
export type GapKind = (typeof GAP_KINDS)[number];

export interface WeekTotals {
  /** The week's dates up to today. */
  days: DayRecord[];
  spent: MinorUnits;
  /** The change in Saved, so that all weeks sum to it. */
  saved: MinorUnits;
  /** Includes unconfirmed dates, as the streak does. */
  smokeFreeDayCount: number;
  /** Set when the week has no entry and cannot be said to have cost nothing. */
  gapKind: GapKind | null;
}

export function getGapKind({ isUnconfirmed, status }: DayRecord): GapKind | null {
  if (isUnconfirmed) return "unconfirmed";
  return status === "untracked" ? "untracked" : null;
}

export function countGapDays(days: DayRecord[], kind: GapKind): number {
  return days.filter((day) => getGapKind(day) === kind).length;
}

export function countUnconfirmedSmokeFreeDays({ dayQuestions }: Summary): number {
  return dayQuestions.reduce((sum, { mode, dates }) => sum + (mode === "quit" ? dates.length : 0), 0);
}

/** Returns the last `dayCount` days, oldest first, ending today. */
export function listRecentDays(history: History, summary: Summary, dayCount: number): DayRecord[] {
  return Array.from({ length: dayCount }, (_, index) =>
    getDayRecord(history, summary, addDays(summary.today.date, index + 1 - dayCount))
  );
}

function getWeekGapKind(days: DayRecord[]): GapKind | null {
  if (days.some((day) => day.count > 0)) return null;
  if (countGapDays(days, "unconfirmed") > 0) return "unconfirmed";
  return countGapDays(days, "untracked") === days.length ? "untracked" : null;
}

/** Returns the last 8 weeks, oldest first. `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function listWeekTotals(history: History, summary: Summary, firstWeekday: number): WeekTotals[] {
  const today = summary.today.date;
  const firstDate = addDays(getStartOfWeek(today, firstWeekday), -7 * (WEEK_COUNT - 1));
  const recentDays = listRecentDays(history, summary, countDaysBetween(firstDate, today) + 1);
  const getSavedAfter = (date: LocalDate): MinorUnits =>
    toMinorUnits(getSavedAmount(getDayRecord(history, summary, date)), history.currency);
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const days = recentDays.slice(index * 7, index * 7 + 7);
    const cost = days.reduce((sum, day) => sum + day.cost, 0);
    return {
      days,
      spent: toMinorUnits(cost, history.currency),
      saved: getSavedAfter(days[days.length - 1].date) - getSavedAfter(addDays(days[0].date, -1)),
      smokeFreeDayCount: days.filter((day) => day.status === "smokeFree").length,
      gapKind: getWeekGapKind(days),
    };
  });
}

/** Drops the weeks before saving began, and the current week until one of its dates has an outcome. */
export function filterSavingWeeks(weeks: WeekTotals[]): WeekTotals[] {
  const firstIndex = weeks.findIndex(({ days }) => days.some((day) => isSavingPeriod(day.period)));
  return weeks.filter(({ days }, index) => index >= firstIndex && days[0].status !== "pending");
}

export function rankTriggers(counts: TriggerCount[]): RankedTrigger[] {
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  return counts
    .map((entry) => ({ ...entry, percent: Math.round((entry.count * 100) / total) }))
    .sort(
      (first, second) =>
        second.count - first.count || TRIGGERS.indexOf(first.trigger) - TRIGGERS.indexOf(second.trigger)
    );
}
