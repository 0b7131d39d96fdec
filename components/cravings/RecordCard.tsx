import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeGoalDistance } from "@/components/goals/goalLabels";
import { Card, CardLink, Icon, Row, Text, type IconName } from "@/components/ui";
import { isOutcomeSupported } from "@/domain/cravingRecord";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { formatMinutesAndSeconds } from "@/i18n/format";
import { loadCravingDuration, loadRecentOutcome } from "@/store/queries";

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} color="primary" />
      <Text variant={icon === "award" ? "strong" : "caption"}>{text}</Text>
    </Row>
  );
}

/** The user's recent record and the active goal, leading to the full craving history. */
export function RecordCard({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const outcome = useQuery(loadRecentOutcome).value;
  const duration = useQuery(loadCravingDuration).value;
  const goalDistance = useAppData((data) => describeGoalDistance(data.goalPlan));
  // "0 of your last 3" would discourage in the middle of a craving. The history screen still shows it.
  const showsOutcome = outcome && isOutcomeSupported(outcome) && outcome.resistedCount > 0;

  const openHistory = (): void => {
    onOpen?.();
    router.navigate("/cravings");
  };
  return (
    <Card gap="sm">
      <Fact icon="award" text={showsOutcome ? t("cravings.recent", { ...outcome }) : t("cravings.encouragement")} />
      {duration && (
        <Fact
          icon="timer"
          text={t("cravings.duration.short", {
            duration: formatMinutesAndSeconds(duration.medianSeconds),
            count: duration.sampleCount,
          })}
        />
      )}
      {goalDistance && <Fact icon="piggyBank" text={goalDistance} />}
      <CardLink label={t("cravings.open")} testID="cravings-open" onPress={openHistory} />
    </Card>
  );
}
