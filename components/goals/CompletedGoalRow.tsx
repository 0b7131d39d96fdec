import type { ReactNode } from "react";
import { Card, Column, Icon, IconTile, Row, Text } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalPlan";
import { GoalLink } from "./GoalLink";
import { PercentOfTarget } from "./PercentOfTarget";
import { PurchaseButton } from "./PurchaseButton";

export function CompletedGoalRow({ progress }: { progress: GoalProgress }): ReactNode {
  const { goal, status } = progress;
  return (
    <Card testID="goal-row">
      <GoalLink goalId={goal.id}>
        <Row gap="md">
          <IconTile icon={status === "purchased" ? "gift" : "trophy"} />
          <Column gap="none" fill>
            <Text variant="strong">{goal.name}</Text>
            <PercentOfTarget progress={progress} />
          </Column>
          <Icon name="chevronRight" />
        </Row>
      </GoalLink>
      {status === "reached" && <PurchaseButton goal={goal} />}
    </Card>
  );
}
