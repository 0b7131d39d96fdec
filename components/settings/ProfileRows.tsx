import { router } from "expo-router";
import type { ReactNode } from "react";
import { describeHabit } from "@/components/profile/describeHabit";
import { MODE_ICONS } from "@/components/profile/modeIcons";
import { Card, ListRow } from "@/components/ui";
import { getLatestPeriod } from "@/domain/periods";
import { getLatestTarget } from "@/domain/targets";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatCurrencyName, formatDate, formatTime } from "@/i18n/format";

export function ProfileRows(): ReactNode {
  const { history, summary } = useAppData((data) => data);
  const { mode, startAt, startDate } = getLatestPeriod(history.periods);
  const target = getLatestTarget(history.targets);
  return (
    <Card list>
      <ListRow
        icon={MODE_ICONS[mode]}
        title={t("settings.mode")}
        detail={t(`modes.${mode}.title`)}
        onPress={() => router.navigate("/profile/mode")}
      />
      {mode === "quit" && (
        <ListRow
          icon="flag"
          title={t("fields.quitDate")}
          detail={`${formatDate(startDate)}, ${formatTime(startAt)}`}
          onPress={() => router.navigate("/profile/quit-date")}
        />
      )}
      {summary.mode === "reduce" && (
        <ListRow
          icon="target"
          title={t("fields.dailyTarget")}
          detail={target === null ? null : t("common.cigarettes", { count: target })}
          onPress={() => router.navigate("/profile/target")}
        />
      )}
      <ListRow
        icon="tag"
        title={t("settings.habit")}
        detail={describeHabit(summary.today.price, summary.currency)}
        onPress={() => router.navigate("/profile/habit")}
      />
      <ListRow
        icon="coins"
        title={t("fields.currency")}
        detail={formatCurrencyName(summary.currency)}
        onPress={() => router.navigate("/profile/currency")}
      />
      <ListRow
        icon="notebookPen"
        title={t("plan.title")}
        detail={t("settings.planHint")}
        onPress={() => router.navigate("/plan")}
      />
    </Card>
  );
}
