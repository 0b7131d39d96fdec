import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { MilestoneCheck, TrackingPeriod } from "@/types/model";
import { MINUTE_MS } from "./calendar";
import { getQuitAt } from "./periods";

export type MilestoneStatus = "locked" | "ready" | "checked";

export interface MilestoneProgress {
  milestone: Milestone;
  status: MilestoneStatus;
  /** Time until the milestone is Ready. Null once it is, and without a quit date. */
  remainingMs: number | null;
}

/** Returns the whole minutes since the quit instant: negative before it, and null outside quit mode. */
export function getMinutesSinceQuit(periods: TrackingPeriod[], nowMs: number): number | null {
  const quitAt = getQuitAt(periods);
  return quitAt === null ? null : Math.floor((nowMs - Date.parse(quitAt)) / MINUTE_MS);
}

export function listMilestones(minutesSinceQuit: number | null, checks: MilestoneCheck[]): MilestoneProgress[] {
  return MILESTONES.map((milestone) => {
    const remainingMs = minutesSinceQuit === null ? null : (milestone.offsetMinutes - minutesSinceQuit) * MINUTE_MS;
    if (remainingMs === null || remainingMs > 0) return { milestone, status: "locked", remainingMs };
    const isChecked = checks.some((check) => check.key === milestone.key);
    return { milestone, status: isChecked ? "checked" : "ready", remainingMs: null };
  });
}

/** Drops the checks whose milestone is locked. */
export function filterReadyChecks(minutesSinceQuit: number | null, checks: MilestoneCheck[]): MilestoneCheck[] {
  const locked = listMilestones(minutesSinceQuit, checks).filter(({ status }) => status === "locked");
  return checks.filter((check) => !locked.some(({ milestone }) => milestone.key === check.key));
}
