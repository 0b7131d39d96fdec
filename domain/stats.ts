import type { DayRecord, History, Summary } from "@/types/history";
import { TRIGGERS, type LocalDate, type MinorUnits, type Trigger } from "@/types/model";
import { addDays, countDaysBetween, getStartOfWeek } from "./calendar";
import { getDayRecord } from "./dayStatus";
import { toMinorUnits } from "./money";

const WEEK_COUNT = 8;

export interface TriggerCount {
  trigger: Trigger;
  count: number;
}

export interface RankedTrigger extends TriggerCount {
  percent: number;
}

export interface WeekSpending {
  startDate: LocalDate;
  spent: MinorUnits;
}

/** Returns the last `dayCount` days, oldest first, ending today. */
export function listRecentDays(history: History, summary: Summary, dayCount: number): DayRecord[] {
  return Array.from({ length: dayCount }, (_, index) =>
    getDayRecord(history, summary, addDays(summary.today.date, index + 1 - dayCount))
  );
}

/** `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function listWeeklySpending(history: History, summary: Summary, firstWeekday: number): WeekSpending[] {
  const today = summary.today.date;
  const firstDate = addDays(getStartOfWeek(today, firstWeekday), -7 * (WEEK_COUNT - 1));
  const days = listRecentDays(history, summary, countDaysBetween(firstDate, today) + 1);
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const week = days.slice(index * 7, index * 7 + 7);
    return {
      startDate: week[0].date,
      spent: toMinorUnits(
        week.reduce((sum, day) => sum + day.cost, 0),
        history.currency
      ),
    };
  });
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
