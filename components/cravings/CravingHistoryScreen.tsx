import { useState, type ReactNode } from "react";
import { BelowFold, Button, Card, EmptyState, ErrorMessage, QueryView, Screen, Section } from "@/components/ui";
import { playHaptic } from "@/hooks/haptics";
import { goBack } from "@/hooks/navigation";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { useCravingHistory } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";
import { addResistedCraving, deleteCraving } from "@/store/cravingActions";
import type { CravingHistory } from "@/store/cravingQueries";
import { CravingPatternsCard } from "./CravingPatternsCard";
import { CravingRow } from "./CravingRow";
import { CravingSummaryCard } from "./CravingSummaryCard";
import { CravingTrendCard } from "./CravingTrendCard";

const PAGE_ROW_COUNT = 25;

function AddCravingButton(): ReactNode {
  const context = useAppContext();
  const add = useAction(addResistedCraving);
  const addCraving = async (): Promise<void> => {
    const event = (await add.run())?.value;
    if (!event) return;
    playHaptic("success");
    showUndoToast(context, t("cravings.added"), () => deleteCraving(context, event.id));
  };
  return (
    <>
      <ErrorMessage message={add.error} />
      <Button variant="tonal" icon="plus" label={t("cravings.add")} testID="craving-add" onPress={addCraving} />
    </>
  );
}

function HistorySections({ totals, trend, events, onShowMore }: CravingHistory & { onShowMore(): void }): ReactNode {
  if (events.length === 0) {
    return <EmptyState icon="waves" title={t("cravings.emptyTitle")} body={t("cravings.emptyBody")} />;
  }
  return (
    <>
      <CravingSummaryCard totals={totals} trend={trend} />
      <CravingTrendCard days={trend.days} />
      <Section title={t("cravings.list.title")}>
        <Card list>
          {events.map((event) => (
            <CravingRow key={event.id} event={event} />
          ))}
          {events.length < totals.eventCount && (
            <Button variant="plain" icon="chevronDown" label={t("cravings.list.more")} onPress={onShowMore} />
          )}
        </Card>
      </Section>
      <BelowFold>
        <CravingPatternsCard />
      </BelowFold>
    </>
  );
}

export function CravingHistoryScreen(): ReactNode {
  const [extraRowCount, setExtraRowCount] = useState(0);
  const query = useCravingHistory(extraRowCount);
  return (
    <Screen title={t("cravings.title")} onBack={goBack} footer={<AddCravingButton />}>
      <QueryView query={query}>
        {(history) => (
          <HistorySections {...history} onShowMore={() => setExtraRowCount(extraRowCount + PAGE_ROW_COUNT)} />
        )}
      </QueryView>
    </Screen>
  );
}
