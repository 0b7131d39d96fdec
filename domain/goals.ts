/** Derives each goal's status and share of Saved. */
import type { Summary } from "@/types/history";
import type { Instant, LocalDate, MinorUnits, SavingsGoal } from "@/types/model";
import { getStartOfDate, toLocalDate } from "./calendar";
import { buildSavedTimeline, findCoverage, isCoveredByDate, type SavedTimeline } from "./goalCoverage";
import { toMinorUnits } from "./money";

export type GoalStatus = "open" | "reached" | "purchased";

/** The part of Saved from `offset` to `offset + target`. */
export interface SavedRange {
  /** The sum of the targets that Saved fills first. */
  offset: MinorUnits;
  target: MinorUnits;
}

export interface GoalAllocation extends SavedRange {
  goal: SavingsGoal;
  status: GoalStatus;
  funded: MinorUnits;
  percent: number;
  /** Null for an open goal. */
  reachedDate: LocalDate | null;
  /** True for a reached goal that is full only with the credit of unconfirmed days. */
  isUnconfirmed: boolean;
}

/** Returns the part of `saved` that lies in the range. */
export function getFundedAmount({ offset, target }: SavedRange, saved: MinorUnits): MinorUnits {
  return Math.min(target, Math.max(0, saved - offset));
}

export function sumFunding(allocations: GoalAllocation[]): MinorUnits {
  return allocations.reduce((sum, { funded }) => sum + funded, 0);
}

function allocateInOrder(goals: SavingsGoal[], timeline: SavedTimeline): GoalAllocation[] {
  const { saved, currency } = timeline.summary;
  let threshold = 0;
  let hasOpenGoal = false;
  return goals.map((goal): GoalAllocation => {
    const offset = threshold;
    const target = Math.max(1, toMinorUnits(goal.target, currency));
    threshold += target;
    const full = { goal, offset, target, funded: target, percent: 100, isUnconfirmed: false };
    if (goal.purchasedAt) {
      return { ...full, status: "purchased", reachedDate: toLocalDate(goal.reachedAt ?? goal.purchasedAt) };
    }

    const coverage = hasOpenGoal ? null : findCoverage(timeline, goal, threshold);
    if (coverage) {
      return { ...full, status: "reached", reachedDate: coverage.date, isUnconfirmed: coverage.isUnconfirmed };
    }

    hasOpenGoal = true;
    const funded = getFundedAmount(full, saved);
    return { ...full, status: "open", reachedDate: null, funded, percent: Math.floor((funded * 100) / target) };
  });
}

/** True when each purchased goal follows only full goals, and Saved had covered them all by its purchase date. */
function arePurchasesCovered(allocations: GoalAllocation[], timeline: SavedTimeline): boolean {
  return allocations.every(
    ({ goal: { purchasedAt }, offset, target }, index) =>
      !purchasedAt ||
      (allocations[index - 1]?.status !== "open" &&
        isCoveredByDate(timeline, offset + target, toLocalDate(purchasedAt)))
  );
}

/**
 * Distributes Saved over `goals`, deleted ones included, and returns them in funding order, which is `sortOrder`. When
 * a correction has removed money that a purchase used, purchased goals go first, so that no other goal counts it.
 */
export function allocateSavings(goals: SavingsGoal[], summary: Summary): GoalAllocation[] {
  if (goals.length === 0) return [];
  const timeline = buildSavedTimeline(summary);
  const ordered = [...goals].sort((first, second) => first.sortOrder - second.sortOrder);
  const allocations = allocateInOrder(ordered, timeline);
  if (arePurchasesCovered(allocations, timeline)) return allocations;
  return allocateInOrder(
    [...ordered.filter((goal) => goal.purchasedAt), ...ordered.filter((goal) => !goal.purchasedAt)],
    timeline
  );
}

/**
 * True when `now` precedes the goal's last change, and only `reachedAt` can tell `findCoverage` that the goal filled on
 * that change's date.
 */
function mustKeepReachedAt({ createdAt, changedAt, reachedAt, celebratedAt }: SavingsGoal, now: Instant): boolean {
  if (!reachedAt || (changedAt ?? createdAt) <= now) return false;
  return !celebratedAt || toLocalDate(celebratedAt) > toLocalDate(reachedAt);
}

/**
 * A goal that reopens loses its celebration, and so is celebrated again. A `celebratedAt` after `now` means that the
 * clock is, or was, wrong. It is kept while the goal is open, in case the clock is behind, and dropped if the goal
 * fills again before that instant, which shows that the clock was ahead.
 */
function reconcileGoal({ goal, status, reachedDate }: GoalAllocation, now: Instant): SavingsGoal {
  if (status === "purchased" || mustKeepReachedAt(goal, now)) return goal;
  const isCelebrationInFuture = goal.celebratedAt !== null && goal.celebratedAt > now;
  if (reachedDate === null) {
    const celebratedAt = isCelebrationInFuture ? goal.celebratedAt : null;
    return !goal.reachedAt && celebratedAt === goal.celebratedAt ? goal : { ...goal, reachedAt: null, celebratedAt };
  }
  if (goal.reachedAt && toLocalDate(goal.reachedAt) === reachedDate) return goal;
  const celebratedAt = !goal.reachedAt && isCelebrationInFuture ? null : goal.celebratedAt;
  return { ...goal, reachedAt: getStartOfDate(reachedDate), celebratedAt };
}

/** Updates `reachedAt` and `celebratedAt` to match `allocations`. Returns `goals` itself when neither changes. */
export function reconcileGoals(goals: SavingsGoal[], allocations: GoalAllocation[], now: Instant): SavingsGoal[] {
  const reconciledByGoal = new Map(allocations.map((allocation) => [allocation.goal, reconcileGoal(allocation, now)]));
  const reconciled = goals.map((goal) => reconciledByGoal.get(goal) ?? goal);
  return reconciled.every((goal, index) => goal === goals[index]) ? goals : reconciled;
}
