import type { Approach, Instant, LocalDate, TrackingPeriod } from "@/types/model";
import { getLatest, toLocalDate, toTimeOfDay } from "./calendar";
import { isSameMinute, toDateTimeInput } from "./inputs";

function isDateInPeriod(date: LocalDate, period: TrackingPeriod): boolean {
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

/** Returns the quit dates on which the entries before the quit time stay out of Saved. */
export function listCreditStartDates(periods: TrackingPeriod[]): LocalDate[] {
  return periods.filter((period) => period.creditTime !== null).map((period) => period.startDate);
}

/**
 * Returns the visible part of `storedPeriods`. Each is cut off where one that was entered later starts, and
 * adjoining periods of one mode are joined unless they are quit attempts.
 */
export function resolvePeriods(storedPeriods: TrackingPeriod[]): TrackingPeriod[] {
  return storedPeriods.reduce<TrackingPeriod[]>((visiblePeriods, period) => {
    const { mode, startDate, endDate } = period;
    const earlier = visiblePeriods
      .filter((other) => other.startDate < startDate)
      .map((other) => (isDateInPeriod(startDate, other) ? { ...other, endDate: startDate } : other));
    const previous = earlier.at(-1);
    if (endDate === startDate) return earlier;
    if (mode !== "quit" && previous?.mode === mode && previous.endDate === startDate) {
      return [...earlier.slice(0, -1), { ...previous, endDate }];
    }
    return [...earlier, period];
  }, []);
}

export function createPeriod(id: string, { mode, startAt }: Approach, today: LocalDate): TrackingPeriod {
  const startDate = mode === "quit" ? toLocalDate(startAt) : today;
  const creditTime = mode === "quit" && startDate >= today ? toTimeOfDay(startAt) : null;
  return { id, sequence: 0, mode, startAt, startDate, endDate: null, enteredDate: today, creditTime };
}

/**
 * Adds `period`. A quit attempt before it ends on `relapseDate`, or else today. Any other period stays open, and so
 * lasts until `period` starts, wherever that start is later moved.
 */
export function appendPeriod(
  storedPeriods: TrackingPeriod[],
  period: TrackingPeriod,
  relapseDate?: LocalDate
): TrackingPeriod[] {
  const latest = getLatestPeriod(storedPeriods);
  const endDate = latest.endDate ?? getLatest(latest.startDate, relapseDate ?? period.enteredDate);
  // Entering an earlier attempt's quit time again resumes that attempt with the figures that it had.
  const resumed = storedPeriods.find(
    ({ mode, startAt }) =>
      mode === "quit" && period.mode === "quit" && isSameMinute(toDateTimeInput(startAt), period.startAt)
  );
  const { startAt, creditTime, enteredDate } = resumed ?? period;
  return [
    ...storedPeriods.slice(0, -1),
    latest.mode === "quit" ? { ...latest, endDate } : latest,
    { ...period, startAt, creditTime, enteredDate, sequence: latest.sequence + 1 },
  ];
}

export function moveLatestPeriod(storedPeriods: TrackingPeriod[], startAt: Instant): TrackingPeriod[] {
  const latest = getLatestPeriod(storedPeriods);
  if (startAt === latest.startAt) return storedPeriods;
  const creditTime = latest.creditTime && toTimeOfDay(startAt);
  return [
    ...storedPeriods.slice(0, -1),
    { ...latest, startAt, startDate: toLocalDate(startAt), endDate: null, creditTime },
  ];
}

/** Returns the quit instant of an attempt that the user left today for another mode, or null without one. */
export function findResumableQuitAt(storedPeriods: TrackingPeriod[], today: LocalDate): Instant | null {
  const index = storedPeriods.map(({ mode }) => mode).lastIndexOf("quit");
  return index >= 0 && storedPeriods[index + 1]?.startDate >= today && (storedPeriods[index].endDate ?? today) >= today
    ? storedPeriods[index].startAt
    : null;
}
