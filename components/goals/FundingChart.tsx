import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { TrendChart, type ChartPoint } from "@/components/ui/TrendChart";
import { countDaysBetween } from "@/domain/calendar";
import { buildFundingSeries, type FundingPoint } from "@/domain/goalChart";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate, formatMoney } from "@/i18n/format";
import { describeFundedAmount } from "./goalLabels";
import type { GoalProps } from "./goalProps";

/** The share of the width at each end that the first and last date labels can fill. */
const LABEL_CLEARANCE = 0.35;
const COMPACT_HEIGHT = 76;

const styles = StyleSheet.create({ today: { position: "absolute", width: 60, marginLeft: -30 } });

/** With `compact`, the chart is flatter and has no visible text. */
export function FundingChart({ funding, progress, compact }: GoalProps & { compact?: boolean }): ReactNode {
  const summary = useAppData((data) => data.summary);
  const { actual, projected } = buildFundingSeries(summary, funding.projection, progress);
  const firstDate = actual[0].date;
  const lastDate = (projected.at(-1) ?? actual[actual.length - 1]).date;
  const dayCount = countDaysBetween(firstDate, lastDate);
  if (dayCount === 0) return null;

  const toChartPoint = ({ date, amount }: FundingPoint): ChartPoint => [
    countDaysBetween(firstDate, date) / dayCount,
    amount / progress.target,
  ];
  const todayPosition = countDaysBetween(firstDate, summary.today.date) / dayCount;
  const target = formatMoney(progress.target, summary.currency);
  const fundedText =
    progress.funded > 0
      ? t("goals.chart.funded", { date: formatDate(firstDate), funding: describeFundedAmount(funding, progress) })
      : t("goals.chart.unfunded");
  const projectedText =
    progress.estimate && t(`goals.chart.projected.${funding.basis}`, { target, date: formatDate(lastDate) });
  const chart = (
    <TrendChart
      hasTarget
      height={compact ? COMPACT_HEIGHT : undefined}
      label={projectedText ? `${fundedText} ${projectedText}` : fundedText}
      past={actual.map(toChartPoint)}
      future={projected.map(toChartPoint)}
    />
  );
  if (compact) return chart;
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="caption">{target}</Text>
        {chart}
        <Row spread>
          {[firstDate, lastDate].map((date) => (
            <Text key={date} variant="columnLabel" color="onSurfaceVariant">
              {date === summary.today.date ? t("goals.chart.today") : formatDate(date, "short")}
            </Text>
          ))}
          {todayPosition > LABEL_CLEARANCE && todayPosition < 1 - LABEL_CLEARANCE && (
            <Text
              variant="columnLabel"
              color="primary"
              centered
              style={[styles.today, { left: `${100 * todayPosition}%` }]}
            >
              {t("goals.chart.today")}
            </Text>
          )}
        </Row>
      </Column>
      {projectedText && <Text variant="detail">{projectedText}</Text>}
    </Column>
  );
}
