import { getMinutesSinceQuit, listMilestones, type MilestoneProgress } from "@/domain/milestones";
import { useAppData, useClock } from "./useAppState";

/** Renders again once a minute, counted from the quit instant, so that a milestone unlocks on time. */
export function useMilestones(): MilestoneProgress[] {
  const periods = useAppData((data) => data.history.periods);
  const checks = useAppData((data) => data.milestoneChecks);
  return listMilestones(
    useClock((nowMs) => getMinutesSinceQuit(periods, nowMs)),
    checks
  );
}
