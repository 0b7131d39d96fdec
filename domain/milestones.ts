import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { Instant, MilestoneCheck } from "@/types/model";
import { MINUTE_MS } from "./calendar";

export type MilestoneStatus = "locked" | "ready" | "checked";

export interface MilestoneProgress {
  milestone: Milestone;
  status: MilestoneStatus;
  /** Time until the milestone is Ready. Null once it is, and without a quit date. */
  remainingMs: number | null;
}

export function listMilestones(quitAt: Instant | null, checks: MilestoneCheck[], nowMs: number): MilestoneProgress[] {
  return MILESTONES.map((milestone) => {
    if (quitAt === null) return { milestone, status: "locked", remainingMs: null };
    const remainingMs = Date.parse(quitAt) + milestone.offsetMinutes * MINUTE_MS - nowMs;
    if (remainingMs > 0) return { milestone, status: "locked", remainingMs };
    const isChecked = checks.some((check) => check.key === milestone.key);
    return { milestone, status: isChecked ? "checked" : "ready", remainingMs: null };
  });
}

/** Drops the checks whose milestone is locked under `quitAt`. */
export function filterReadyChecks(quitAt: Instant, checks: MilestoneCheck[], nowMs: number): MilestoneCheck[] {
  const locked = listMilestones(quitAt, checks, nowMs).filter(({ status }) => status === "locked");
  return checks.filter((check) => !locked.some(({ milestone }) => milestone.key === check.key));
}
