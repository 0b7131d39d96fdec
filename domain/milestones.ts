import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { Summary } from "@/types/history";
import type { Instant, MilestoneCheck, TrackingPeriod } from "@/types/model";
import { MINUTE_MS } from "./calendar";
import { getQuitAt } from "./periods";

/** The milestones of the first 5 days describe smoke leaving the body, which one cigarette reverses. */
const MAX_RESTARTING_OFFSET_MINUTES = 7200;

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

/** Returns when the user last smoked after the quit instant, or null if they have not or are not in quit mode. */
export function getLastSlipAt({ smokeFreeSince, today }: Summary): Instant | null {
  return smokeFreeSince === today.period?.startAt ? null : smokeFreeSince;
}

/** Returns the early milestones whose offset has not elapsed between `lastSlipAt` and `atMs`. Their status is unaffected. */
export function listRestartedMilestones(lastSlipAt: Instant | null, atMs: number): Milestone[] {
  if (lastSlipAt === null) return [];
  const elapsedMinutes = (atMs - Date.parse(lastSlipAt)) / MINUTE_MS;
  return MILESTONES.filter(
    ({ offsetMinutes }) => elapsedMinutes < offsetMinutes && offsetMinutes <= MAX_RESTARTING_OFFSET_MINUTES
  );
}
