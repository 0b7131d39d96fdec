import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BelowFold, Card, EmptyState, ListRow, QueryView, Screen } from "@/components/ui";
import type { TriggerCounts } from "@/db/triggerQueries";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { loadTriggerCounts } from "@/store/queries";
import { DailyChartCard } from "./DailyChartCard";
import { TriggerRanking } from "./TriggerRanking";
import { WeeklySpendingCard } from "./WeeklySpendingCard";

function CravingCards({ counts }: { counts: TriggerCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {counts.cravings.length > 0 && (
        <TriggerRanking
          title={t("stats.cravingTriggers")}
          caption={t("stats.cravingTriggersBasis")}
          counts={counts.cravings}
          rowTestID="craving-trigger-row"
        />
      )}
      {counts.cravingCount > 0 && (
        <Card list>
          <ListRow
            icon="award"
            title={t("cravings.title")}
            detail={t("stats.cravingCount", { count: counts.cravingCount })}
            onPress={() => router.navigate("/cravings")}
          />
        </Card>
      )}
    </>
  );
}

function TriggerCards({ counts, hasLogs }: { counts: TriggerCounts; hasLogs: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!hasLogs && counts.cravingCount === 0)
    return <EmptyState icon="chartColumn" title={t("stats.emptyTitle")} body={t("stats.empty")} />;
  const cravingCards = <CravingCards counts={counts} />;
  return (
    <>
      {hasLogs && (
        <TriggerRanking
          title={t("stats.logTriggers")}
          caption={t(counts.logs.length > 0 ? "stats.logTriggersBasis" : "stats.logTriggersEmpty")}
          counts={counts.logs}
          rowTestID="trigger-row"
        />
      )}
      {counts.logs.length > 0 ? <BelowFold>{cravingCards}</BelowFold> : cravingCards}
    </>
  );
}

function TriggerSection({ hasLogs }: { hasLogs: boolean }): ReactNode {
  const data = useAppData((current) => current);
  const query = useQuery(loadTriggerCounts, { argument: data.summary.today.date, version: data });
  return <QueryView query={query}>{(counts) => <TriggerCards counts={counts} hasLogs={hasLogs} />}</QueryView>;
}

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasLogs = useAppData((data) => data.history.dayTotals.size > 0);
  return (
    <Screen placement="tab" title={t("stats.title")}>
      {hasLogs && <DailyChartCard />}
      {hasLogs && <WeeklySpendingCard />}
      <TriggerSection hasLogs={hasLogs} />
    </Screen>
  );
}
