/** Statistics over the entries that were logged outside quit and reduce periods. */
import type { DayRecord, Summary } from "@/types/history";
import { TRIGGERS, type Instant, type MinorUnits, type Trigger } from "@/types/model";
import { toLocalHour } from "./calendar";
import { toMinorUnits } from "./money";
import { isSavingPeriod } from "./periods";

export const MIN_SAMPLE_DAYS = 3;
const MAX_SAMPLE_DAYS = 7;
const DAYS_PER_YEAR = 365;
const HOURS_PER_DAY = 24;
const PEAK_HOUR_COUNT = 3;
/** The minimum cigarette count of a top trigger. */
const MIN_TRIGGER_COUNT = 3;

export interface TimedLog {
  at: Instant;
  quantity: number;
  trigger: Trigger | null;
}

type NamedTrigger = Exclude<Trigger, "other">;

export interface HourlyPattern {
  /** Cigarettes per local hour, indexed from 0 to 23. */
  hourlyCounts: number[];
  /** The consecutive hours with the most cigarettes. They can span midnight. */
  peakHours: number[];
  peakTrigger: NamedTrigger | null;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the last 7 completed days with an entry or a mark since the last quit or reduce day, oldest first. */
export function listSampleDays({ days }: Summary): DayRecord[] {
  const sampleDays: DayRecord[] = [];
  for (let index = days.length - 2; index >= 0 && sampleDays.length < MAX_SAMPLE_DAYS; index--) {
    const day = days[index];
    if (isSavingPeriod(day.period)) break;
    if (day.count > 0 || day.isMarked) sampleDays.unshift(day);
  }
  return sampleDays;
}

/** Returns the mean daily count of the sample days to one decimal, or null when there are fewer than 3. */
export function getLoggedAverage(summary: Summary): number | null {
  const counts = listSampleDays(summary).map((day) => day.count);
  return counts.length < MIN_SAMPLE_DAYS ? null : Math.round((10 * sumValues(counts)) / counts.length) / 10;
}

export function getYearlyCost(dailyCost: number, currency: string): MinorUnits {
  return toMinorUnits(dailyCost * DAYS_PER_YEAR, currency);
}

/** Returns the named trigger with the most cigarettes, or null when none has 3. */
export function findTopTrigger(logs: TimedLog[]): NamedTrigger | null {
  const triggers = TRIGGERS.filter((trigger) => trigger !== "other");
  const counts = triggers.map((trigger) => sumValues(logs.map((log) => (log.trigger === trigger ? log.quantity : 0))));
  const maxCount = Math.max(...counts);
  return maxCount < MIN_TRIGGER_COUNT ? null : triggers[counts.indexOf(maxCount)];
}

/** Returns null when `logs` is empty. */
export function getHourlyPattern(logs: TimedLog[]): HourlyPattern | null {
  if (logs.length === 0) return null;
  const logHours = logs.map((log) => toLocalHour(log.at));
  const hourlyCounts = new Array<number>(HOURS_PER_DAY).fill(0);
  logs.forEach((log, index) => (hourlyCounts[logHours[index]] += log.quantity));

  const windows = hourlyCounts.flatMap((count, firstHour) =>
    count > 0 ? [Array.from({ length: PEAK_HOUR_COUNT }, (_, offset) => (firstHour + offset) % HOURS_PER_DAY)] : []
  );
  const windowCounts = windows.map((hours) => sumValues(hours.map((hour) => hourlyCounts[hour])));
  const peakHours = windows[windowCounts.indexOf(Math.max(...windowCounts))];
  const peakLogs = logs.filter((_, index) => peakHours.includes(logHours[index]));
  return { hourlyCounts, peakHours, peakTrigger: findTopTrigger(peakLogs) };
}
