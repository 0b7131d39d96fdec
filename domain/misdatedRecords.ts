import type { History } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { addDays } from "./calendar";
import { findClockConflict } from "./clockConflict";
import { isFutureMark } from "./dayMarks";
import { listMisdatedDates } from "./logs";

const MIN_GAP_DAYS = 7;
const MAX_DELETABLE_DATE_COUNT = 31;

/** The records that disagree with today's date. Either they or today's date came from a wrong clock. */
export interface MisdatedRecords {
  /** In date order. */
  entryDates: LocalDate[];
  cigaretteCount: number;
  markCount: number;
  /**
   * False when the records look like true history under a clock that is behind now: they follow closely on today,
   * cover many dates, or the current approach was entered after today too. Entries can then only be deleted singly.
   */
  canDeleteAll: boolean;
}

/** Returns null when there is nothing that the user could edit or delete. */
export function findMisdatedRecords(history: History, today: LocalDate): MisdatedRecords | null {
  const entryDates = listMisdatedDates(history, today);
  const marks = history.marks.filter((mark) => isFutureMark(mark, today));
  const dates = [...new Set([...entryDates, ...marks.map(({ enteredDate }) => enteredDate)])];
  const gapEndDate = addDays(today, MIN_GAP_DAYS);
  const canDeleteAll =
    dates.length > 0 &&
    dates.length <= MAX_DELETABLE_DATE_COUNT &&
    dates.every((date) => date < today || date > gapEndDate) &&
    !findClockConflict(history, today);
  if (entryDates.length === 0 && !canDeleteAll) return null;
  const cigaretteCount = entryDates.reduce((count, date) => count + (history.dayTotals.get(date)?.count ?? 0), 0);
  return { entryDates, cigaretteCount, markCount: marks.length, canDeleteAll };
}
