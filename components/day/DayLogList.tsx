import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TRIGGER_ICONS } from "@/components/log/TriggerChips";
import { Card, Icon, ListRow, QueryView, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { formatTime } from "@/i18n/format";
import { loadLogsByDate } from "@/store/queries";
import type { DayRecord } from "@/types/history";

export function DayLogList({ day: { date, period } }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation();
  const total = useAppData((data) => data.history.dayTotals.get(date));
  const query = useQuery(loadLogsByDate, { argument: date, version: total });
  if (!total) return <Text variant="caption">{t("day.noLogs")}</Text>;
  return (
    <QueryView query={query}>
      {(logs) => (
        <Card list>
          {logs.map(({ id, at, trigger, note }) => (
            <ListRow
              key={id}
              testID="log-row"
              icon={trigger ? TRIGGER_ICONS[trigger] : "cigarette"}
              tone="neutral"
              title={trigger ? `${formatTime(at)} · ${t(`triggers.${trigger}`)}` : formatTime(at)}
              detail={note ?? (period?.mode === "quit" && at < period.startAt ? t("day.beforeQuitTime") : null)}
              trailing={<Icon name="pencil" size={18} color="onSurfaceVariant" />}
              onPress={() => router.navigate({ pathname: "/log", params: { id } })}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
