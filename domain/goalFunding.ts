/** Joins the goals' allocations with the projection, for the screens and the notification. */
import type { History, Summary } from "@/types/history";
import type { Instant, MinorUnits, SavingsGoal, TimeOfDay } from "@/types/model";
import { combineDateAndTime } from "./calendar";
import { allocateSavings, sumFunding, type GoalAllocation, type GoalStatus } from "./goals";
import { getLatestPeriod } from "./periods";
import { estimateDate, projectSavings, projectSavingsIfQuitting, type Estimate, type Projection } from "./projection";

const EARLIEST_NOTIFICATION_TIME: TimeOfDay = "09:00";

export interface GoalProgress extends GoalAllocation {
  /** Null for a goal that is not open or that the projection never covers. */
  estimate: Estimate | null;
}

/** `purchased + reached + open + unassigned - shortfall` equals Saved. */
export interface SavedBreakdown extends Record<GoalStatus, MinorUnits> {
  unassigned: MinorUnits;
  /** The amount by which Saved is below the purchased and reached goals. */
  shortfall: MinorUnits;
}

export interface GoalFunding {
  /** In funding order, without deleted goals. */
  goals: GoalProgress[];
  /** In funding order, with the deleted goals, whose money stays spent. */
  allocations: GoalAllocation[];
  /** The first open goal. */
  activeGoal: GoalProgress | null;
  breakdown: SavedBreakdown;
  projection: Projection;
  /** What the estimates assume: smoke-free days, the recent pace in reduce mode, or that a contemplator quits today. */
  basis: "smokeFree" | "pace" | "ifQuitting";
}

function getBreakdown(allocations: GoalAllocation[], saved: MinorUnits): SavedBreakdown {
  const sumByStatus = (status: GoalStatus): MinorUnits =>
    sumFunding(allocations.filter((allocation) => allocation.status === status));
  const remainder = saved - sumFunding(allocations);
  return {
    purchased: sumByStatus("purchased"),
    reached: sumByStatus("reached"),
    open: sumByStatus("open"),
    unassigned: Math.max(0, remainder),
    shortfall: Math.max(0, -remainder),
  };
}

export function computeGoalFunding(history: History, summary: Summary, savingsGoals: SavingsGoal[]): GoalFunding {
  const isContemplating = getLatestPeriod(history.periods).mode === "contemplate";
  const projection = (isContemplating ? projectSavingsIfQuitting : projectSavings)(history, summary);
  const allocations = allocateSavings(savingsGoals, summary);
  const goals = allocations
    .filter(({ goal }) => !goal.deletedAt)
    .map((allocation) => ({
      ...allocation,
      estimate: allocation.status === "open" ? estimateDate(projection, allocation.offset + allocation.target) : null,
    }));
  return {
    goals,
    allocations,
    activeGoal: goals.find((progress) => progress.status === "open") ?? null,
    breakdown: getBreakdown(allocations, summary.saved),
    projection,
    basis: isContemplating ? "ifQuitting" : summary.mode === "reduce" ? "pace" : "smokeFree",
  };
}

export function findGoalProgress({ goals }: GoalFunding, goalId: string | undefined): GoalProgress | null {
  return goals.find(({ goal }) => goal.id === goalId) ?? null;
}

/** The celebration of a goal that rests on unconfirmed days waits for the answer about those days. */
export function listUncelebratedGoals({ goals }: GoalFunding): SavingsGoal[] {
  return goals
    .filter(({ goal, status, isUnconfirmed }) => status === "reached" && !isUnconfirmed && !goal.celebratedAt)
    .map(({ goal }) => goal);
}

/** Returns the active goal's notification, or null without an estimate and for a contemplator's hypothetical one. */
export function getGoalNotification({ activeGoal, basis }: GoalFunding): { fireAt: Instant; name: string } | null {
  if (!activeGoal?.estimate || basis === "ifQuitting") return null;
  const { date, creditTime } = activeGoal.estimate;
  const time = creditTime > EARLIEST_NOTIFICATION_TIME ? creditTime : EARLIEST_NOTIFICATION_TIME;
  return { fireAt: combineDateAndTime(date, time), name: activeGoal.goal.name };
}

export interface FundingTransfer {
  /** The sum that goals gained. */
  amount: MinorUnits;
  /** The first goal that lost money, as it was before. */
  source: GoalProgress;
  /** The goals that gained money, as they are afterwards. Not empty. */
  recipients: GoalProgress[];
}

/** Returns the money that an edit moved between goals, or null when it moved none. */
export function findTransfer(before: GoalFunding, after: GoalFunding): FundingTransfer | null {
  const getExcess = ({ goal, funded }: GoalProgress, other: GoalFunding): MinorUnits =>
    funded - (findGoalProgress(other, goal.id)?.funded ?? 0);
  const source = before.goals.find((progress) => getExcess(progress, after) > 0);
  const recipients = after.goals.filter((progress) => getExcess(progress, before) > 0);
  const amount = recipients.reduce((sum, progress) => sum + getExcess(progress, before), 0);
  return source && amount > 0 ? { amount, source, recipients } : null;
}
