import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Card, Column, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { listWeeklySpending } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { useTheme } from "@/hooks/useTheme";
import { getFirstWeekday } from "@/i18n/deviceLocale";
import { formatDatePart, formatMoney } from "@/i18n/format";

const BAR_HEIGHT_RATIO = 0.6;

const styles = StyleSheet.create({
  chart: { alignItems: "stretch" },
  date: { paddingVertical: Spacing.xs },
  amount: { paddingVertical: Spacing.xs, textAlign: "right" },
});

/** The bars are horizontal, so that each amount fits beside its bar on a narrow phone. */
export function WeeklySpendingCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { history, summary } = useAppData((data) => data);
  const weeks = listWeeklySpending(history, summary, getFirstWeekday()).map(({ startDate, spent }) => ({
    spent,
    date: formatDatePart(startDate, "dayAndMonth"),
    amount: formatMoney(spent, summary.currency),
  }));
  const maxSpent = Math.max(1, ...weeks.map((week) => week.spent));
  const scaleY = (rowCount: number): string => `${(100 * rowCount) / weeks.length}%`;

  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="title" headingLevel={2}>
          {t("stats.perWeek")}
        </Text>
        <Text variant="caption">{t("stats.weekHint")}</Text>
      </Column>
      <Row
        accessible
        role="img"
        aria-label={weeks.map(({ date, amount }) => `${date}: ${amount}`).join(". ")}
        testID="weekly-chart"
        style={styles.chart}
      >
        <Column gap="none">
          {weeks.map(({ date }) => (
            <Text key={date} variant="caption" style={styles.date}>
              {date}
            </Text>
          ))}
        </Column>
        <Column fill>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {weeks.map(({ date, spent }, index) => (
              <Rect
                key={date}
                y={scaleY(index + (1 - BAR_HEIGHT_RATIO) / 2)}
                height={scaleY(BAR_HEIGHT_RATIO)}
                width={`${(100 * spent) / maxSpent}%`}
                rx={3}
                fill={colors.primary}
              />
            ))}
          </Svg>
        </Column>
        <Column gap="none">
          {weeks.map(({ date, amount }) => (
            <Text key={date} variant="caption" color="onSurface" style={styles.amount}>
              {amount}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
