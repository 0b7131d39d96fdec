/** The user's changes to the list of goals. Each function returns the new list. */
import { Limits } from "@/constants/limits";
import type { Summary } from "@/types/history";
import type { Instant, SavingsGoal } from "@/types/model";
import { getStartOfDate } from "./calendar";
import { RuleError } from "./errors";
import { allocateSavings, type GoalAllocation } from "./goals";
import { toMinorUnits } from "./money";

export interface GoalEditScope {
  goals: SavingsGoal[];
  summary: Summary;
  now: Instant;
}

/** -1 funds a goal sooner, and 1 later. */
export type MoveDirection = -1 | 1;

function requireAllocation(allocations: GoalAllocation[], goalId: string): GoalAllocation {
  const allocation = allocations.find(({ goal }) => goal.id === goalId && !goal.deletedAt);
  if (!allocation) throw new RuleError("recordMissing", { goalId });
  return allocation;
}

export function isAtGoalLimit(goals: SavingsGoal[]): boolean {
  return goals.filter((goal) => !goal.deletedAt).length >= Limits.maxGoalCount;
}

/**
 * Stores `ordered` as the funding order, and sets `changedAt` on each goal whose range of Saved differs from that in
 * `previous`, so that an earlier peak of Saved cannot fill it. A full goal that needs no more than before keeps its
 * reached date, unless its own target changed and Saved covers it now.
 */
function applyOrder(
  { summary, now }: GoalEditScope,
  previous: GoalAllocation[],
  ordered: SavingsGoal[]
): SavingsGoal[] {
  const previousById = new Map(previous.map((allocation) => [allocation.goal.id, allocation]));
  let threshold = 0;
  return ordered.map((goal, sortOrder) => {
    const target = toMinorUnits(goal.target, summary.currency);
    threshold += target;
    const before = previousById.get(goal.id);
    if (!before || threshold === before.offset + before.target) {
      return goal.sortOrder === sortOrder ? goal : { ...goal, sortOrder };
    }
    const keepsReachedDate =
      threshold < before.offset + before.target && (target === before.target || summary.saved < threshold);
    const changedAt = before.reachedDate && keepsReachedDate ? getStartOfDate(before.reachedDate) : now;
    return { ...goal, sortOrder, changedAt };
  });
}

/** Returns the goals of `allocations` with `goal`, which replaces the one that has its ID, at `index`. */
function insertGoalAt(allocations: GoalAllocation[], goal: SavingsGoal, index: number): SavingsGoal[] {
  const others = allocations.map((allocation) => allocation.goal).filter(({ id }) => id !== goal.id);
  return [...others.slice(0, index), goal, ...others.slice(index)];
}

/** Full goals precede open ones, so this is also the index of the first open goal. */
function countFullGoals(allocations: GoalAllocation[]): number {
  return allocations.filter(({ status }) => status !== "open").length;
}

export type GoalValues = Pick<SavingsGoal, "id" | "name" | "target" | "icon">;

export function appendGoal({ goals, now }: GoalEditScope, values: GoalValues): SavingsGoal[] {
  if (isAtGoalLimit(goals)) throw new RuleError("goalLimit", { max: Limits.maxGoalCount });
  const sortOrder = Math.max(-1, ...goals.map((goal) => goal.sortOrder)) + 1;
  const unsetInstants = { changedAt: null, reachedAt: null, purchasedAt: null, celebratedAt: null, deletedAt: null };
  return [...goals, { ...values, ...unsetInstants, createdAt: now, sortOrder }];
}

/** A purchased goal keeps its target. A reached goal whose target rises takes no money from the other full goals. */
export function updateGoal(scope: GoalEditScope, values: GoalValues): SavingsGoal[] {
  const allocations = allocateSavings(scope.goals, scope.summary);
  const allocation = requireAllocation(allocations, values.id);
  const { goal, status } = allocation;
  const target = status === "purchased" ? goal.target : values.target;
  const index =
    status === "reached" && target > goal.target ? countFullGoals(allocations) - 1 : allocations.indexOf(allocation);
  return applyOrder(scope, allocations, insertGoalAt(allocations, { ...goal, ...values, target }, index));
}

/**
 * Returns the goal that `moved` would pass, or null when it cannot move. An open goal passes its open neighbour. A
 * reached goal can only move down, past the first open goal.
 */
export function findMoveTarget<Allocation extends GoalAllocation>(
  allocations: Allocation[],
  moved: Allocation,
  direction: MoveDirection
): Allocation | null {
  if (moved.status === "purchased" || (moved.status === "reached" && direction === -1)) return null;
  const index = moved.status === "reached" ? countFullGoals(allocations) : allocations.indexOf(moved) + direction;
  return allocations[index]?.status === "open" ? allocations[index] : null;
}

export function reorderGoal(scope: GoalEditScope, goalId: string, direction: MoveDirection): SavingsGoal[] {
  const allocations = allocateSavings(scope.goals, scope.summary);
  const moved = requireAllocation(allocations, goalId);
  const passed = findMoveTarget(allocations, moved, direction);
  if (!passed) return scope.goals;
  return applyOrder(scope, allocations, insertGoalAt(allocations, moved.goal, allocations.indexOf(passed)));
}

/** A purchased goal is only flagged as deleted, so that its money stays spent. */
export function removeGoal(scope: GoalEditScope, goalId: string): SavingsGoal[] {
  const allocations = allocateSavings(scope.goals, scope.summary);
  const removed = requireAllocation(allocations, goalId).goal;
  if (removed.purchasedAt)
    return scope.goals.map((goal) => (goal === removed ? { ...goal, deletedAt: scope.now } : goal));
  const remaining = allocations.map(({ goal }) => goal).filter((goal) => goal !== removed);
  return applyOrder(scope, allocations, remaining);
}

/** A purchase also sets `celebratedAt`, so that withdrawing it starts no celebration. */
export function setPurchased(
  { goals, summary, now }: GoalEditScope,
  goalId: string,
  isPurchased: boolean
): SavingsGoal[] {
  const { goal, status, reachedDate, isUnconfirmed, funded, target } = requireAllocation(
    allocateSavings(goals, summary),
    goalId
  );
  if (isPurchased === (status === "purchased")) return goals;
  if (!reachedDate || isUnconfirmed) throw new RuleError("goalNotReached", { goalId, status, funded, target });
  const updated = {
    ...goal,
    reachedAt: getStartOfDate(reachedDate),
    purchasedAt: isPurchased ? now : null,
    celebratedAt: goal.celebratedAt ?? now,
  };
  return goals.map((candidate) => (candidate === goal ? updated : candidate));
}

/** Puts back `previousGoals`, the earlier versions of the goals that one edit changed or removed. */
export function revertGoals(goals: SavingsGoal[], previousGoals: SavingsGoal[]): SavingsGoal[] {
  return [...new Map([...goals, ...previousGoals].map((goal) => [goal.id, goal])).values()];
}
