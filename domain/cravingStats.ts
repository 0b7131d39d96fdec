import { CRAVING_TOOLS, type CravingEvent, type CravingTool, type LocalDate } from "@/types/model";
import { addDays, listDates } from "./calendar";

/** A pattern is shown only when it rests on this many events. */
export const MIN_SAMPLE_COUNT = 3;
export const RECENT_CRAVING_COUNT = 12;
const WEEK_DAY_COUNT = 7;

const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
type DayPart = (typeof DAY_PARTS)[number];

/** Counts over the events whose "Did you smoke?" was answered. */
export interface OutcomeCounts {
  answeredCount: number;
  resistedCount: number;
}

export interface CravingTrend {
  /** The last 14 dates. `count` is null before the first recorded craving. */
  days: { date: LocalDate; count: number | null }[];
  weekCount: number;
  /** Null unless the record reaches back into the 7 days before the last 7. */
  previousWeekCount: number | null;
}

export interface CravingAggregates {
  byTool: (OutcomeCounts & { tool: CravingEvent["toolUsed"] })[];
  byHour: { hour: number; count: number }[];
  /** `sampleCount` counts the answers in SOS that were not late; `easedCount`, each No without "Still strong". */
  firstCheck: { sampleCount: number; easedCount: number };
  /** Over the events rated at both the start and the end. */
  intensity: { sampleCount: number; meanBefore: number; meanAfter: number };
}

/** Each figure is null, or absent from `tools`, below `MIN_SAMPLE_COUNT`. */
export interface CravingPatterns {
  eventCount: number;
  tools: (OutcomeCounts & { tool: CravingTool })[];
  firstCheck: CravingAggregates["firstCheck"] | null;
  intensity: CravingAggregates["intensity"] | null;
  /** The six-hour parts of the day with the most events; more than one on a tie. */
  mostFrequentDayParts: { dayParts: DayPart[]; sampleCount: number } | null;
}

function sumCounts(rows: { count: number | null }[]): number {
  return rows.reduce((sum, { count }) => sum + (count ?? 0), 0);
}

export function getTrendStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - 2 * WEEK_DAY_COUNT);
}

/** `firstDate` is the date of the earliest craving, or null when there is none. */
export function buildCravingTrend(
  countsByDate: Map<LocalDate, number>,
  firstDate: LocalDate | null,
  today: LocalDate
): CravingTrend {
  const days = listDates(getTrendStartDate(today), today).map((date) => ({
    date,
    count: firstDate !== null && date >= firstDate ? (countsByDate.get(date) ?? 0) : null,
  }));
  const previousWeek = days.slice(0, WEEK_DAY_COUNT);
  return {
    days,
    weekCount: sumCounts(days.slice(WEEK_DAY_COUNT)),
    previousWeekCount: previousWeek.some(({ count }) => count !== null) ? sumCounts(previousWeek) : null,
  };
}

function filterBySampleCount<Figure extends { sampleCount: number }>(figure: Figure): Figure | null {
  return figure.sampleCount >= MIN_SAMPLE_COUNT ? figure : null;
}

export function buildCravingPatterns({ byTool, byHour, firstCheck, intensity }: CravingAggregates): CravingPatterns {
  const partCounts = DAY_PARTS.map((_, index) =>
    sumCounts(byHour.filter(({ hour }) => Math.floor(hour / 6) === index))
  );
  const maxCount = Math.max(...partCounts);
  return {
    eventCount: sumCounts(byHour),
    tools: CRAVING_TOOLS.flatMap((tool) =>
      byTool
        .filter((counts) => counts.tool === tool && counts.answeredCount >= MIN_SAMPLE_COUNT)
        .map((counts) => ({ ...counts, tool }))
    ),
    firstCheck: filterBySampleCount(firstCheck),
    intensity: filterBySampleCount(intensity),
    mostFrequentDayParts: filterBySampleCount({
      dayParts: DAY_PARTS.filter((_, index) => partCounts[index] === maxCount),
      sampleCount: maxCount,
    }),
  };
}
