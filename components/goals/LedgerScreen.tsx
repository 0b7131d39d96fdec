import { useMemo, useState, type ReactNode } from "react";
import { EmptyState, HeroCard, ScreenFrame, ScreenList, Text } from "@/components/ui";
import { buildLedger, type LedgerEntry, type LedgerMonth } from "@/domain/ledger";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { LedgerEntryRow, LedgerMonthRow } from "./LedgerRows";

const INITIAL_MONTH_COUNT = 3;
/** Enough to fill a phone's screen in the first render. */
const INITIAL_ROW_COUNT = 12;

type LedgerItem = LedgerMonth | LedgerEntry;

function getItemKey(item: LedgerItem): string {
  return "month" in item ? item.month : `${item.day.date}-${item.kind}`;
}

export function LedgerScreen(): ReactNode {
  const summary = useAppData((data) => data.summary);
  const [maxMonthCount, setMaxMonthCount] = useState(INITIAL_MONTH_COUNT);
  const months = useMemo(() => buildLedger(summary, maxMonthCount), [summary, maxMonthCount]);
  const items = months.flatMap((month): LedgerItem[] => [month, ...month.entries]);
  const loadEarlierMonths = (): void => {
    if (months.length === maxMonthCount) setMaxMonthCount(2 * maxMonthCount);
  };
  const header =
    items.length === 0 ? (
      <EmptyState icon="coins" title={t("ledger.emptyTitle")} body={t("ledger.emptyBody")} />
    ) : (
      <HeroCard gap="none">
        <Text variant="label" color="onHero">
          {t("ledger.total")}
        </Text>
        <Text variant="display" color="onHero">
          {formatMoney(summary.saved, summary.currency)}
        </Text>
        {summary.unconfirmedSaved > 0 && (
          <Text variant="detail" color="onHeroVariant">
            {t("goals.unconfirmed", { amount: formatMoney(summary.unconfirmedSaved, summary.currency) })}
          </Text>
        )}
      </HeroCard>
    );
  return (
    <ScreenFrame title={t("ledger.title")} onBack={goBack}>
      <ScreenList
        data={items}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        onEndReached={loadEarlierMonths}
        onEndReachedThreshold={2}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item }) => ("month" in item ? <LedgerMonthRow month={item} /> : <LedgerEntryRow entry={item} />)}
      />
    </ScreenFrame>
  );
}
