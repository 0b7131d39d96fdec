import { router } from "expo-router";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { describeDateRange } from "@/components/day/dayLabels";
import { Card, EmptyState, ListRow, QueryView } from "@/components/ui";
import type { TriggerCounts } from "@/db/triggerQueries";
import { useAppState, useToday } from "@/hooks/useAppState";
import { useCravingHistory } from "@/hooks/useCravingQueries";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { loadTriggerCounts } from "@/store/queries";
import { TriggerRanking } from "./TriggerRanking";

function CravingHistoryCard(): ReactNode {
  useCravingHistory();
  return (
    <Card list>
      <ListRow
        icon="waves"
        title={t("cravings.title")}
        detail={t("stats.cravingsHint")}
        testID="cravings-open"
        onPress={() => router.navigate("/cravings")}
      />
    </Card>
  );
}

function TriggerCards({ logs, cravings }: TriggerCounts): ReactNode {
  return (
    <>
      {!logs && !cravings && <EmptyState icon="chartColumn" title={t("stats.emptyTitle")} body={t("stats.empty")} />}
      {logs && (
        <TriggerRanking
          title={t("stats.logTriggers")}
          caption={
            logs.counts.length > 0
              ? t("stats.logTriggersBasis", { period: describeDateRange(logs.firstDate, logs.lastDate) })
              : t("stats.logTriggersEmpty")
          }
          counts={logs.counts}
          rowTestID="trigger-row"
        />
      )}
      {cravings && cravings.counts.length > 0 && (
        <TriggerRanking
          title={t("stats.cravingTriggers")}
          caption={t("stats.cravingTriggersBasis", {
            period: describeDateRange(cravings.firstDate, cravings.lastDate),
          })}
          counts={cravings.counts}
          rowTestID="craving-trigger-row"
        />
      )}
      <CravingHistoryCard />
    </>
  );
}

export function TriggerSection(): ReactNode {
  const version = useAppState(useShallow((state) => [state.data, state.craving.revision]));
  const query = useQuery(loadTriggerCounts, { argument: useToday(), version });
  return <QueryView query={query}>{(counts) => <TriggerCards {...counts} />}</QueryView>;
}
