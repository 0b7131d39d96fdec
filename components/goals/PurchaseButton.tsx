import type { ReactNode } from "react";
import { Button, ErrorMessage } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalFunding";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { setGoalPurchased, undoGoalChange } from "@/store/goalActions";

/** Marks a reached goal as purchased, or a purchased goal as not purchased. */
export function PurchaseButton({ progress: { goal, status, target } }: { progress: GoalProgress }): ReactNode {
  const currency = useCurrency();
  const purchase = useAction(setGoalPurchased);
  const context = useAppContext();
  const isPurchased = status === "purchased";

  const togglePurchase = async (): Promise<void> => {
    const change = (await purchase.run(goal.id, !isPurchased))?.value;
    const values = { name: goal.name, amount: formatMoney(target, currency) };
    if (change)
      showUndoToast(context, t(`goals.changes.${isPurchased ? "purchaseWithdrawn" : "purchased"}`, values), () =>
        undoGoalChange(context, change)
      );
  };
  return (
    <>
      <Button
        variant={isPurchased ? "secondary" : "primary"}
        icon={isPurchased ? undefined : "shoppingBag"}
        label={t(isPurchased ? "goals.notBought" : "goals.bought")}
        onPress={togglePurchase}
      />
      <ErrorMessage message={purchase.error} />
    </>
  );
}
