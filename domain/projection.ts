import type { History, Summary } from "@/types/history";
import type { LocalDate, MinorUnits, TrackingPeriod } from "@/types/model";
import { addDays, addYears, countDaysBetween, getStartOfDate } from "./calendar";
import { getBaselineCost, getPricePerCigarette, toMinorUnits } from "./money";
import { appendPeriod, findPeriod } from "./periods";
import { findRevision } from "./revisions";
import { getSavedAmount } from "./savings";

const PROJECTION_YEARS = 100;

/** A run of future dates that share a period and a revision, and so a daily rate. */
interface Segment {
  startDate: LocalDate;
  dayCount: number;
  dailyRate: number;
  carriedAmount: number;
  periodBalance: number;
}

export interface Projection {
  currency: string;
  segments: Segment[];
}

export interface Estimate {
  date: LocalDate;
  /** The days before `date` that add to Saved, today included. */
  savingDayCount: number;
}

function getDailyRate(history: History, summary: Summary, period: TrackingPeriod | null, date: LocalDate): number {
  const revision = findRevision(history.revisions, date);
  if (period?.mode === "quit") return getBaselineCost(revision);
  if (period?.mode !== "reduce") return 0;
  const average = period === summary.today.period ? summary.recentAverage : null;
  const expectedCount = average ?? revision.dailyTarget ?? summary.today.count;
  return (revision.baselinePerDay - expectedCount) * getPricePerCigarette(revision);
}

export function projectSavings(history: History, summary: Summary): Projection {
  const today = summary.today.date;
  const horizon = addYears(today, PROJECTION_YEARS);
  const changeDates = [
    ...history.periods.flatMap((period) => [period.startDate, period.endDate ?? horizon]),
    ...history.revisions.map((revision) => revision.effectiveDate),
  ].filter((date) => date > today && date < horizon);
  const startDates = [...new Set([today, ...changeDates])].sort();

  let { period, carriedAmount, periodBalance } = summary.today;
  const segments = startDates.map((startDate, index): Segment => {
    const segmentPeriod = findPeriod(history.periods, startDate);
    if (segmentPeriod !== period) {
      carriedAmount = getSavedAmount({ carriedAmount, periodBalance });
      periodBalance = 0;
      period = segmentPeriod;
    }
    const dayCount = countDaysBetween(startDate, startDates[index + 1] ?? horizon);
    const dailyRate = getDailyRate(history, summary, period, startDate);
    const segment = { startDate, dayCount, dailyRate, carriedAmount, periodBalance };
    periodBalance += dayCount * dailyRate;
    return segment;
  });
  return { currency: history.currency, segments };
}

/** Projects Saved as if the user quit today. */
export function projectSavingsIfQuitting(history: History, summary: Summary): Projection {
  const startDate = summary.today.date;
  const period: TrackingPeriod = { id: "", mode: "quit", startAt: getStartOfDate(startDate), startDate, endDate: null };
  return projectSavings({ ...history, periods: appendPeriod(history.periods, period) }, summary);
}

function getSavedAfterDays(
  { carriedAmount, periodBalance, dailyRate }: Segment,
  dayCount: number,
  currency: string
): MinorUnits {
  return toMinorUnits(getSavedAmount({ carriedAmount, periodBalance: periodBalance + dayCount * dailyRate }), currency);
}

/** Returns projected Saved at the start of `date`, which is today or later. */
export function getProjectedSaved({ currency, segments }: Projection, date: LocalDate): MinorUnits {
  const segment = segments.reduce((found, candidate) => (candidate.startDate <= date ? candidate : found));
  return getSavedAfterDays(segment, countDaysBetween(segment.startDate, date), currency);
}

export function hasPositiveRate(projection: Projection): boolean {
  return projection.segments.some((segment) => segment.dailyRate > 0);
}

/** Returns the first date after today on which projected Saved covers `amount`, or null within the horizon. */
export function estimateDate({ currency, segments }: Projection, amount: MinorUnits): Estimate | null {
  let savingDayCount = 0;
  for (const segment of segments) {
    if (segment.dailyRate <= 0) continue;
    if (getSavedAfterDays(segment, segment.dayCount, currency) >= amount) {
      let [low, high] = [1, segment.dayCount];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (getSavedAfterDays(segment, middle, currency) >= amount) high = middle;
        else low = middle + 1;
      }
      return { date: addDays(segment.startDate, low), savingDayCount: savingDayCount + low };
    }
    savingDayCount += segment.dayCount;
  }
  return null;
}
