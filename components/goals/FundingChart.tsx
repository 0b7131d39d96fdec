import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { TrendChart, type ChartPoint } from "@/components/ui/TrendChart";
import { countDaysBetween } from "@/domain/calendar";
import { buildFundingSeries, type FundingPoint } from "@/domain/goalChart";
import { useAppData } from "@/hooks/useAppState";
import { formatDate, formatMoney } from "@/i18n/format";
import type { GoalProps } from "./GoalHeadline";
import { describeFunding } from "./goalLabels";

/** The share of the width at each end that the first and last date labels can fill. */
const LABEL_CLEARANCE = 0.35;

const styles = StyleSheet.create({ today: { position: "absolute", width: 60, marginLeft: -30 } });

export function FundingChart({
  plan,
  progress,
  showsDescription,
}: GoalProps & { showsDescription?: boolean }): ReactNode {
  const { t } = useTranslation();
  const summary = useAppData((data) => data.summary);
  const { actual, projected } = buildFundingSeries(summary, plan.projection, progress);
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
  const sentences = [
    progress.funded > 0
      ? t("goals.chart.funded", { date: formatDate(firstDate), funding: describeFunding(plan, progress) })
      : t("goals.chart.unfunded"),
    progress.estimate && t(`goals.chart.projected.${plan.basis}`, { target, date: formatDate(lastDate) }),
  ];
  const description = sentences.filter(Boolean).join(" ");
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="caption">{target}</Text>
        <TrendChart
          hasTarget
          label={description}
          past={actual.map(toChartPoint)}
          future={projected.map(toChartPoint)}
        />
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
      {showsDescription && <Text color="onSurfaceVariant">{description}</Text>}
    </Column>
  );
}
