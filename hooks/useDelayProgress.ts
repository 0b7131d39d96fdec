import {
  getDelayProgress,
  getRemainingSeconds,
  isWithinEpisodeTimeout,
  type DelayProgress,
} from "@/domain/cravingTimer";
import { useAppData, useClock } from "./useAppState";

export type TimerStatus = "idle" | "running" | "ended";

/** Renders again each second while the timer runs, so only the timer's own components use it. */
export function useDelayProgress(): DelayProgress | null {
  const endsAt = useAppData((data) => data.device.timerEndsAt);
  const round = useAppData((data) => data.device.timerRound);
  const remainingSeconds = useClock((nowMs) => (endsAt ? getRemainingSeconds(endsAt, nowMs) : null));
  return remainingSeconds === null ? null : getDelayProgress(remainingSeconds, round);
}

/** Does not render on a tick. */
export function useTimerStatus(): TimerStatus {
  const endsAt = useAppData((data) => data.device.timerEndsAt);
  return useClock((nowMs) => (!endsAt ? "idle" : getRemainingSeconds(endsAt, nowMs) > 0 ? "running" : "ended"));
}

/** True while a timer runs, and after it ends until its episode times out. */
export function useHasActiveTimer(): boolean {
  const endsAt = useAppData((data) => data.device.timerEndsAt);
  return useClock((nowMs) => isWithinEpisodeTimeout(endsAt, nowMs));
}
