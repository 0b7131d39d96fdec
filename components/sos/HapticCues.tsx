import { useEffect, useRef, type ReactNode } from "react";
import { getElapsedSeconds } from "@/domain/cravingEpisode";
import { getCravingPhase } from "@/domain/cravingGuidance";
import { playHaptic } from "@/hooks/haptics";
import { useClock } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import type { EpisodeProps } from "./episodeProps";

/** Plays a cue at 3:00 and 5:00 on the episode's clock, and at the timer's end. */
export function HapticCues({ episode }: EpisodeProps): ReactNode {
  const phase = useClock((nowMs) => getCravingPhase(getElapsedSeconds(episode, nowMs)));
  const timerStatus = useTimerStatus();
  const previous = useRef({ phase, timerStatus });

  useEffect(() => {
    const enteredPhase = phase === previous.current.phase ? null : phase;
    const hasTimerEnded = timerStatus === "ended" && previous.current.timerStatus === "running";
    if (enteredPhase === "easing" || hasTimerEnded) playHaptic("success");
    else if (enteredPhase === "peak") playHaptic("heavy");
    previous.current = { phase, timerStatus };
  }, [phase, timerStatus]);
  return null;
}
