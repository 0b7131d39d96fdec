import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { describeEstimate } from "@/components/goals/goalLabels";
import { Card, Column, LinearProgress, ListRow, Row, Text, Touchable } from "@/components/ui";
import type { GoalPlan } from "@/domain/goalPlan";
import { useAppData } from "@/hooks/useAppState";

function describeActiveGoal(plan: GoalPlan): { name: string; percent: number; estimate: string } | null {
  if (!plan.activeGoal) return null;
  const { goal, percent } = plan.activeGoal;
  return { name: goal.name, percent, estimate: describeEstimate(plan, plan.activeGoal) };
}

export function ActiveGoalCard(): ReactNode {
  const { t } = useTranslation();
  const hasGoals = useAppData((data) => data.goals.length > 0);
  const progress = useAppData(useShallow(({ goalPlan }) => describeActiveGoal(goalPlan)));
  const openGoals = (): void => router.navigate("/goals");
  if (!progress) {
    const invitation = hasGoals ? "next" : "first";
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

  const { name, percent, estimate } = progress;
  return (
    <Touchable onPress={openGoals} testID="active-goal">
      <Card gap="sm">
        <Row>
          <Column fill>
            <Text variant="strong">{name}</Text>
          </Column>
          <Text variant="strong" color="primary">
            {t("common.percent", { percent })}
          </Text>
        </Row>
        <LinearProgress percent={percent} label={t("goals.progressLabel", { name })} />
        <Text variant="caption">{estimate}</Text>
      </Card>
    </Touchable>
  );
}
