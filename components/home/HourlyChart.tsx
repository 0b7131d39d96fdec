import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, QueryView, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { combineDateAndTime } from "@/domain/calendar";
import { getHourlyPattern, type TimedLog } from "@/domain/smokingPattern";
import { createStylesHook } from "@/hooks/useTheme";
import { useTimedLogs } from "@/hooks/useTimedLogs";
import { t } from "@/i18n";
import { formatTime } from "@/i18n/format";
import type { DateRange, LocalDate } from "@/types/model";

const useStyles = createStylesHook((colors) => ({
  bars: { height: 44, alignItems: "flex-end", gap: Spacing.xs / 2 },
  bar: { flex: 1, minHeight: 3, borderRadius: 3, backgroundColor: colors.outline },
  peakBar: { backgroundColor: colors.primary },
}));

function HourlyBars({ logs, date }: { logs: TimedLog[]; date: LocalDate }): ReactNode {
  const styles = useStyles();
  const pattern = getHourlyPattern(logs);
  if (!pattern) return null;

  const { hourlyCounts, peakHours, peakTrigger } = pattern;
  const maxCount = Math.max(...hourlyCounts);
  const formatHour = (hour: number): string =>
    formatTime(combineDateAndTime(date, `${String(hour % hourlyCounts.length).padStart(2, "0")}:00`));
  const range = { start: formatHour(peakHours[0]), end: formatHour(peakHours[0] + peakHours.length) };
  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.bars}>
        {hourlyCounts.map((count, hour) => (
          <View
            key={hour}
            style={[styles.bar, peakHours.includes(hour) && styles.peakBar, { height: `${(100 * count) / maxCount}%` }]}
          />
        ))}
      </Row>
      <Text variant="caption">
        {peakTrigger
          ? t("home.pattern.peakWithTrigger", { ...range, trigger: t(`home.pattern.triggers.${peakTrigger}`) })
          : t("home.pattern.peak", range)}
      </Text>
    </Column>
  );
}

export function HourlyChart({ firstDate, lastDate }: DateRange): ReactNode {
  return (
    <QueryView query={useTimedLogs(firstDate, lastDate)}>
      {(logs) => <HourlyBars logs={logs} date={lastDate} />}
    </QueryView>
  );
}
