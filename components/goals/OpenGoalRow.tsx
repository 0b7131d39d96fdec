import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, ErrorMessage, IconButton, LinearProgress, Row, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { moveGoal } from "@/store/goalActions";
import { showToast } from "@/store/overlayActions";
import { FundingChart } from "./FundingChart";
import { GoalHeadline, type GoalProps } from "./GoalHeadline";
import { describeDaysLeft, formatEstimatedDate } from "./goalLabels";
import { GoalLink } from "./GoalLink";
import { PercentOfTarget } from "./PercentOfTarget";

/** `index` is the goal's zero-based position among the `openCount` open goals. */
export function OpenGoalRow({
  plan,
  progress,
  index,
  openCount,
}: GoalProps & { index: number; openCount: number }): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const move = useAction(moveGoal);
  const { id, name } = progress.goal;
  const estimatedDate = formatEstimatedDate(plan, progress);

  const moveBy = async (direction: -1 | 1): Promise<void> => {
    if (await move.run(id, direction)) showToast(context, t("goals.moved", { name, position: index + direction + 1 }));
  };

  return (
    <Card gap="sm" testID="goal-row">
      <GoalLink goalId={id}>
        {index === 0 ? (
          <>
            <GoalHeadline plan={plan} progress={progress} percentTestID="goal-percent" />
            <FundingChart plan={plan} progress={progress} />
          </>
        ) : (
          <>
            <Row spread wrap>
              <Text variant="strong">{name}</Text>
              <PercentOfTarget progress={progress} />
            </Row>
            <LinearProgress percent={progress.percent} label={t("goals.progressLabel", { name })} />
          </>
        )}
      </GoalLink>
      <Row>
        <Column gap="none" fill>
          <Text variant="label" color="onSurface">
            {describeDaysLeft(plan, progress)}
          </Text>
          {estimatedDate && (
            <Text variant="caption">
              {t("goals.around")}{" "}
              <Text variant="caption" testID="goal-estimated-date">
                {estimatedDate}
              </Text>
            </Text>
          )}
        </Column>
        {openCount > 1 && (
          <>
            <IconButton
              icon="arrowUp"
              label={t("goals.moveUp", { name })}
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon="arrowDown"
              label={t("goals.moveDown", { name })}
              disabled={index === openCount - 1}
              onPress={() => moveBy(1)}
            />
          </>
        )}
      </Row>
      <ErrorMessage message={move.error} />
    </Card>
  );
}
