export const BREATH_SECONDS = { inhale: 2, exhale: 4 } as const;
export const BREATH_CYCLE_SECONDS = BREATH_SECONDS.inhale + BREATH_SECONDS.exhale;

export type BreathPhase = keyof typeof BREATH_SECONDS;

export interface BreathProgress {
  phase: BreathPhase;
  /** Whole seconds left in `phase`, at least 1. */
  phaseRemainingSeconds: number;
  completedCycleCount: number;
}

export function getBreathProgress(elapsedSeconds: number): BreathProgress {
  const cycleSecond = elapsedSeconds % BREATH_CYCLE_SECONDS;
  const isInhaling = cycleSecond < BREATH_SECONDS.inhale;
  return {
    phase: isInhaling ? "inhale" : "exhale",
    phaseRemainingSeconds: (isInhaling ? BREATH_SECONDS.inhale : BREATH_CYCLE_SECONDS) - cycleSecond,
    completedCycleCount: Math.floor(elapsedSeconds / BREATH_CYCLE_SECONDS),
  };
}
