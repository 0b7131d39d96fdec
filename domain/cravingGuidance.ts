/** What SOS shows at each moment of an episode: the phase, the position on the curve and the line of guidance. */
import type { Trigger } from "@/types/model";
import { getElapsedSeconds, isCheckDue, type EpisodeProgress } from "./cravingEpisode";
import { DELAY_SECONDS, getRemainingSeconds } from "./cravingTimer";

export const PEAK_START_SECONDS = 180;
export const PEAK_END_SECONDS = 300;

const STEP_SECONDS = 30;
const STEP_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
type StepIndex = (typeof STEP_INDEXES)[number];

/** Consecutive episodes use these in turn for their first five minutes. */
const FIRST_ROUND_SCRIPTS = ["observing", "grounding", "thoughts", "reasons"] as const;

export type CravingPhase = "rising" | "peak" | "easing";

export type GuidanceStep =
  | { kind: "script"; script: (typeof FIRST_ROUND_SCRIPTS)[number] | "further" | "walk"; index: StepIndex }
  | { kind: "trigger"; trigger: Trigger }
  | { kind: "check" };

export function getCravingPhase(elapsedSeconds: number): CravingPhase {
  if (elapsedSeconds < PEAK_START_SECONDS) return "rising";
  return elapsedSeconds < PEAK_END_SECONDS ? "peak" : "easing";
}

/** Returns the episode's clock in minutes, rounded down to a multiple of one round. */
export function getCompletedMinutes(episode: EpisodeProgress, nowMs: number): number {
  return (Math.floor(getElapsedSeconds(episode, nowMs) / DELAY_SECONDS) * DELAY_SECONDS) / 60;
}

function countSteps(seconds: number): number {
  return Math.floor(seconds / STEP_SECONDS);
}

function getStepIndex(seconds: number): StepIndex {
  return STEP_INDEXES[countSteps(seconds) % STEP_INDEXES.length];
}

export function getGuidanceStep(episode: EpisodeProgress, nowMs: number): GuidanceStep {
  const { event, sequenceNumber, timerEndsAt, isWalking, triggerChosenAt } = episode;
  if (isCheckDue(episode, nowMs)) return { kind: "check" };

  const elapsedSeconds = getElapsedSeconds(episode, nowMs);
  if (event.trigger && triggerChosenAt) {
    // The line lasts through the step after the choice, so that it is shown for at least one whole step.
    const lastStepCount = countSteps(getElapsedSeconds(episode, Date.parse(triggerChosenAt))) + 1;
    if (countSteps(elapsedSeconds) <= lastStepCount) return { kind: "trigger", trigger: event.trigger };
  }

  if (elapsedSeconds < DELAY_SECONDS || !timerEndsAt) {
    const scriptCount = FIRST_ROUND_SCRIPTS.length;
    const script = FIRST_ROUND_SCRIPTS[(sequenceNumber + scriptCount - 1) % scriptCount];
    return { kind: "script", script, index: getStepIndex(elapsedSeconds) };
  }

  // A later script starts with its round, or at 5:00 if the round was already running then.
  const roundSeconds = DELAY_SECONDS - getRemainingSeconds(timerEndsAt, nowMs);
  const index = getStepIndex(Math.min(roundSeconds, elapsedSeconds - DELAY_SECONDS));
  return { kind: "script", script: isWalking ? "walk" : "further", index };
}

/** Maps the episode's clock to 0–1: linear to the end of the peak, then approaching 1. */
export function getCurvePosition(elapsedSeconds: number): number {
  const peakEndPosition = 0.72;
  const ratio = elapsedSeconds / PEAK_END_SECONDS;
  return ratio <= 1 ? ratio * peakEndPosition : 1 - (1 - peakEndPosition) / ratio ** 1.5;
}

/**
 * Returns the drawn curve's height (0–1) at `position` (0–1). The curve illustrates the rule of thumb;
 * it is not a model of the user's craving.
 */
export function getCurveHeight(position: number): number {
  const peakPosition = getCurvePosition((PEAK_START_SECONDS + PEAK_END_SECONDS) / 2);
  const isRising = position <= peakPosition;
  const distance = Math.abs(position - peakPosition) / (isRising ? peakPosition : 1 - peakPosition);
  const baseHeight = isRising ? 0.06 : 0.2;
  return baseHeight + (1 - baseHeight) * Math.cos((distance ** 1.25 * Math.PI) / 2) ** 2;
}
