import { CRAVING_TOOLS, type CravingEvent, type CravingTool } from "@/types/model";

/** A figure is shown only when this many events support it. */
export const MIN_SAMPLE_COUNT = 3;
export const RECENT_CRAVING_COUNT = 12;

const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Counts over the events whose "Did you smoke?" was answered. */
export interface Outcome {
  answeredCount: number;
  resistedCount: number;
}

/** Over the resisted events that have an end time. */
export interface CravingDuration {
  sampleCount: number;
  medianSeconds: number;
}

export interface CravingAggregates {
  byTool: (Outcome & { tool: CravingEvent["toolUsed"] })[];
  byHour: { hour: number; count: number }[];
  duration: CravingDuration;
  /** Over the events rated at both the start and the end. */
  intensity: { sampleCount: number; meanBefore: number; meanAfter: number };
}

export interface CravingRecord {
  eventCount: number;
  overall: Outcome | null;
  tools: (Outcome & { tool: CravingTool })[];
  duration: CravingDuration | null;
  intensity: CravingAggregates["intensity"] | null;
  /** The six-hour parts of the day with the most events; more than one on a tie. */
  hardestTime: { dayParts: DayPart[]; count: number } | null;
}

export function isOutcomeSupported(outcome: Outcome): boolean {
  return outcome.answeredCount >= MIN_SAMPLE_COUNT;
}

export function getSupportedFigure<Figure extends { sampleCount: number }>(figure: Figure): Figure | null {
  return figure.sampleCount >= MIN_SAMPLE_COUNT ? figure : null;
}

export function buildCravingRecord({ byTool, byHour, duration, intensity }: CravingAggregates): CravingRecord {
  const overall = {
    answeredCount: byTool.reduce((sum, outcome) => sum + outcome.answeredCount, 0),
    resistedCount: byTool.reduce((sum, outcome) => sum + outcome.resistedCount, 0),
  };
  const partCounts = DAY_PARTS.map(() => 0);
  for (const { hour, count } of byHour) partCounts[Math.floor(hour / 6)] += count;
  const maxCount = Math.max(...partCounts);

  return {
    eventCount: partCounts.reduce((sum, count) => sum + count),
    overall: isOutcomeSupported(overall) ? overall : null,
    tools: CRAVING_TOOLS.flatMap((tool) =>
      byTool
        .filter((outcome) => outcome.tool === tool && isOutcomeSupported(outcome))
        .map((outcome) => ({ ...outcome, tool }))
    ),
    duration: getSupportedFigure(duration),
    intensity: getSupportedFigure(intensity),
    hardestTime:
      maxCount >= MIN_SAMPLE_COUNT
        ? { dayParts: DAY_PARTS.filter((_, index) => partCounts[index] === maxCount), count: maxCount }
        : null,
  };
}
