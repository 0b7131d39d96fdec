import { generateId } from "@/db/generateId";
import {
  appendGoal,
  removeGoal,
  reorderGoal,
  revertGoals,
  setPurchased,
  updateGoal,
  type GoalEditScope,
  type MoveDirection,
} from "@/domain/goalEdits";
import { listUncelebratedGoals, type GoalFunding } from "@/domain/goalFunding";
import { parseGoalName, parseGoalTarget } from "@/domain/inputs";
import type { SavingsGoal } from "@/types/model";
import { requireData, type AppContext, type AppData } from "./appContext";
import { commitPatch } from "./commit";

export interface GoalInput {
  name: string;
  target: string;
  /** Null or absent to infer the icon from the name. */
  icon?: string | null;
}

/** The result of an edit that can be described and undone. */
export interface GoalChange {
  before: GoalFunding;
  after: GoalFunding;
  /** The earlier versions of the goals that changed. */
  previousGoals: SavingsGoal[];
}

async function commitGoalEdit(context: AppContext, edit: (scope: GoalEditScope) => SavingsGoal[]): Promise<GoalChange> {
  let before = requireData(context.store.getState());
  const after = await commitPatch(context, ({ data, now }) => {
    before = data;
    return { goals: edit({ ...data, now }) };
  });
  return {
    before: before.goalFunding,
    after: after.goalFunding,
    previousGoals: before.goals.filter((goal) => !after.goals.includes(goal)),
  };
}

/** Adds a goal at the end of the order, or edits the one with `goalId`. */
export function saveGoal(context: AppContext, input: GoalInput, goalId?: string): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data, now }) => {
    const values = {
      name: parseGoalName(input.name),
      target: parseGoalTarget(input.target, data.profile.currency),
      icon: input.icon ?? null,
      id: goalId ?? (await generateId(transaction)),
    };
    return { goals: (goalId ? updateGoal : appendGoal)({ ...data, now }, values) };
  });
}

export function deleteGoal(context: AppContext, goalId: string): Promise<GoalChange> {
  return commitGoalEdit(context, (scope) => removeGoal(scope, goalId));
}

export function moveGoal(context: AppContext, goalId: string, direction: MoveDirection): Promise<GoalChange> {
  return commitGoalEdit(context, (scope) => reorderGoal(scope, goalId, direction));
}

export function setGoalPurchased(context: AppContext, goalId: string, isPurchased: boolean): Promise<GoalChange> {
  return commitGoalEdit(context, (scope) => setPurchased(scope, goalId, isPurchased));
}

export function undoGoalChange(context: AppContext, { previousGoals }: GoalChange): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({ goals: revertGoals(data.goals, previousGoals) }));
}

/** Marks the goals that await a celebration as celebrated, and returns them. */
export async function claimCelebration(context: AppContext): Promise<SavingsGoal[]> {
  let claimed: SavingsGoal[] = [];
  await commitPatch(context, ({ data, now }) => {
    claimed = listUncelebratedGoals(data.goalFunding);
    return { goals: data.goals.map((goal) => (claimed.includes(goal) ? { ...goal, celebratedAt: now } : goal)) };
  });
  return claimed;
}
