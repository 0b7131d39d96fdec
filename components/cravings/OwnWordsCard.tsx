import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, ListRow, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import type { Trigger } from "@/types/model";

/** Shows the reason for quitting, and the plan for `trigger` or every plan when `trigger` has none. */
export function OwnWordsCard({ trigger }: { trigger: Trigger | null }): ReactNode {
  const { t } = useTranslation();
  const reason = useAppData((data) => data.profile.quitReason);
  const plans = useAppData((data) => data.copingPlans);
  const matchingPlan = plans.find((plan) => plan.trigger === trigger);
  const entries = [
    ...(reason ? [{ label: t("plan.reason"), text: reason }] : []),
    ...(matchingPlan ? [matchingPlan] : plans).map((plan) => ({
      label: t(`plan.prompt.${plan.trigger}`),
      text: plan.text,
    })),
  ];
  const editPlan = (): void => router.navigate("/plan");

  if (entries.length === 0) {
    return (
      <Card list>
        <ListRow icon="notebookPen" title={t("plan.title")} detail={t("plan.invitation")} onPress={editPlan} />
      </Card>
    );
  }
  return (
    <Card>
      {entries.map(({ label, text }) => (
        <Column key={label} gap="none">
          <Text variant="label">{label}</Text>
          <Text variant="title">{text}</Text>
        </Column>
      ))}
      <Button variant="secondary" icon="pencil" label={t("plan.edit")} onPress={editPlan} />
    </Card>
  );
}
