import type { History, Summary } from "@/types/history";
import type { MinorUnits, SavingsGoal } from "@/types/model";
import { allocateSavings, getNextSortOrder, reopenUnfundedGoals, type GoalAllocation } from "./goals";
import { getLatestPeriod } from "./periods";
import { estimateDate, projectSavings, projectSavingsIfQuitting, type Estimate, type Projection } from "./projection";

export interface GoalProgress extends GoalAllocation {
  /** Null for a goal that is not open or that the projection never covers. */
  estimate: Estimate | null;
}

export interface GoalPlan {
  /** In funding order. */
  goals: GoalProgress[];
  activeGoal: GoalProgress | null;
  unassigned: MinorUnits;
  projection: Projection;
  /** What the estimates assume: smoke-free days, a reducer's recent pace, or that a contemplator quits today. */
  basis: "smokeFree" | "pace" | "ifQuitting";
}

export function planGoals(history: History, summary: Summary, savingsGoals: SavingsGoal[]): GoalPlan {
  const isContemplating = getLatestPeriod(history.periods).mode === "contemplate";
  const projection = (isContemplating ? projectSavingsIfQuitting : projectSavings)(history, summary);
  const goals = allocateSavings(savingsGoals, summary).map((allocation) => ({
    ...allocation,
    estimate: allocation.status === "open" ? estimateDate(projection, allocation.offset + allocation.target) : null,
  }));
  return {
    goals,
    activeGoal: goals.find((progress) => progress.status === "open") ?? null,
    unassigned: Math.max(0, summary.saved - goals.reduce((sum, progress) => sum + progress.target, 0)),
    projection,
    basis: isContemplating ? "ifQuitting" : summary.mode === "reduce" ? "pace" : "smokeFree",
  };
}

/** Appends the goal with `values.id`, or edits it. A purchased goal keeps its target. */
export function upsertGoal(
  goals: SavingsGoal[],
  summary: Summary,
  values: Pick<SavingsGoal, "id" | "name" | "target" | "createdAt">
): SavingsGoal[] {
  const existing = goals.find((goal) => goal.id === values.id);
  if (!existing) {
    return [
      ...goals,
      { ...values, reachedAt: null, purchasedAt: null, celebratedAt: null, sortOrder: getNextSortOrder(goals) },
    ];
  }
  const target = existing.purchasedAt ? existing.target : values.target;
  const edited = goals.map((goal) => (goal === existing ? { ...goal, name: values.name, target } : goal));
  return target > existing.target ? reopenUnfundedGoals(edited, summary, existing.id) : edited;
}

/** Returns the open goal that would gain money if `goalId` were deleted, or null when none would. */
export function findReleaseRecipient(plan: GoalPlan, summary: Summary, goalId: string): SavingsGoal | null {
  const others = plan.goals.filter(({ goal }) => goal.id !== goalId);
  const allocations = allocateSavings(
    others.map(({ goal }) => goal),
    summary
  );
  return allocations.find((allocation, index) => allocation.funded > others[index].funded)?.goal ?? null;
}
