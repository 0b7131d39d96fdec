import type { Summary } from "@/types/history";
import type { Instant, MinorUnits, SavingsGoal } from "@/types/model";
import { toMinorUnits } from "./money";

export type GoalStatus = "open" | "reached" | "purchased";

export interface GoalAllocation {
  goal: SavingsGoal;
  status: GoalStatus;
  target: MinorUnits;
  funded: MinorUnits;
  percent: number;
  /** The sum of the targets that Saved fills before this one. */
  offset: MinorUnits;
}

type Funds = Pick<Summary, "saved" | "currency">;

const END_OF_TIME: Instant = "9999-12-31T23:59:59.999Z";

function isHeld(goal: SavingsGoal): boolean {
  return goal.reachedAt !== null || goal.purchasedAt !== null;
}

/** Reached and purchased goals in the order reached, then open goals by `sortOrder`. */
function sortByFundingOrder(goals: SavingsGoal[]): SavingsGoal[] {
  const getReachedAt = (goal: SavingsGoal): Instant => goal.reachedAt ?? goal.purchasedAt ?? END_OF_TIME;
  return [...goals].sort((first, second) => {
    const [firstAt, secondAt] = [getReachedAt(first), getReachedAt(second)];
    return firstAt === secondAt ? first.sortOrder - second.sortOrder : firstAt < secondAt ? -1 : 1;
  });
}

/** Distributes Saved over `goals` and returns them in funding order. */
export function allocateSavings(goals: SavingsGoal[], { saved, currency }: Funds): GoalAllocation[] {
  let nextOffset = 0;
  return sortByFundingOrder(goals).map((goal) => {
    const target = Math.max(1, toMinorUnits(goal.target, currency));
    const offset = nextOffset;
    nextOffset += target;
    const funded = isHeld(goal) ? target : getFundedAmount({ offset, target }, saved);
    const status = goal.purchasedAt ? "purchased" : funded === target ? "reached" : "open";
    return {
      goal,
      status,
      target,
      funded,
      percent: status === "open" ? Math.floor((funded * 100) / target) : 100,
      offset,
    };
  });
}

/** Returns the part of `saved` that falls to one goal. */
export function getFundedAmount(
  { offset, target }: Pick<GoalAllocation, "offset" | "target">,
  saved: MinorUnits
): MinorUnits {
  return Math.min(target, Math.max(0, saved - offset));
}

/**
 * After a correction, clears `reachedAt` on each unpurchased goal that Saved no longer covers.
 * With `onlyGoalId`, every other reached goal keeps its money.
 */
export function reopenUnfundedGoals(goals: SavingsGoal[], funds: Funds, onlyGoalId?: string): SavingsGoal[] {
  const held = allocateSavings(goals.filter(isHeld), funds);
  const isCandidate = ({ goal }: GoalAllocation): boolean =>
    !goal.purchasedAt && (!onlyGoalId || goal.id === onlyGoalId);
  let remaining = held.reduce(
    (sum, allocation) => (isCandidate(allocation) ? sum : sum - allocation.target),
    funds.saved
  );
  const reopenedIds = new Set<string>();
  for (const { goal, target } of held.filter(isCandidate)) {
    remaining -= target;
    if (remaining < 0) reopenedIds.add(goal.id);
  }
  return goals.map((goal) => (reopenedIds.has(goal.id) ? { ...goal, reachedAt: null } : goal));
}

export function getNextSortOrder(goals: SavingsGoal[]): number {
  return Math.max(-1, ...goals.map((goal) => goal.sortOrder)) + 1;
}

/** Swaps an open goal with its open neighbour and renumbers `sortOrder` in funding order. */
export function reorderGoal(goals: SavingsGoal[], goalId: string, direction: -1 | 1): SavingsGoal[] {
  const ordered = sortByFundingOrder(goals);
  const index = ordered.findIndex((goal) => goal.id === goalId);
  const [moved, neighbour] = [ordered[index], ordered[index + direction]];
  if (!moved || !neighbour || isHeld(moved) || isHeld(neighbour)) return goals;
  [ordered[index], ordered[index + direction]] = [neighbour, moved];
  return ordered.map((goal, sortOrder) => (goal.sortOrder === sortOrder ? goal : { ...goal, sortOrder }));
}
