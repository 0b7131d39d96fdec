import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { UnconfirmedPrompt } from "@/components/day/UnconfirmedPrompt";
import { Badge, Button, Card, Notice, Row, Screen, Text } from "@/components/ui";
import { toLocalDate } from "@/domain/calendar";
import { findGoalProgress } from "@/domain/goalFunding";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { ContributionFigures } from "./ContributionFigures";
import { DeleteGoalDialog } from "./DeleteGoalDialog";
import { FundingChart } from "./FundingChart";
import { GoalHeadline } from "./GoalHeadline";
import { describeEstimate } from "./goalLabels";
import type { GoalProps } from "./goalProps";
import { MoveButton } from "./MoveButton";
import { PurchaseButton } from "./PurchaseButton";
import { SetbackNote } from "./SetbackNote";

function ProgressCard(props: GoalProps): ReactNode {
  const { funding, progress } = props;
  const { goal, reachedDate, isUnconfirmed } = progress;
  return (
    <Card>
      <GoalHeadline {...props} />
      {reachedDate ? (
        <Row wrap>
          <Badge icon="trophy" label={t("goals.reachedOn", { date: formatDate(reachedDate) })} />
          {goal.purchasedAt && (
            <Badge
              icon="shoppingBag"
              tone="info"
              label={t("goals.purchasedOn", { date: formatDate(toLocalDate(goal.purchasedAt)) })}
            />
          )}
        </Row>
      ) : (
        <Text variant="label" color="onSurface">
          {describeEstimate(funding, progress)}
        </Text>
      )}
      {progress === funding.activeGoal && <SetbackNote />}
      <FundingChart {...props} />
      {isUnconfirmed ? (
        <UnconfirmedPrompt testID="goal-question" />
      ) : (
        reachedDate && <PurchaseButton progress={progress} />
      )}
    </Card>
  );
}

export function GoalScreen({ goalId }: { goalId: string }): ReactNode {
  const funding = useAppData((data) => data.goalFunding);
  const [isDeleting, setIsDeleting] = useState(false);
  const progress = findGoalProgress(funding, goalId);
  if (!progress) {
    return (
      <Screen title={t("goals.detailTitle")} onBack={goBack}>
        {!isDeleting && <Notice message={t("errors.recordMissing")} />}
      </Screen>
    );
  }

  const props = { funding, progress };
  const footer = (
    <Row wrap>
      <Button grow variant="destructive" icon="trash" label={t("common.delete")} onPress={() => setIsDeleting(true)} />
      <Button
        grow
        variant="tonal"
        icon="pencil"
        label={t("common.edit")}
        onPress={() => router.navigate({ pathname: "/goal-form", params: { id: goalId } })}
      />
    </Row>
  );
  return (
    <Screen title={t("goals.detailTitle")} onBack={goBack} footer={footer}>
      <ProgressCard {...props} />
      {progress.funded > 0 && !progress.isUnconfirmed && (
        <Card>
          <Text variant="label" headingLevel={2}>
            {t(`goals.contribution.${progress.status === "open" ? "titleSoFar" : "title"}`)}
          </Text>
          <ContributionFigures ranges={[{ offset: progress.offset, target: progress.funded }]} />
        </Card>
      )}
      <Row wrap>
        <MoveButton {...props} direction={-1} />
        <MoveButton {...props} direction={1} />
      </Row>
      {isDeleting && <DeleteGoalDialog {...props} onDeleted={goBack} onCancel={() => setIsDeleting(false)} />}
    </Screen>
  );
}
