import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeEstimate } from "@/components/goals/goalLabels";
import { Card, Column, LinearProgress, ListRow, Row, Text, Touchable } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";

export function ActiveGoalCard(): ReactNode {
  const { t } = useTranslation();
  const plan = useAppData((data) => data.goalPlan);
  const openGoals = (): void => router.navigate("/goals");
  if (!plan.activeGoal) {
    const invitation = plan.goals.length === 0 ? "first" : "next";
    return (
      <Card list>
        <ListRow
          icon="piggyBank"
          title={t(`goals.invitation.${invitation}`)}
          detail={t("goals.invitation.short")}
          onPress={openGoals}
        />
      </Card>
    );
  }

  const { goal, percent } = plan.activeGoal;
  return (
    <Touchable onPress={openGoals} testID="active-goal">
      <Card gap="sm">
        <Row>
          <Column fill>
            <Text variant="strong">{goal.name}</Text>
          </Column>
          <Text variant="strong" color="primary">
            {t("common.percent", { percent })}
          </Text>
        </Row>
        <LinearProgress percent={percent} label={t("goals.progressLabel", { name: goal.name })} />
        <Text variant="caption">{describeEstimate(plan, plan.activeGoal)}</Text>
      </Card>
    </Touchable>
  );
}
