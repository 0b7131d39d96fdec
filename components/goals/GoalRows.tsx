/** One row of the goal list for each state of a goal. */
import type { ReactNode } from "react";
import { UnconfirmedPrompt } from "@/components/day/UnconfirmedPrompt";
import { Card, Column, IconTile, Row, Text } from "@/components/ui";
import { toLocalDate } from "@/domain/calendar";
import { getGoalIcon } from "@/domain/goalIcons";
import { t } from "@/i18n";
import { formatDate, formatMoney } from "@/i18n/format";
import { FundingChart } from "./FundingChart";
import { GoalHeadline } from "./GoalHeadline";
import { describeDaysLeft, formatEstimatedDate } from "./goalLabels";
import { GoalLink } from "./GoalLink";
import type { GoalProps } from "./goalProps";
import { GoalRing } from "./GoalRing";
import { useStyles } from "./GoalRows.styles";
import { MoveButton } from "./MoveButton";
import { PurchaseButton } from "./PurchaseButton";
import { ReachedBadge } from "./ReachedBadge";
import { SetbackNote } from "./SetbackNote";

export function ReachedGoalRow({ funding, progress }: GoalProps): ReactNode {
  const { goal, target, reachedDate, isUnconfirmed } = progress;
  const isFirstUnconfirmed = progress === funding.goals.find((other) => other.isUnconfirmed);
  return (
    <Card highlighted testID="goal-row">
      <GoalLink goalId={goal.id}>
        <Row gap="md">
          <GoalRing progress={progress} />
          <Column gap="none" fill>
            <Row spread wrap gap="xs">
              <Text variant="subheading">{goal.name}</Text>
              <ReachedBadge percentTestID="goal-percent" />
            </Row>
            <Text variant="caption">
              {formatMoney(target, funding.projection.currency)} · {reachedDate && formatDate(reachedDate)}
            </Text>
          </Column>
        </Row>
      </GoalLink>
      {isUnconfirmed && !isFirstUnconfirmed && <Text variant="detail">{t("goals.awaitingConfirmation")}</Text>}
      {isFirstUnconfirmed && <UnconfirmedPrompt testID="goal-question" />}
      {!isUnconfirmed && <PurchaseButton progress={progress} />}
    </Card>
  );
}

function EstimatedDate({ date }: { date: string }): ReactNode {
  return (
    <Text variant="caption">
      {t("goals.around")}{" "}
      <Text variant="caption" testID="goal-estimated-date">
        {date}
      </Text>
    </Text>
  );
}

export function ActiveGoalRow(props: GoalProps): ReactNode {
  const { funding, progress } = props;
  const estimatedDate = formatEstimatedDate(funding, progress);
  return (
    <Card gap="sm" testID="goal-row">
      <GoalLink goalId={progress.goal.id}>
        <GoalHeadline {...props} percentTestID="goal-percent" />
        <FundingChart {...props} compact />
      </GoalLink>
      <Row wrap>
        <Column gap="none" style={useStyles().flexible}>
          <Text variant="label" color="onSurface">
            {describeDaysLeft(funding, progress)}
          </Text>
          {estimatedDate && <EstimatedDate date={estimatedDate} />}
        </Column>
        <MoveButton {...props} direction={1} />
      </Row>
      <SetbackNote />
    </Card>
  );
}

export function WaitingGoalRow(props: GoalProps): ReactNode {
  const styles = useStyles();
  const { funding, progress } = props;
  const { goal, percent, target } = progress;
  const estimatedDate = formatEstimatedDate(funding, progress);
  return (
    <Card testID="goal-row" style={styles.compactCard}>
      <Row wrap>
        <Column style={styles.flexible}>
          <GoalLink goalId={goal.id}>
            <Row gap="md">
              <GoalRing progress={progress} />
              <Column gap="none" fill>
                <Text variant="subheading">{goal.name}</Text>
                <Text variant="caption">
                  <Text variant="caption" testID="goal-percent">
                    {t("common.percent", { percent })}
                  </Text>{" "}
                  {t("goals.ofTarget", { target: formatMoney(target, funding.projection.currency) })}
                </Text>
                {estimatedDate ? (
                  <EstimatedDate date={estimatedDate} />
                ) : (
                  <Text variant="caption">{describeDaysLeft(funding, progress)}</Text>
                )}
              </Column>
            </Row>
          </GoalLink>
        </Column>
        <MoveButton {...props} direction={-1} />
      </Row>
    </Card>
  );
}

export function PurchasedGoalRow({ funding, progress: { goal, target } }: GoalProps): ReactNode {
  return (
    <Card testID="goal-row" style={useStyles().compactCard}>
      <GoalLink goalId={goal.id}>
        <Row gap="md">
          <IconTile icon={getGoalIcon(goal)} />
          <Column gap="none" fill>
            <Row spread wrap gap="xs">
              <Text variant="subheading">{goal.name}</Text>
              <Text variant="strong">{formatMoney(target, funding.projection.currency)}</Text>
            </Row>
            {goal.purchasedAt && (
              <Text variant="caption">
                {t("goals.purchasedOn", { date: formatDate(toLocalDate(goal.purchasedAt)) })}
              </Text>
            )}
          </Column>
        </Row>
      </GoalLink>
    </Card>
  );
}
