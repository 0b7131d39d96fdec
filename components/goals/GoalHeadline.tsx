import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, RingProgress, Row, Text } from "@/components/ui";
import type { GoalPlan, GoalProgress } from "@/domain/goalPlan";
import { describeFunding } from "./goalLabels";

export interface GoalProps {
  plan: GoalPlan;
  progress: GoalProgress;
}

const styles = StyleSheet.create({ labels: { maxWidth: "100%" } });

export function GoalHeadline({ plan, progress, percentTestID }: GoalProps & { percentTestID?: string }): ReactNode {
  const { t } = useTranslation();
  const { goal, percent } = progress;
  return (
    <Row gap="lg" wrap>
      <RingProgress size={76} percent={percent} label={t("goals.progressLabel", { name: goal.name })}>
        <Text variant="columnValue" testID={percentTestID}>
          {t("common.percent", { percent })}
        </Text>
      </RingProgress>
      <Column gap="none" style={styles.labels}>
        <Text variant="title">{goal.name}</Text>
        <Text>{describeFunding(plan, progress)}</Text>
      </Column>
    </Row>
  );
}
