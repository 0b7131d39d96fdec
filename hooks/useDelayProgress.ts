import { getRemainingSeconds, getTimerStatus, type TimerStatus } from "@/domain/cravingTimer";
import { selectTimerEndsAt } from "@/store/cravingState";
import { useAppState, useClock } from "./useAppState";

/** Null without a timer. Renders again each second while one runs, so only a countdown uses it. */
export function useRemainingSeconds(): number | null {
  const endsAt = useAppState(selectTimerEndsAt);
  return useClock((nowMs) => (endsAt ? getRemainingSeconds(endsAt, nowMs) : null));
}

/** Does not render on a tick. */
export function useTimerStatus(): TimerStatus {
  const endsAt = useAppState(selectTimerEndsAt);
  return useClock((nowMs) => getTimerStatus(endsAt, nowMs));
}
