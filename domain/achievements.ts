import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { DayStatus, Summary } from "@/types/history";
import { countDaysBetween, DAY_MS, MINUTE_MS } from "./calendar";

const STREAK_THRESHOLDS = [365, 100, 30, 14, 7, 3] as const;
const STREAK_STATUSES: DayStatus[] = ["smokeFree", "onTarget", "shielded"];

/** The first days of a quit attempt, each of which has a daily note. */
export const EARLY_DAY_COUNT = 28;
const WEEK_DAYS = 7;

/** `key` identifies the achievement among the dismissals. */
export type Achievement = { key: string } & (
  | { type: "quitStart" }
  | { type: "streak"; dayCount: (typeof STREAK_THRESHOLDS)[number] }
  | { type: "milestone"; milestone: Milestone }
);

/** An early achievement expires after a day, so that it does not displace several daily notes. */
function getLifetimeDays(achievedAfterDays: number): number {
  return achievedAfterDays < EARLY_DAY_COUNT ? 1 : WEEK_DAYS;
}

function findQuitStart({ today: { period }, smokeFreeSince }: Summary, nowMs: number): Achievement | null {
  if (period?.mode !== "quit" || smokeFreeSince !== period.startAt) return null;
  const elapsedMs = nowMs - Date.parse(period.startAt);
  return elapsedMs >= 0 && elapsedMs < DAY_MS ? { type: "quitStart", key: `quitStart:${period.startAt}` } : null;
}

function findStreakThreshold({ days, today, streakDays }: Summary): Achievement | null {
  const dayCount = STREAK_THRESHOLDS.find((threshold) => threshold <= streakDays);
  if (!dayCount) return null;
  const reachedDay = days
    .slice(-1 - WEEK_DAYS)
    .filter((day) => STREAK_STATUSES.includes(day.status))
    .at(dayCount - streakDays - 1);
  if (!reachedDay || countDaysBetween(reachedDay.date, today.date) > getLifetimeDays(dayCount)) return null;
  return { type: "streak", dayCount, key: `streak:${dayCount}:${reachedDay.date}` };
}

/** A milestone describes time without smoking, so a cigarette within its offset, up to a week, withholds it. */
function findMilestone({ today: { period }, smokeFreeSince }: Summary, nowMs: number): Achievement | null {
  if (!period || !smokeFreeSince) return null;
  const elapsedMs = nowMs - Date.parse(period.startAt);
  const milestone = MILESTONES.filter(({ offsetMinutes }) => offsetMinutes * MINUTE_MS <= elapsedMs).at(-1);
  if (!milestone) return null;
  const offsetMs = milestone.offsetMinutes * MINUTE_MS;
  const isExpired = elapsedMs - offsetMs >= getLifetimeDays(offsetMs / DAY_MS) * DAY_MS;
  const hasSmokedRecently = nowMs - Date.parse(smokeFreeSince) < Math.min(offsetMs, WEEK_DAYS * DAY_MS);
  if (isExpired || hasSmokedRecently) return null;
  return { type: "milestone", milestone, key: `milestone:${milestone.key}:${period.startAt}` };
}

/** Returns what the user has just achieved, most important first. A day with a slip has none. */
export function listAchievements(summary: Summary, nowMs: number): Achievement[] {
  if (summary.today.status === "slip") return [];
  return [findQuitStart(summary, nowMs), findStreakThreshold(summary), findMilestone(summary, nowMs)].filter(
    (achievement) => achievement !== null
  );
}
