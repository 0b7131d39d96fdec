import type { DeviceState, Instant } from "@/types/model";
import { MINUTE_MS, SECOND_MS, toInstant } from "./calendar";

export const DELAY_SECONDS = 300;
export const PEAK_START_SECONDS = 180;
const GUIDANCE_STEP_SECONDS = 30;

/** An episode that is idle this long, counted from its last write or its timer's end, is not resumed. */
const EPISODE_TIMEOUT_MS = 30 * MINUTE_MS;

export const NO_EPISODE = { activeCravingId: null, cravingUpdatedAt: null, timerEndsAt: null, timerRound: 0 };

export const CRAVING_PHASES = ["rising", "peak", "easing"] as const;
export type CravingPhase = (typeof CRAVING_PHASES)[number];

export interface DelayProgress {
  round: number;
  remainingSeconds: number;
  /** Seconds waited over all rounds. */
  totalElapsedSeconds: number;
  phase: CravingPhase;
  /** Zero-based index of the 30-second guidance step within the round. */
  guidanceIndex: number;
}

/** A clock set backward never yields more than a full round. */
export function getRemainingSeconds(endsAt: Instant, nowMs: number): number {
  return Math.min(DELAY_SECONDS, Math.max(0, Math.ceil((Date.parse(endsAt) - nowMs) / SECOND_MS)));
}

/** `round` is one-based. */
export function getDelayProgress(remainingSeconds: number, round: number): DelayProgress {
  const elapsedSeconds = DELAY_SECONDS - remainingSeconds;
  const totalElapsedSeconds = (round - 1) * DELAY_SECONDS + elapsedSeconds;
  return {
    round,
    remainingSeconds,
    totalElapsedSeconds,
    phase: totalElapsedSeconds >= DELAY_SECONDS ? "easing" : elapsedSeconds >= PEAK_START_SECONDS ? "peak" : "rising",
    guidanceIndex: Math.floor(Math.min(elapsedSeconds, DELAY_SECONDS - 1) / GUIDANCE_STEP_SECONDS),
  };
}

export function isWithinEpisodeTimeout(at: Instant | null, nowMs: number): boolean {
  return at !== null && Math.abs(nowMs - Date.parse(at)) < EPISODE_TIMEOUT_MS;
}

export function isEpisodeActive(
  { activeCravingId, cravingUpdatedAt, timerEndsAt }: DeviceState,
  nowMs: number
): boolean {
  return activeCravingId !== null && [cravingUpdatedAt, timerEndsAt].some((at) => isWithinEpisodeTimeout(at, nowMs));
}

export function getTimerEnd(startMs: number): Instant {
  return toInstant(startMs + DELAY_SECONDS * SECOND_MS);
}

/** After a clock is set backward, limits `endsAt` to one round from `nowMs`, or to null beyond the episode timeout. */
export function clampTimerEnd(endsAt: Instant | null, nowMs: number): Instant | null {
  const latestEnd = getTimerEnd(nowMs);
  if (endsAt === null || endsAt <= latestEnd) return endsAt;
  return isWithinEpisodeTimeout(endsAt, nowMs) ? latestEnd : null;
}

export function isTimerRunning({ timerEndsAt }: DeviceState, nowMs: number): boolean {
  return timerEndsAt !== null && Date.parse(timerEndsAt) > nowMs;
}

/**
 * Returns the drawn curve's height (0–1) at `position` (0–1). The curve illustrates the rule of thumb;
 * it is not a model of the user's craving.
 */
export function getCurveHeight(position: number): number {
  const peakPosition = getCurvePosition((PEAK_START_SECONDS + DELAY_SECONDS) / 2);
  const isRising = position <= peakPosition;
  const distance = Math.abs(position - peakPosition) / (isRising ? peakPosition : 1 - peakPosition);
  const baseHeight = isRising ? 0.06 : 0.2;
  return baseHeight + (1 - baseHeight) * Math.cos((distance ** 1.25 * Math.PI) / 2) ** 2;
}

/** Maps waited time to 0–1: linear through the first round, then approaching 1 over further rounds. */
export function getCurvePosition(totalElapsedSeconds: number): number {
  const firstRoundWidth = 0.72;
  const roundCount = totalElapsedSeconds / DELAY_SECONDS;
  return roundCount <= 1 ? roundCount * firstRoundWidth : 1 - (1 - firstRoundWidth) / roundCount ** 1.5;
}
