import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorMessage } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { setGoalPurchased } from "@/store/goalActions";
import type { SavingsGoal } from "@/types/model";

/** Marks a reached goal as bought, or takes that back. */
export function PurchaseButton({ goal }: { goal: SavingsGoal }): ReactNode {
  const { t } = useTranslation();
  const purchase = useAction(setGoalPurchased);
  const isPurchased = goal.purchasedAt !== null;
  return (
    <>
      <Button
        variant={isPurchased ? "secondary" : "tonal"}
        label={t(isPurchased ? "goals.notBought" : "goals.bought")}
        onPress={() => purchase.run(goal.id, !isPurchased)}
      />
      <ErrorMessage message={purchase.error} />
    </>
  );
}
