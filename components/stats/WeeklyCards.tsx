import type { ReactNode } from "react";
import { filterSavingWeeks, listWeekTotals, type WeekTotals } from "@/domain/stats";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { getFirstWeekday } from "@/i18n/deviceLocale";
import { formatMoney, formatMoneyChange } from "@/i18n/format";
import { describeGaps } from "./gapLabels";
import { WeeklyChart, type WeekRow } from "./WeeklyChart";

function useWeekTotals(): WeekTotals[] {
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  return listWeekTotals(history, summary, getFirstWeekday());
}

export function WeeklySpendingCard(): ReactNode {
  const currency = useCurrency();
  const rows = useWeekTotals().map(({ days, spent, gapKind }) => ({
    startDate: days[0].date,
    amount: spent,
    valueLabel: gapKind ? t(`day.status.${gapKind}`) : formatMoney(spent, currency),
    details: gapKind ? [] : describeGaps(days),
  }));
  return <WeeklyChart title={t("stats.spentPerWeek")} rows={rows} testID="weekly-chart" />;
}

export function WeeklySavingsCard(): ReactNode {
  const currency = useCurrency();
  const rows = filterSavingWeeks(useWeekTotals()).map(({ days, saved, smokeFreeDayCount, gapKind }): WeekRow => {
    const row = { startDate: days[0].date, amount: saved };
    if (gapKind === "untracked") return { ...row, valueLabel: t("day.status.untracked"), details: [] };
    return {
      ...row,
      valueLabel: (saved < 0 ? formatMoneyChange : formatMoney)(saved, currency),
      details: [
        t("stats.smokeFreeDays", { count: smokeFreeDayCount }),
        ...describeGaps(days.filter((day) => day.isUnconfirmed)),
      ],
    };
  });
  return rows.length > 0 && <WeeklyChart title={t("stats.savedPerWeek")} rows={rows} testID="weekly-savings-chart" />;
}
