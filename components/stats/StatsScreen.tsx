import type { ReactNode } from "react";
import { BelowFold, Screen } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { DailyChartCard } from "./DailyChartCard";
import { SmokeFreeHero } from "./SmokeFreeHero";
import { TriggerSection } from "./TriggerSection";
import { WeeklySavingsCard, WeeklySpendingCard } from "./WeeklyCards";

export function StatsScreen(): ReactNode {
  const hasLogs = useAppData((data) => data.history.dayTotals.size > 0);
  const hasQuitHistory = useAppData(({ summary }) => summary.mode === "quit" && summary.smokeFreeDays > 0);
  return (
    <Screen placement="tab" title={t("stats.title")}>
      {hasQuitHistory && <SmokeFreeHero />}
      {hasQuitHistory && <WeeklySavingsCard />}
      {hasLogs ? (
        <>
          <DailyChartCard />
          {!hasQuitHistory && <WeeklySpendingCard />}
          <BelowFold>
            {hasQuitHistory && <WeeklySpendingCard />}
            <TriggerSection />
          </BelowFold>
        </>
      ) : (
        <TriggerSection />
      )}
    </Screen>
  );
}
