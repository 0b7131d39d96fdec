import type { ShieldDenial, Summary } from "@/types/history";
import type { LocalDate, ShieldAttempt } from "@/types/model";
import { addDays, getStartOfMonth } from "./calendar";
import { findDayRecord } from "./dayStatus";
import { isReflectionComplete } from "./inputs";

const SHIELDS_PER_MONTH = 2;
export const SHIELD_ACTIVITY_COUNT = 3;
export const SHIELD_BREATHING_SECONDS = 180;

export type ShieldProgress = Pick<ShieldAttempt, "breathingDone" | "walkDone" | "reflection">;

export const EMPTY_SHIELD_PROGRESS: ShieldProgress = { breathingDone: false, walkDone: false, reflection: "" };

/** Returns the last date on which the shield for `slipDate` can be completed. */
export function getShieldDeadline(slipDate: LocalDate): LocalDate {
  return addDays(slipDate, 1);
}

export function findShieldAttempt(attempts: ShieldAttempt[], slipDate: LocalDate): ShieldAttempt | undefined {
  return attempts.find((attempt) => attempt.slipDate === slipDate);
}

export function getShieldedDates(attempts: ShieldAttempt[]): Set<LocalDate> {
  return new Set(attempts.filter((attempt) => attempt.completedDate).map((attempt) => attempt.slipDate));
}

export function getShieldProgress(attempts: ShieldAttempt[], slipDate: LocalDate): ShieldProgress {
  return findShieldAttempt(attempts, slipDate) ?? EMPTY_SHIELD_PROGRESS;
}

export function countCompletedActivities({ breathingDone, walkDone, reflection }: ShieldProgress): number {
  return Number(breathingDone) + Number(walkDone) + Number(isReflectionComplete(reflection));
}

function countShieldsInMonth(attempts: ShieldAttempt[], date: LocalDate): number {
  const month = getStartOfMonth(date);
  return attempts.filter(({ completedDate }) => completedDate && getStartOfMonth(completedDate) === month).length;
}

interface SlipContext {
  slipDate: LocalDate;
  today: LocalDate;
  yesterday: LocalDate;
  streakDays: number;
  earlierOfferCount: number;
}

/** Returns why a slip cannot be shielded, or null when it can. */
export function getShieldDenial(attempts: ShieldAttempt[], slip: SlipContext): ShieldDenial | null {
  if (slip.slipDate < slip.yesterday) return "tooLongAgo";
  const usedCount = Math.max(countShieldsInMonth(attempts, slip.slipDate), countShieldsInMonth(attempts, slip.today));
  if (usedCount + slip.earlierOfferCount >= SHIELDS_PER_MONTH) return "monthlyLimit";
  return slip.streakDays < 1 ? "noStreak" : null;
}

/** True when the attempt's date is no longer a slip. A date after today keeps its attempt until it arrives. */
export function isAttemptObsolete(attempt: ShieldAttempt, summary: Summary): boolean {
  if (attempt.slipDate > summary.today.date) return false;
  const status = findDayRecord(summary.days, attempt.slipDate)?.status;
  return status !== "slip" && status !== "shielded";
}
