import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { useCopingPlanText } from "@/components/cravings/useCopingPlanText";
import { ActiveGoalLine } from "@/components/goals/ActiveGoalLine";
import { Card, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { Trigger } from "@/types/model";

/** Longer text is set in a smaller style, so that the card stays in view. */
const MAX_LARGE_TEXT_LENGTH = 70;

/** The reason for quitting, the active goal and the coping plan for `trigger`. A press opens their editor. */
export function MotivationCard({ trigger }: { trigger: Trigger | null }): ReactNode {
  const reason = useAppData((data) => data.profile.quitReason);
  const planText = useCopingPlanText(trigger);
  return (
    <Touchable
      testID="plan-open"
      accessibilityHint={t("sos.motivation.editHint")}
      onPress={() => router.navigate({ pathname: "/plan", params: trigger ? { trigger } : {} })}
    >
      <Card tone="info" gap="xs">
        <Column gap="none">
          <Row spread>
            <Text variant="label" color="info">
              {t("sos.motivation.reason")}
            </Text>
            <Icon name="pencil" size={16} color="info" />
          </Row>
          {reason ? (
            <Text variant={reason.length > MAX_LARGE_TEXT_LENGTH ? "label" : "title"} color="onSurface">
              “<NativeText testID="quit-reason">{reason}</NativeText>”
            </Text>
          ) : (
            <Text>{t("sos.motivation.addReason")}</Text>
          )}
        </Column>
        <ActiveGoalLine />
        {planText && (
          <Row>
            <Icon name="notebookPen" size={18} />
            <Text variant="label" color="onSurface" testID="coping-plan">
              {t("sos.motivation.plan", { planText })}
            </Text>
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
