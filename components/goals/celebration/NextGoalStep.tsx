import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Card, Column, ErrorMessage, LiveText, Text } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalFunding";
import { sumFunding } from "@/domain/goals";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { setGoalPurchased } from "@/store/goalActions";
import { FundingChart } from "../FundingChart";
import { GoalHeadline } from "../GoalHeadline";
import { describeEstimate } from "../goalLabels";
import { CelebrationFrame } from "./CelebrationFrame";
import { Medallion } from "./Medallion";

interface NextGoalStepProps {
  /** The celebrated goals. */
  goals: GoalProgress[];
  onUndone(): void;
  onClose(): void;
}

export function NextGoalStep({ goals, onUndone, onClose }: NextGoalStepProps): ReactNode {
  const funding = useAppData((data) => data.goalFunding);
  const purchase = useAction(setGoalPurchased);
  const { activeGoal, projection } = funding;
  const purchasedGoals = goals.filter(({ status }) => status === "purchased");
  const outcome = purchasedGoals.length > 0 ? "purchased" : "kept";
  const amount = formatMoney(sumFunding(outcome === "purchased" ? purchasedGoals : goals), projection.currency);

  const undoPurchases = async (): Promise<void> => {
    for (const { goal } of purchasedGoals) if (!(await purchase.run(goal.id, false))) return;
    onUndone();
  };
  const addGoal = (): void => {
    onClose();
    router.navigate("/goal-form");
  };
  const actions = activeGoal ? (
    <Button label={t("celebration.next.confirm")} onPress={onClose} />
  ) : (
    <>
      <Button icon="plus" label={t("goals.invitation.next")} onPress={addGoal} />
      <Button variant="secondary" label={t("celebration.next.later")} onPress={onClose} />
    </>
  );
  return (
    <CelebrationFrame title={t("celebration.next.title")} actions={actions} onClose={onClose}>
      <Column centered gap="sm">
        <Medallion icons={[outcome === "purchased" ? "shoppingBag" : "piggyBank"]} />
        <LiveText variant="heading" centered>
          {t(`celebration.next.${outcome}`)}
        </LiveText>
        <Text color="onSurfaceVariant" centered>
          {t(`celebration.next.${outcome}Detail`, { amount })}
        </Text>
        {outcome === "purchased" && (
          <Button variant="plain" icon="undo" label={t("controls.undo")} onPress={undoPurchases} />
        )}
        <ErrorMessage message={purchase.error} />
      </Column>
      <Card>
        <Text variant="label" headingLevel={2}>
          {t("celebration.next.heading")}
        </Text>
        {activeGoal ? (
          <>
            <GoalHeadline funding={funding} progress={activeGoal} />
            <FundingChart compact funding={funding} progress={activeGoal} />
            <Text variant="label" color="onSurface">
              {describeEstimate(funding, activeGoal)}
            </Text>
          </>
        ) : (
          <Text>{t("celebration.next.invitation")}</Text>
        )}
      </Card>
    </CelebrationFrame>
  );
}
