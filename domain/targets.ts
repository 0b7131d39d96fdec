import type { History } from "@/types/history";
import type { LocalDate, TargetRevision } from "@/types/model";
import { addDays, findEffectiveOn } from "./calendar";
import { findPeriod } from "./periods";

export function findTarget(targets: TargetRevision[], date: LocalDate): number | null {
  return findEffectiveOn(targets, date)?.dailyTarget ?? null;
}

/** Returns the target that was entered last. */
export function getLatestTarget(targets: TargetRevision[]): number | null {
  return targets.at(-1)?.dailyTarget ?? null;
}

/** A target that today's count already exceeds starts tomorrow. */
export function getTargetStartDate(history: History, dailyTarget: number, today: LocalDate): LocalDate {
  return (history.dayTotals.get(today)?.count ?? 0) > dailyTarget ? addDays(today, 1) : today;
}

export function setTargetFrom(
  targets: TargetRevision[],
  effectiveDate: LocalDate,
  dailyTarget: number | null
): TargetRevision[] {
  const earlier = targets.filter((target) => target.effectiveDate < effectiveDate);
  return getLatestTarget(earlier) === dailyTarget ? earlier : [...earlier, { effectiveDate, dailyTarget }];
}

export function changeTarget(history: History, dailyTarget: number, today: LocalDate): TargetRevision[] {
  // A target left from an earlier reduce period must not apply while the new one waits for tomorrow.
  const isReducing = findPeriod(history.periods, today)?.mode === "reduce";
  const targets = isReducing ? history.targets : setTargetFrom(history.targets, today, null);
  return setTargetFrom(targets, getTargetStartDate(history, dailyTarget, today), dailyTarget);
}
