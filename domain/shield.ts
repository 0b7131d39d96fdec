import type { Summary } from "@/types/history";
import type { Instant, LocalDate, ShieldAttempt } from "@/types/model";
import { addDays, getStartOfMonth } from "./calendar";
import { RuleError } from "./errors";
import { isReflectionComplete, parseReflection, parseReflectionDraft } from "./inputs";

const SHIELDS_PER_MONTH = 2;
export const SHIELD_ACTIVITY_COUNT = 3;
export const SHIELD_BREATHING_SECONDS = 180;

export type ShieldProgress = Pick<
  ShieldAttempt,
  "breathingSeconds" | "breathingDone" | "walkDone" | "reflection" | "reflectionDraft"
>;

const EMPTY_PROGRESS: ShieldProgress = {
  breathingSeconds: 0,
  breathingDone: false,
  walkDone: false,
  reflection: "",
  reflectionDraft: null,
};

/** Returns the last date on which the shield for `slipDate` can be completed. */
export function getShieldDeadline(slipDate: LocalDate): LocalDate {
  return addDays(slipDate, 1);
}

export function findShieldAttempt(attempts: ShieldAttempt[], slipDate: LocalDate): ShieldAttempt | undefined {
  return attempts.find((attempt) => attempt.slipDate === slipDate);
}

export function getShieldProgress(attempts: ShieldAttempt[], slipDate: LocalDate): ShieldProgress {
  return findShieldAttempt(attempts, slipDate) ?? EMPTY_PROGRESS;
}

export function countCompletedActivities({ breathingDone, walkDone, reflection }: ShieldProgress): number {
  return Number(breathingDone) + Number(walkDone) + Number(isReflectionComplete(reflection));
}

export function createShieldAttempt(id: string, slipDate: LocalDate, startedAt: Instant): ShieldAttempt {
  return { id, slipDate, startedAt, ...EMPTY_PROGRESS, completedDate: null };
}

/**
 * Applies `progress`, and completes an open offer once every activity is done. A saved reflection replaces its
 * draft. Text is accepted after the offer has closed too, so that it is never lost.
 */
export function updateShieldAttempt(
  attempt: ShieldAttempt,
  progress: Partial<ShieldProgress>,
  summary: Summary
): ShieldAttempt {
  const isOpen = summary.shieldableDates.includes(attempt.slipDate);
  if (!isOpen && (progress.walkDone || progress.breathingDone)) {
    throw new RuleError("shieldUnavailable", { slipDate: attempt.slipDate });
  }
  const next = { ...attempt, ...progress };
  if (progress.reflectionDraft) next.reflectionDraft = parseReflectionDraft(progress.reflectionDraft);
  if (progress.reflection !== undefined) {
    next.reflection = parseReflection(progress.reflection);
    next.reflectionDraft = null;
  }
  next.breathingSeconds = Math.min(SHIELD_BREATHING_SECONDS, Math.floor(next.breathingSeconds));
  next.breathingDone ||= next.breathingSeconds === SHIELD_BREATHING_SECONDS;
  if (isOpen && countCompletedActivities(next) === SHIELD_ACTIVITY_COUNT) next.completedDate = summary.today.date;
  return next;
}

/** Counts the shields left in the month of `slipDate` or of `today`, whichever has fewer. */
export function countRemainingShields(completedDates: LocalDate[], slipDate: LocalDate, today: LocalDate): number {
  const countInMonth = (date: LocalDate): number =>
    completedDates.filter((completedDate) => getStartOfMonth(completedDate) === getStartOfMonth(date)).length;
  return SHIELDS_PER_MONTH - Math.max(countInMonth(slipDate), countInMonth(today));
}
