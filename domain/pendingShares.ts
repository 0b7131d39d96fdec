import type { Summary } from "@/types/history";
import type { MinorUnits } from "@/types/model";
import type { GoalFunding } from "./goalFunding";
import { getFundedAmount } from "./goals";

const MAX_NAMED_GOAL_COUNT = 2;

export interface PendingShare {
  /** Null for the remainder after the named goals. */
  goalName: string | null;
  amount: MinorUnits;
}

/** Divides the next credit among the first open goals that it funds. */
export function listPendingShares({ saved, pending }: Summary, { goals }: GoalFunding): PendingShare[] {
  const shares = goals
    .filter(({ status }) => status === "open")
    .map((progress) => ({
      goalName: progress.goal.name,
      amount: getFundedAmount(progress, saved + pending) - progress.funded,
    }))
    .filter(({ amount }) => amount > 0)
    .slice(0, MAX_NAMED_GOAL_COUNT);
  const remainder = shares.reduce((rest, { amount }) => rest - amount, pending);
  return remainder > 0 ? [...shares, { goalName: null, amount: remainder }] : shares;
}
