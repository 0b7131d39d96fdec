import type { DayRecord, DayStatus, History, Summary } from "@/types/history";
import type { DayMark, LocalDate } from "@/types/model";
import { countDaysBetween, getEarliest, listDates } from "./calendar";
import { isFutureMark } from "./dayMarks";
import { findPeriod } from "./periods";
import { findPrice } from "./prices";
import { findTarget } from "./targets";

/** Returns the status before any shield applies. */
function getDayStatus(day: DayRecord, isToday: boolean): DayStatus {
  const mode = day.isExcluded ? undefined : day.period?.mode;
  if (day.count === 0) {
    if (day.isMarked) return "smokeFree";
    if (isToday) return "pending";
    return mode === "quit" ? "smokeFree" : mode === "reduce" ? "onTarget" : "untracked";
  }
  if (mode === "quit") return day.hasSmoked ? "slip" : "quitDay";
  if (mode !== "reduce") return "logged";
  return day.count > (day.target ?? Infinity) ? "slip" : isToday ? "pending" : "onTarget";
}

/** Builds one date's record. `summarizeHistory` fills in the fields that depend on other dates. */
function createDayRecord(history: History, date: LocalDate, isToday: boolean, mark?: DayMark): DayRecord {
  const total = history.dayTotals.get(date);
  const period = findPeriod(history.periods, date);
  const precedesQuit = period?.mode === "quit" && date === period.startDate && (total?.lastAt ?? "") < period.startAt;
  const day: DayRecord = {
    date,
    status: "pending",
    period,
    price: findPrice(history.prices, date),
    target: period?.mode === "reduce" ? findTarget(history.targets, date) : null,
    count: total?.count ?? 0,
    cost: total?.cost ?? 0,
    lastAt: total?.lastAt ?? null,
    isMarked: mark?.status === "smokeFree",
    isExcluded: mark?.status === "untracked",
    isUnconfirmed: false,
    hasSmoked: total !== undefined && !precedesQuit,
    slipDate: null,
    shieldDenial: null,
    isCreditPending: false,
    openingSaved: 0,
    carriedAmount: 0,
    periodBalance: 0,
  };
  day.status = getDayStatus(day, isToday);
  return day;
}

/** Returns the first date that has a period, an entry or a mark, or `today` when that is earlier. */
export function getFirstDate({ periods, marks, dayTotals }: History, today: LocalDate): LocalDate {
  let firstDate = getEarliest(today, periods[0].startDate, marks.at(0)?.date ?? today);
  for (const date of dayTotals.keys()) if (date < firstDate) firstDate = date;
  return firstDate;
}

export function createDayRecords(history: History, today: LocalDate): DayRecord[] {
  const marksByDate = new Map<LocalDate, DayMark>();
  for (const mark of history.marks) if (!isFutureMark(mark, today)) marksByDate.set(mark.date, mark);
  return listDates(getFirstDate(history, today), today).map((date) =>
    createDayRecord(history, date, date === today, marksByDate.get(date))
  );
}

/** Returns the record of `date`, or undefined before the first record and after today. */
export function findDayRecord(days: DayRecord[], date: LocalDate): DayRecord | undefined {
  return days[countDaysBetween(days[0].date, date)];
}

/** Returns the record of any `date` up to today, including one before the history begins. */
export function getDayRecord(history: History, summary: Summary, date: LocalDate): DayRecord {
  return findDayRecord(summary.days, date) ?? createDayRecord(history, date, false);
}

export function findLastDay(days: DayRecord[], isMatch: (day: DayRecord) => boolean): DayRecord | undefined {
  for (let index = days.length - 1; index >= 0; index--) if (isMatch(days[index])) return days[index];
  return undefined;
}
