import type { Instant, LocalDate, TrackingPeriod } from "@/types/model";
import { toLocalDate } from "./calendar";

export function isDateInPeriod(date: LocalDate, period: TrackingPeriod): boolean {
  return period.startDate <= date && (period.endDate === null || date < period.endDate);
}

export function findPeriod(periods: TrackingPeriod[], date: LocalDate): TrackingPeriod | null {
  return periods.find((period) => isDateInPeriod(date, period)) ?? null;
}

/** True for a period whose days add to Saved. */
export function isSavingPeriod(period: TrackingPeriod | null): boolean {
  return period !== null && period.mode !== "contemplate";
}

export function getLatestPeriod(periods: TrackingPeriod[]): TrackingPeriod {
  return periods[periods.length - 1];
}

export function getPreviousPeriod(periods: TrackingPeriod[], period: TrackingPeriod): TrackingPeriod | undefined {
  return periods[periods.indexOf(period) - 1];
}

/** Returns the profile's quit instant, which may be in the future, or null outside quit mode. */
export function getQuitAt(periods: TrackingPeriod[]): Instant | null {
  const latest = getLatestPeriod(periods);
  return latest.mode === "quit" ? latest.startAt : null;
}

/** Ends or removes each period so that none owns `date` or a later date. */
export function truncatePeriods(periods: TrackingPeriod[], date: LocalDate): TrackingPeriod[] {
  return periods
    .filter((period) => period.startDate < date)
    .map((period) => (isDateInPeriod(date, period) ? { ...period, endDate: date } : period));
}

/** Appends `period`. An adjoining period of the same mode is reopened instead, unless both are quit attempts. */
export function appendPeriod(periods: TrackingPeriod[], period: TrackingPeriod): TrackingPeriod[] {
  const earlier = truncatePeriods(periods, period.startDate);
  const previous = earlier.at(-1);
  if (period.mode !== "quit" && previous?.mode === period.mode && previous.endDate === period.startDate) {
    return [...earlier.slice(0, -1), { ...previous, endDate: null }];
  }
  return [...earlier, period];
}

/** Moves the start of the latest period. The end of an adjoining earlier period moves with it. */
export function moveLatestPeriod(periods: TrackingPeriod[], startAt: Instant): TrackingPeriod[] {
  const latest = getLatestPeriod(periods);
  if (startAt === latest.startAt) return periods;
  const earlier = periods
    .slice(0, -1)
    .map((period) => (period.endDate === latest.startDate ? { ...period, endDate: null } : period));
  return appendPeriod(earlier, { ...latest, startAt, startDate: toLocalDate(startAt), endDate: null });
}
