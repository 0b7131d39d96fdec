import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, PromptCard } from "@/components/ui";
import { countCompletedActivities, getShieldProgress } from "@/domain/shield";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";
import type { DayRecord } from "@/types/history";
import { ShieldDeadline } from "./ShieldDeadline";

/** For a slip, the shield offer or the reason why there is none. */
export function ShieldCard({ day }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation();
  const { saved, currency, today } = useAppData((data) => data.summary);
  const done = useAppData((data) => countCompletedActivities(getShieldProgress(data.history.shieldAttempts, day.date)));
  if (day.status !== "slip") return null;

  const isToday = day.date === today.date;
  const savings = saved > 0 ? ` ${t("shield.savingsRemain", { amount: formatMoney(saved, currency) })}` : "";
  if (day.shieldDenial) {
    return (
      <PromptCard
        icon="heart"
        tone="warning"
        title={t(isToday ? "shield.denialTitle" : "shield.denialTitlePast")}
        body={t(`shield.denial.${day.shieldDenial}`) + savings}
      />
    );
  }
  return (
    <PromptCard
      icon="shield"
      tone="info"
      title={t(`shield.offer.${isToday ? "today" : "yesterday"}`)}
      body={t("shield.offer.body") + savings}
    >
      <ShieldDeadline slipDate={day.date} />
      <Button
        label={done > 0 ? t("shield.offer.resume", { done }) : t("shield.offer.start")}
        onPress={() => router.navigate(`/shield/${day.date}`)}
      />
    </PromptCard>
  );
}
