/** Selects the layout of Home's hero card, and computes its time figures. */
import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { Summary } from "@/types/history";
import type { TrackingPeriod } from "@/types/model";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./calendar";
import { getMinutesSinceQuit } from "./milestones";

const RECENT_SLIP_MS = 3 * HOUR_MS;

/** The last three apply after the quit time. */
export type HeroLayout = "reduce" | "overTarget" | "contemplate" | "countdown" | "slip" | "clock" | "streak";

export interface NextMilestone {
  milestone: Milestone;
  remainingMs: number;
  /** The elapsed share of the milestone's offset, as an integer. */
  percent: number;
}

export interface DurationPart {
  unit: "days" | "hours" | "minutes" | "seconds";
  value: number;
}

export function isBeforeQuitTime(periods: TrackingPeriod[], nowMs: number): boolean {
  return (getMinutesSinceQuit(periods, nowMs) ?? 0) < 0;
}

/** True for 3 hours after an unshielded slip, and for the rest of its date while a shield offer is open. */
function isSlipRecent({ days, today, shieldableDates, smokeFreeSince }: Summary, nowMs: number): boolean {
  if (today.status === "slip" && shieldableDates.length > 0) return true;
  const hasSlip = days.slice(-2).some(({ status, period }) => status === "slip" && period === today.period);
  return hasSlip && smokeFreeSince !== null && nowMs - Date.parse(smokeFreeSince) < RECENT_SLIP_MS;
}

export function selectHeroLayout(periods: TrackingPeriod[], summary: Summary, nowMs: number): HeroLayout {
  const { period, status } = summary.today;
  if (period?.mode === "reduce") return status === "slip" ? "overTarget" : "reduce";
  if (isBeforeQuitTime(periods, nowMs)) return "countdown";
  if (period?.mode !== "quit") return "contemplate";
  if (isSlipRecent(summary, nowMs)) return "slip";
  return summary.streakDays === 0 || nowMs - Date.parse(period.startAt) < DAY_MS ? "clock" : "streak";
}

/** Counts from the present when there is no quit date. Returns null once every milestone is reached. */
export function findNextMilestone(periods: TrackingPeriod[], nowMs: number): NextMilestone | null {
  const elapsedMinutes = getMinutesSinceQuit(periods, nowMs) ?? 0;
  const milestone = MILESTONES.find(({ offsetMinutes }) => offsetMinutes > elapsedMinutes);
  if (!milestone) return null;
  return {
    milestone,
    remainingMs: (milestone.offsetMinutes - elapsedMinutes) * MINUTE_MS,
    percent: Math.floor((100 * Math.max(0, elapsedMinutes)) / milestone.offsetMinutes),
  };
}

/** Splits `durationMs` from its largest non-zero unit down to minutes, or to seconds with `includesSeconds`. */
export function splitDuration(durationMs: number, includesSeconds: boolean): DurationPart[] {
  const parts: DurationPart[] = [
    { unit: "days", value: Math.floor(durationMs / DAY_MS) },
    { unit: "hours", value: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
    { unit: "minutes", value: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) },
  ];
  if (includesSeconds) parts.push({ unit: "seconds", value: Math.floor((durationMs % MINUTE_MS) / SECOND_MS) });
  return parts.slice(parts.findIndex(({ unit, value }) => value > 0 || unit === "minutes"));
}
