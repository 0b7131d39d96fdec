import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Notice, Row, Screen, Text } from "@/components/ui";
import { toLocalDate } from "@/domain/calendar";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { DeleteGoalDialog } from "./DeleteGoalDialog";
import { FundingChart } from "./FundingChart";
import { GoalHeadline } from "./GoalHeadline";
import { describeEstimate } from "./goalLabels";
import { PurchaseButton } from "./PurchaseButton";

export function GoalScreen({ goalId }: { goalId: string }): ReactNode {
  const { t } = useTranslation();
  const plan = useAppData((data) => data.goalPlan);
  const [isDeleting, setIsDeleting] = useState(false);
  const progress = plan.goals.find(({ goal }) => goal.id === goalId);
  if (!progress) {
    return (
      <Screen title={t("goals.detailTitle")} onBack={goBack}>
        {!isDeleting && <Notice message={t("errors.recordMissing")} />}
      </Screen>
    );
  }

  const { reachedAt, purchasedAt } = progress.goal;
  const footer = (
    <Row wrap>
      <Button grow variant="destructive" icon="trash" label={t("common.delete")} onPress={() => setIsDeleting(true)} />
      <Button
        grow
        icon="pencil"
        label={t("common.edit")}
        onPress={() => router.navigate({ pathname: "/goal-form", params: { id: goalId } })}
      />
    </Row>
  );
  return (
    <Screen title={t("goals.detailTitle")} onBack={goBack} footer={footer}>
      <Card>
        <GoalHeadline plan={plan} progress={progress} />
        <Row wrap>
          {progress.status === "open" && (
            <Text variant="label" color="onSurface">
              {describeEstimate(plan, progress)}
            </Text>
          )}
          {reachedAt && (
            <Badge icon="trophy" label={t("goals.reachedOn", { date: formatDate(toLocalDate(reachedAt)) })} />
          )}
          {purchasedAt && (
            <Badge
              icon="gift"
              tone="info"
              label={t("goals.purchasedOn", { date: formatDate(toLocalDate(purchasedAt)) })}
            />
          )}
        </Row>
        <FundingChart showsDescription plan={plan} progress={progress} />
        {progress.status !== "open" && <PurchaseButton goal={progress.goal} />}
      </Card>
      {isDeleting && (
        <DeleteGoalDialog plan={plan} progress={progress} onDeleted={goBack} onCancel={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
