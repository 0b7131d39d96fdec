import { router } from "expo-router";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { Badge, Card, Column, Icon, IconTile, LinearProgress, ListRow, Row, Text, Touchable } from "@/components/ui";
import { getGoalIcon, type GoalIcon } from "@/domain/goalIcons";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { AppData } from "@/store/appContext";
import { describeEstimate, describeQuarter, describeSetback } from "./goalLabels";

/** The selectors return primitives, so that a write that changes no text does not render the card. */
interface GoalLabels {
  icon: GoalIcon;
  name: string;
  detail: string;
}

interface OpenGoalLabels extends GoalLabels {
  percent: number;
  setback: string | null;
}

function selectOpenGoal(data: AppData): OpenGoalLabels | null {
  const { goalFunding } = data;
  const progress = goalFunding.activeGoal;
  if (!progress) return null;
  return {
    icon: getGoalIcon(progress.goal),
    name: progress.goal.name,
    detail: describeEstimate(goalFunding, progress),
    percent: progress.percent,
    setback: describeSetback(data),
  };
}

function selectLastReachedGoal({ goalFunding, summary }: AppData): GoalLabels | null {
  const progress = goalFunding.goals.filter(({ status }) => status === "reached").at(-1);
  if (!progress) return null;
  const detail = progress.isUnconfirmed
    ? t("goals.awaitingConfirmation")
    : t("goals.readyToBuy", { amount: formatMoney(progress.target, summary.currency) });
  return { icon: getGoalIcon(progress.goal), name: progress.goal.name, detail };
}

function ReachedGoal({ icon, name, detail }: GoalLabels): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone="solid" />
      <Column gap="none" fill>
        <Row spread wrap gap="xs">
          <Text variant="subheading">{name}</Text>
          <Badge icon="trophy" label={t("goals.status.reached")} />
        </Row>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Row>
  );
}

function OpenGoal({ icon, name, detail, percent, setback }: OpenGoalLabels): ReactNode {
  const note = setback ?? describeQuarter(percent);
  return (
    <Row gap="md" alignTop>
      <IconTile icon={icon} />
      <Column gap="xs" fill>
        <Row spread wrap gap="xs">
          <Text variant="subheading">{name}</Text>
          <Text variant="label" color="primary">
            {t("common.percent", { percent })}
          </Text>
        </Row>
        <LinearProgress percent={percent} label={t("goals.progressLabel", { name })} />
        <Text variant="caption">{detail}</Text>
        {note && (
          <Row gap="xs">
            {!setback && <Icon name="sparkles" size={16} color="primary" />}
            <Text variant="label" color={setback ? "onSurface" : "primary"} testID="goal-note">
              {note}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Home's card for the goal that is ready to buy and the one that is filling. */
export function ActiveGoalCard(): ReactNode {
  const hasGoals = useAppData((data) => data.goals.length > 0);
  const openGoal = useAppData(useShallow(selectOpenGoal));
  const reachedGoal = useAppData(useShallow(selectLastReachedGoal));
  const openGoals = (): void => router.navigate("/goals");
  if (!openGoal && !reachedGoal) {
    return (
      <Card list>
        <ListRow
          icon="piggyBank"
          title={t(`goals.invitation.${hasGoals ? "next" : "first"}`)}
          detail={t("goals.invitation.short")}
          onPress={openGoals}
        />
      </Card>
    );
  }

  return (
    <Touchable onPress={openGoals} testID="active-goal">
      <Card gap="lg">
        {reachedGoal && <ReachedGoal {...reachedGoal} />}
        {openGoal && <OpenGoal {...openGoal} />}
      </Card>
    </Touchable>
  );
}
