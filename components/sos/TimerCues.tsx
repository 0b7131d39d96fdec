import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { DELAY_SECONDS, PEAK_START_SECONDS } from "@/domain/cravingTimer";
import { playHaptic } from "@/hooks/haptics";
import { useDelayProgress } from "@/hooks/useDelayProgress";

/** Plays the haptic cues as the timer passes 3:00 and 5:00. */
export function TimerCues({ onEnd }: { onEnd(): void }): ReactNode {
  const remainingSeconds = useDelayProgress()?.remainingSeconds ?? DELAY_SECONDS;
  const previousSeconds = useRef(remainingSeconds);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const hasCrossed = (threshold: number): boolean =>
      previousSeconds.current > threshold && remainingSeconds <= threshold;
    if (hasCrossed(0)) {
      playHaptic("success");
      handleEnd();
    } else if (hasCrossed(DELAY_SECONDS - PEAK_START_SECONDS)) {
      playHaptic("medium");
    }
    previousSeconds.current = remainingSeconds;
  }, [remainingSeconds]);
  return null;
}
