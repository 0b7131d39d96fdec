import type { Instant } from "@/types/model";
import { MINUTE_MS, SECOND_MS, toInstant } from "./calendar";

export const DELAY_SECONDS = 300;

/** A timer or an episode survives a clock that is set back by less than this. */
export const MAX_CLOCK_OFFSET_MS = 30 * MINUTE_MS;

/** The `DeviceState` columns while no episode is stored. */
export const NO_EPISODE = {
  activeCravingId: null,
  cravingUpdatedAt: null,
  timerEndsAt: null,
  timerRound: 0,
  isWalking: false,
};

export type TimerStatus = "idle" | "running" | "ended";

/** A clock set backward never yields more than a full round. */
export function getRemainingSeconds(endsAt: Instant, nowMs: number): number {
  return Math.min(DELAY_SECONDS, Math.max(0, Math.ceil((Date.parse(endsAt) - nowMs) / SECOND_MS)));
}

export function getTimerStatus(endsAt: Instant | null, nowMs: number): TimerStatus {
  if (endsAt === null) return "idle";
  return Date.parse(endsAt) > nowMs ? "running" : "ended";
}

export function getTimerEnd(startMs: number): Instant {
  return toInstant(startMs + DELAY_SECONDS * SECOND_MS);
}

/** After a clock is set backward, limits `endsAt` to one round from `nowMs`, or to null beyond `MAX_CLOCK_OFFSET_MS`. */
export function clampTimerEnd(endsAt: Instant | null, nowMs: number): Instant | null {
  const latestEnd = getTimerEnd(nowMs);
  if (endsAt === null || endsAt <= latestEnd) return endsAt;
  return Date.parse(endsAt) - nowMs < MAX_CLOCK_OFFSET_MS ? latestEnd : null;
}
