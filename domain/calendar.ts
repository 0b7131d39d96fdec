/** All conversions between instants and local dates, and all calendar arithmetic. */
import dayjs from "dayjs";
import type { Instant, LocalDate, TimeOfDay } from "@/types/model";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant as an ISO string, epoch milliseconds or a `Date`. */
type InstantLike = Instant | number | Date;

export function toInstant(instant: InstantLike): Instant {
  return new Date(instant).toISOString();
}

export function getNow(): Instant {
  return toInstant(Date.now());
}

export function toLocalDate(instant: InstantLike): LocalDate {
  return dayjs(instant).format("YYYY-MM-DD");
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

function fromDayNumber(dayNumber: number): LocalDate {
  return toInstant(dayNumber * DAY_MS).slice(0, 10);
}

/** Returns each date from `firstDate` through `lastDate`, or none when `lastDate` is earlier. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const firstNumber = toDayNumber(firstDate);
  const length = Math.max(0, toDayNumber(lastDate) - firstNumber + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(firstNumber + index));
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

/** True for an ISO 8601 date and time with a UTC offset. */
export function isInstant(text: string): boolean {
  return (
    /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
    isLocalDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text)) &&
    isLocalDate(toInstant(text).slice(0, 10))
  );
}
