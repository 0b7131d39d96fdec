import type { History, Summary } from "@/types/history";
import type { DateRange, LocalDate, TrackingPeriod } from "@/types/model";
import { addDays, countDaysBetween } from "./calendar";
import { findLastDay } from "./dayStatus";

export interface EndedAttempt extends DateRange {
  dayCount: number;
  smokeFreeDayCount: number;
}

/** Returns the quit attempts that ended before today, newest first. Each ends where untracked smoking began. */
export function listEndedAttempts(periods: TrackingPeriod[], { days, today }: Summary): EndedAttempt[] {
  const getIndex = (date: LocalDate): number => countDaysBetween(days[0].date, date);
  return periods
    .flatMap(({ mode, startDate, endDate }) => {
      if (mode !== "quit" || endDate === null || endDate > today.date) return [];
      const attemptDays = days.slice(getIndex(startDate), getIndex(endDate));
      const lastDate = findLastDay(attemptDays, (day) => !day.isExcluded)?.date;
      if (!lastDate) return [];
      return {
        firstDate: startDate,
        lastDate,
        dayCount: countDaysBetween(startDate, lastDate) + 1,
        smokeFreeDayCount: attemptDays.filter((day) => day.status === "smokeFree" && !day.isUnconfirmed).length,
      };
    })
    .reverse();
}

/** True when the run `dates` ends yesterday, in an attempt that the user has not left. */
export function isRunCurrent({ days, today }: Summary, dates: LocalDate[]): boolean {
  const yesterday = days.at(-2);
  return yesterday?.period === today.period && yesterday.date === dates.at(-1);
}

/** Returns the dates without entries that were marked by the same answer as `date`. */
export function listAnswerDates({ marks, dayTotals }: History, date: LocalDate): LocalDate[] {
  const markIndex = marks.findIndex((mark) => mark.date === date);
  return marks
    .filter(
      (mark, index) =>
        mark.enteredDate === marks[markIndex].enteredDate &&
        mark.date === addDays(date, index - markIndex) &&
        mark.date < mark.enteredDate &&
        !dayTotals.has(mark.date)
    )
    .map((mark) => mark.date);
}
