import type { ReactNode } from "react";
import { Icon, Row, Text } from "@/components/ui";
import { getGoalIcon } from "@/domain/goalIcons";
import { useAppData } from "@/hooks/useAppState";
import { describeGoalDistance } from "./goalLabels";

/** The active goal's icon and remaining days in one line. Renders nothing without an open goal. */
export function ActiveGoalLine(): ReactNode {
  const funding = useAppData((data) => data.goalFunding);
  const { activeGoal } = funding;
  return (
    activeGoal && (
      <Row>
        <Icon name={getGoalIcon(activeGoal.goal)} size={18} />
        <Text variant="detail" color="onSurface">
          {describeGoalDistance(funding, activeGoal)}
        </Text>
      </Row>
    )
  );
}
