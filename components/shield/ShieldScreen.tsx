import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, LinearProgress, Screen, Text } from "@/components/ui";
import { findDayRecord } from "@/domain/dayStatus";
import { countCompletedActivities, getShieldProgress, SHIELD_ACTIVITY_COUNT } from "@/domain/shield";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { BreathingActivity } from "./BreathingActivity";
import { ReflectionActivity } from "./ReflectionActivity";
import { ShieldDeadline } from "./ShieldDeadline";
import { WalkActivity } from "./WalkActivity";

export function ShieldScreen({ slipDate }: { slipDate: string }): ReactNode {
  const { t } = useTranslation();
  const summary = useAppData((data) => data.summary);
  const progress = useAppData((data) => getShieldProgress(data.history.shieldAttempts, slipDate));

  if (!summary.shieldableDates.includes(slipDate)) {
    const day = findDayRecord(summary.days, slipDate);
    return (
      <Screen title={t("shield.title")} onBack={goBack} footer={<Button label={t("common.done")} onPress={goBack} />}>
        {day?.status === "shielded" ? (
          <EmptyState
            icon="shieldCheck"
            tone="info"
            title={t("shield.completed.title")}
            body={t("shield.completed.body", { count: summary.streakDays })}
          />
        ) : (
          <EmptyState
            icon="shield"
            tone="neutral"
            title={t("shield.unavailable")}
            body={t(day?.shieldDenial ? `shield.denial.${day.shieldDenial}` : "shield.notNeeded")}
          />
        )}
      </Screen>
    );
  }

  const done = countCompletedActivities(progress);
  const progressLabel = t("shield.progress", { done });
  return (
    <Screen title={t("shield.title")} onBack={goBack} headerAction={<Text variant="label">{progressLabel}</Text>}>
      <LinearProgress percent={(100 * done) / SHIELD_ACTIVITY_COUNT} label={progressLabel} />
      <ShieldDeadline slipDate={slipDate} />
      <BreathingActivity slipDate={slipDate} progress={progress} />
      <WalkActivity slipDate={slipDate} progress={progress} />
      <ReflectionActivity slipDate={slipDate} progress={progress} />
    </Screen>
  );
}
