/** Sentences that say which money an edit of the goals moved. */
import { findTransfer, type GoalFunding, type GoalProgress } from "@/domain/goalFunding";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";

interface FundingChange {
  before: GoalFunding;
  after: GoalFunding;
}

/** Returns null when the order is unchanged. */
export function describeMove({ before, after }: FundingChange): string | null {
  const transfer = findTransfer(before, after);
  if (transfer) {
    const [recipient] = transfer.recipients;
    return t(`goals.changes.${recipient.status === "reached" ? "transferredAndReached" : "transferred"}`, {
      amount: formatMoney(transfer.amount, after.projection.currency),
      source: transfer.source.goal.name,
      recipient: recipient.goal.name,
    });
  }
  const moved = after.goals.filter(({ goal }, index) => goal.id !== before.goals[index].goal.id);
  const [first, second] = moved.slice(-2).map(({ goal }) => goal.name);
  return moved.length > 0 ? t("goals.changes.reordered", { first, second }) : null;
}

export function describeDeletionEffect({ before, after }: FundingChange, deleted: GoalProgress): string {
  const describe = (
    effect: "toGoal" | "toGoals" | "toSavings" | "toShortfall" | "spent",
    amount: number,
    name = ""
  ): string => t(`goals.deletionEffect.${effect}`, { amount: formatMoney(amount, after.projection.currency), name });
  if (deleted.status === "purchased") return describe("spent", deleted.target);
  if (deleted.funded === 0) return t("goals.deletionEffect.empty");

  const transfer = findTransfer(before, after);
  if (transfer) {
    const { amount, recipients } = transfer;
    return describe(recipients.length > 1 ? "toGoals" : "toGoal", amount, recipients[0].goal.name);
  }
  const released = after.breakdown.unassigned - before.breakdown.unassigned;
  return released > 0 ? describe("toSavings", released) : describe("toShortfall", deleted.funded);
}
