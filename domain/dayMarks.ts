import type { DayRecord } from "@/types/history";
import type { DayMark, LocalDate } from "@/types/model";
import { addDays } from "./calendar";

/**
 * True for a mark that was entered on a date that has not arrived, so under a clock that ran ahead. It has no
 * effect. One day of tolerance covers a flight west.
 */
export function isFutureMark(mark: DayMark, today: LocalDate): boolean {
  return mark.enteredDate > today && mark.enteredDate > addDays(today, 1);
}

export function canMarkDay(day: DayRecord): boolean {
  return day.count === 0;
}

export function removeMarks(marks: DayMark[], dates: LocalDate[]): DayMark[] {
  const removedDates = new Set(dates);
  return marks.filter((mark) => !removedDates.has(mark.date));
}

export function setMarks(marks: DayMark[], dates: LocalDate[], status: DayMark["status"], today: LocalDate): DayMark[] {
  return [...removeMarks(marks, dates), ...dates.map((date) => ({ date, status, enteredDate: today }))].sort(
    (first, second) => (first.date < second.date ? -1 : 1)
  );
}
