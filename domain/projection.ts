import type { History, Summary } from "@/types/history";
import type { LocalDate, MinorUnits, TimeOfDay, TrackingPeriod } from "@/types/model";
import { addDays, addYears, countDaysBetween, getStartOfDate } from "./calendar";
import { getBaselineCost, getPricePerCigarette, toMinorUnits } from "./money";
import { createPeriod, findPeriod, isSavingPeriod, resolvePeriods } from "./periods";
import { findPrice } from "./prices";
import { getSavedAmount } from "./savings";
import { findTarget } from "./targets";

const PROJECTION_YEARS = 100;

/** A run of dates from today on that share a period and a daily rate. */
interface Segment {
  startDate: LocalDate;
  dayCount: number;
  dailyRate: number;
  period: TrackingPeriod | null;
  carriedAmount: number;
  periodBalance: number;
}

export interface Projection {
  currency: string;
  /** Not empty. The first is today alone. */
  segments: Segment[];
  /** Saved before today's entries once the credit that is still due today has joined it. Null when none is due. */
  savedLaterToday: MinorUnits | null;
}

export interface Estimate {
  date: LocalDate;
  /** The time on `date` at which the last credit joins Saved. */
  creditTime: TimeOfDay;
  /** The number of daily credits that remain. */
  savingDayCount: number;
}

function getDailyRate(history: History, summary: Summary, period: TrackingPeriod | null, date: LocalDate): number {
  const price = findPrice(history.prices, date);
  if (period?.mode === "quit") return getBaselineCost(price);
  if (period?.mode !== "reduce") return 0;

  const { today, recentAverage } = summary;
  const usualCount =
    (period === today.period ? recentAverage : null) ?? findTarget(history.targets, date) ?? today.count;
  const expectedCount = date === today.date ? Math.max(usualCount, today.count) : usualCount;
  return (price.baselinePerDay - expectedCount) * getPricePerCigarette(price);
}

export function projectSavings(history: History, summary: Summary): Projection {
  const { days, today, deferredAmount, currency } = summary;
  const horizon = addYears(today.date, PROJECTION_YEARS);
  const changeDates = [
    ...history.periods.flatMap((period) => [period.startDate, period.endDate ?? horizon]),
    ...[...history.prices, ...history.targets].map((revision) => revision.effectiveDate),
  ].filter((date) => date > today.date && date < horizon);
  const startDates = [...new Set([today.date, addDays(today.date, 1), ...changeDates])].sort();

  let { period, carriedAmount } = today;
  let periodBalance = today.periodBalance + deferredAmount;
  const segments = startDates.map((startDate, index): Segment => {
    const segmentPeriod = findPeriod(history.periods, startDate);
    if (segmentPeriod !== period) {
      carriedAmount = getSavedAmount({ carriedAmount, periodBalance });
      periodBalance = 0;
      period = segmentPeriod;
    }
    const dayCount = countDaysBetween(startDate, startDates[index + 1] ?? horizon);
    const dailyRate = getDailyRate(history, summary, period, startDate);
    const segment = { startDate, dayCount, dailyRate, period, carriedAmount, periodBalance };
    periodBalance += dayCount * dailyRate;
    return segment;
  });

  const yesterday = days[days.length - 2];
  const savedLaterToday =
    deferredAmount > 0 ? getSavedAfterDays({ ...yesterday, dailyRate: deferredAmount }, 1, currency) : null;
  return { currency, segments, savedLaterToday };
}

/** Projects Saved as if the user had quit at the start of today. */
export function projectSavingsIfQuitting(history: History, summary: Summary): Projection {
  const today = summary.today.date;
  const period = createPeriod("", { mode: "quit", startAt: getStartOfDate(today), dailyTarget: null }, today);
  return projectSavings({ ...history, periods: resolvePeriods([...history.periods, period]) }, summary);
}

function getSavedAfterDays(
  { carriedAmount, periodBalance, dailyRate }: Pick<Segment, "carriedAmount" | "periodBalance" | "dailyRate">,
  dayCount: number,
  currency: string
): MinorUnits {
  return toMinorUnits(getSavedAmount({ carriedAmount, periodBalance: periodBalance + dayCount * dailyRate }), currency);
}

/** Returns projected Saved on `date`, which is today or later, after the credit of the date before it. */
export function getProjectedSaved({ currency, segments }: Projection, date: LocalDate): MinorUnits {
  const segment = segments.reduce((found, candidate) => (candidate.startDate <= date ? candidate : found));
  return getSavedAfterDays(segment, countDaysBetween(segment.startDate, date), currency);
}

/** True when Saved grows on some date after today. */
export function hasPositiveRate({ segments }: Projection): boolean {
  return segments.slice(1).some((segment) => segment.dailyRate > 0);
}

function createEstimate({ startDate, period }: Segment, dayCount: number, savingDayCount: number): Estimate {
  return { date: addDays(startDate, dayCount), creditTime: period?.creditTime ?? "00:00", savingDayCount };
}

/** Returns the first credit with which projected Saved covers `amount`, or null when none within the horizon does. */
export function estimateDate({ currency, segments, savedLaterToday }: Projection, amount: MinorUnits): Estimate | null {
  if (savedLaterToday !== null && savedLaterToday >= amount) return createEstimate(segments[0], 0, 1);

  let savingDayCount = savedLaterToday === null ? 0 : 1;
  for (const segment of segments.filter(({ period }) => isSavingPeriod(period))) {
    if (segment.dailyRate > 0 && getSavedAfterDays(segment, segment.dayCount, currency) >= amount) {
      let [low, high] = [1, segment.dayCount];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (getSavedAfterDays(segment, middle, currency) >= amount) high = middle;
        else low = middle + 1;
      }
      return createEstimate(segment, low, savingDayCount + low);
    }
    savingDayCount += segment.dayCount;
  }
  return null;
}
