import { Limits } from "@/constants/limits";
import { generateId } from "@/db/generateId";
import { RuleError } from "@/domain/errors";
import { upsertGoal } from "@/domain/goalPlan";
import { reorderGoal } from "@/domain/goals";
import { parseGoalName, parseGoalTarget } from "@/domain/inputs";
import type { SavingsGoal } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

export interface GoalInput {
  name: string;
  target: string;
}

function requireGoal({ goals }: AppData, goalId: string): SavingsGoal {
  const goal = goals.find(({ id }) => id === goalId);
  if (!goal) throw new RuleError("recordMissing");
  return goal;
}

/** Adds a goal at the end of the order, or edits the one with `goalId`. */
export function saveGoal(context: AppContext, input: GoalInput, goalId?: string): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data, now }) => {
    if (!goalId && data.goals.length >= Limits.maxGoalCount)
      throw new RuleError("goalLimit", { max: Limits.maxGoalCount });
    const name = parseGoalName(input.name);
    const target = parseGoalTarget(input.target, data.profile.currency);
    const id = goalId ? requireGoal(data, goalId).id : await generateId(transaction);
    return { goals: upsertGoal(data.goals, data.summary, { id, name, target, createdAt: now }) };
  });
}

export function deleteGoal(context: AppContext, goalId: string): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({ goals: data.goals.filter(({ id }) => id !== goalId) }));
}

/** `direction` is -1 to fund the goal sooner and 1 to fund it later. */
export function moveGoal(context: AppContext, goalId: string, direction: -1 | 1): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({ goals: reorderGoal(data.goals, goalId, direction) }));
}

export function setGoalPurchased(context: AppContext, goalId: string, isPurchased: boolean): Promise<AppData> {
  return commitPatch(context, ({ data, now }) => {
    if (isPurchased && !requireGoal(data, goalId).reachedAt) throw new RuleError("goalNotReached");
    const purchasedAt = isPurchased ? now : null;
    return { goals: data.goals.map((goal) => (goal.id === goalId ? { ...goal, purchasedAt } : goal)) };
  });
}

/** A celebration waits while the question about an absence is unanswered. */
export function listUncelebratedGoals({ goals, device }: AppData): SavingsGoal[] {
  return device.absenceFirstDate ? [] : goals.filter((goal) => goal.reachedAt && !goal.celebratedAt);
}

/** Marks the goals that await a celebration as celebrated, and returns them. No goal is returned twice. */
export async function claimCelebration(context: AppContext): Promise<SavingsGoal[]> {
  let claimed: SavingsGoal[] = [];
  await commitPatch(context, ({ data, now }) => {
    claimed = listUncelebratedGoals(data);
    return { goals: data.goals.map((goal) => (claimed.includes(goal) ? { ...goal, celebratedAt: now } : goal)) };
  });
  return claimed;
}
