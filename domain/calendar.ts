/** All conversions between instants and local dates, and all calendar arithmetic. */
import dayjs from "dayjs";
import type { Instant, LocalDate, TimeOfDay } from "@/types/model";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The earliest date that `isLocalDate` accepts. */
export const MIN_DATE: LocalDate = "1900-01-01";

/** An instant as an ISO string, epoch milliseconds or a `Date`. */
type InstantLike = Instant | number | Date;

export function toInstant(instant: InstantLike): Instant {
  return new Date(instant).toISOString();
}

export function getNow(): Instant {
  return toInstant(Date.now());
}

export function toLocalDate(instant: InstantLike): LocalDate {
  const date = new Date(instant);
  return fromDayNumber(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS);
}

export function toTimeOfDay(instant: InstantLike): TimeOfDay {
  return dayjs(instant).format("HH:mm");
}

export function toLocalHour(instant: InstantLike): number {
  return dayjs(instant).hour();
}

/** Returns the instant at which the device's clock reads `time` on `date`. */
export function combineDateAndTime(date: LocalDate, time: TimeOfDay): Instant {
  return dayjs(`${date}T${time}`).toISOString();
}

export function getStartOfDate(date: LocalDate): Instant {
  return combineDateAndTime(date, "00:00");
}

/** Returns the days since 1970-01-01. The count is in UTC, where every day has the same length. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Formatting a date costs more than all else that a summary does with it, so each is formatted once. */
const datesByDayNumber = new Map<number, LocalDate>();

function fromDayNumber(dayNumber: number): LocalDate {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = toInstant(dayNumber * DAY_MS).slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** Returns each date from `firstDate` through `lastDate`, or none when `lastDate` is earlier. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let dayNumber = toDayNumber(firstDate), last = toDayNumber(lastDate); dayNumber <= last; dayNumber++) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
}

/** `values` are all dates or all instants. */
export function getEarliest(...values: string[]): string {
  return values.reduce((earliest, value) => (value < earliest ? value : earliest));
}

/** `values` are all dates or all instants. */
export function getLatest(...values: string[]): string {
  return values.reduce((latest, value) => (value > latest ? value : latest));
}

/** Returns the last of the date-ordered `revisions` that starts on or before `date`. */
export function findEffectiveOn<Revision extends { effectiveDate: LocalDate }>(
  revisions: Revision[],
  date: LocalDate
): Revision | undefined {
  for (let index = revisions.length - 1; index >= 0; index--) {
    if (revisions[index].effectiveDate <= date) return revisions[index];
  }
  return undefined;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function addYears(date: LocalDate, yearCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(yearCount, "year").valueOf());
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function getStartOfWeek(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((dayjs(date).day() - firstWeekday + 7) % 7));
}

/** True for an existing `YYYY-MM-DD` date in the years 1900–2199. */
export function isLocalDate(text: string): boolean {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** Rewrites a space separator and a `+hhmm` offset to the one form that every engine's `Date` parses. */
export function normalizeInstantText(text: string): string {
  return text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
}

/** True for an ISO 8601 date and time with a UTC offset. The pattern bounds each field, which Hermes does not. */
export function isInstant(text: string): boolean {
  return (
    /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/.test(text) &&
    isLocalDate(text.slice(0, 10)) &&
    isLocalDate(toInstant(text).slice(0, 10))
  );
}
