import { Limits } from "@/constants/limits";
import type { DayRecord, DayStatus, Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import {
  addDays,
  addYears,
  countDaysBetween,
  getEarliest,
  getStartOfMonth,
  getStartOfWeek,
  listDates,
} from "./calendar";
import { RuleError } from "./errors";
import { parsePastDate } from "./inputs";

export interface MonthGrid {
  dates: LocalDate[];
  /** The first row's seven dates, which name the columns. */
  firstWeek: LocalDate[];
  /** The zero-based column of the month's first date. */
  firstColumn: number;
  previousMonth: LocalDate;
  nextMonth: LocalDate;
}

export type MonthCounts = Record<"smokeFree" | "onTarget" | "shielded" | "unconfirmed" | "cigarettes", number>;

/** `month` is a month's first date. `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function buildMonthGrid(month: LocalDate, firstWeekday: number): MonthGrid {
  const nextMonth = getStartOfMonth(addDays(month, 31));
  const weekStart = getStartOfWeek(month, firstWeekday);
  return {
    dates: listDates(month, addDays(nextMonth, -1)),
    firstWeek: listDates(weekStart, addDays(weekStart, 6)),
    firstColumn: countDaysBetween(weekStart, month),
    previousMonth: getStartOfMonth(addDays(month, -1)),
    nextMonth,
  };
}

/** Returns the first date that has a record or can take an entry. */
export function getFirstCalendarDate({ days, today }: Summary): LocalDate {
  return getEarliest(days[0].date, addYears(today.date, -Limits.maxLogYearsAgo));
}

export function parseCalendarDate(text: string, summary: Summary): LocalDate {
  if (parsePastDate(text, summary.today.date) < getFirstCalendarDate(summary)) {
    throw new RuleError("logTooEarly", { text, max: Limits.maxLogYearsAgo });
  }
  return text;
}

/** `cigarettes` is 0 when every entry is in a quit period, whose months are counted in days. */
export function countMonthTotals(days: DayRecord[]): MonthCounts {
  const confirmedDays = days.filter((day) => !day.isUnconfirmed);
  const countDays = (status: DayStatus): number => confirmedDays.filter((day) => day.status === status).length;
  const countsCigarettes = days.some((day) => day.count > 0 && day.period?.mode !== "quit");
  return {
    smokeFree: countDays("smokeFree"),
    onTarget: countDays("onTarget"),
    shielded: countDays("shielded"),
    unconfirmed: days.length - confirmedDays.length,
    cigarettes: countsCigarettes ? days.reduce((count, day) => count + day.count, 0) : 0,
  };
}
