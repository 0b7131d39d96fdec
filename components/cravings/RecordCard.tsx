import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeGoalDistance } from "@/components/goals/goalLabels";
import { Card, ListRow } from "@/components/ui";
import { isOutcomeSupported } from "@/domain/cravingRecord";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { formatMinutesAndSeconds } from "@/i18n/format";
import { loadCravingRecord, loadRecentOutcome } from "@/store/queries";

/** The user's recent record and the active goal, leading to the full craving history. */
export function RecordCard({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const outcome = useQuery(loadRecentOutcome).value;
  const duration = useQuery(loadCravingRecord).value?.duration;
  const goalDistance = useAppData((data) => describeGoalDistance(data.goalPlan));
  const details = [
    duration &&
      t("cravings.duration.short", {
        duration: formatMinutesAndSeconds(duration.medianSeconds),
        count: duration.sampleCount,
      }),
    goalDistance,
  ].filter(Boolean);

  const openHistory = (): void => {
    onOpen?.();
    router.navigate("/cravings");
  };
  const hasRecord = outcome && isOutcomeSupported(outcome) && outcome.resistedCount > 0;
  return (
    <Card list>
      <ListRow
        icon="award"
        title={hasRecord ? t("cravings.recent", { ...outcome }) : t("cravings.title")}
        detail={details.join("\n") || t("cravings.rowHint")}
        onPress={openHistory}
      />
    </Card>
  );
}
