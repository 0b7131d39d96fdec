import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { Card, Column, LinearProgress, Row, Text } from "@/components/ui";
import { getPricePerCigarette } from "@/domain/money";
import { getLoggedAverage, getYearlyCost, listSampleDays, MIN_SAMPLE_DAYS } from "@/domain/smokingPattern";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney, formatNumber, formatWholeMoney } from "@/i18n/format";
import { HourlyChart } from "./HourlyChart";

function Figure({ value, label, testID }: { value: string; label: string; testID: string }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="heading" testID={testID}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

function SpentFigure(): ReactNode {
  const spent = useAppData(({ summary }) => formatMoney(summary.spent, summary.currency));
  return <Figure value={spent} label={t("home.pattern.spent")} testID="money-spent" />;
}

/** Spent, and after 3 logged days the daily average, the yearly cost and the peak hours. */
export function PatternCard(): ReactNode {
  const currency = useCurrency();
  const dates = useAppData(useShallow((data) => listSampleDays(data.summary).map((day) => day.date)));
  const average = useAppData((data) => getLoggedAverage(data.summary));
  const pricePerCigarette = useAppData((data) => getPricePerCigarette(data.summary.today.price));

  if (average === null) {
    const progress = t("home.pattern.progress", { dayCount: dates.length, requiredCount: MIN_SAMPLE_DAYS });
    return (
      <Card gap="sm">
        <Row spread wrap alignTop>
          <Column gap="none">
            <Text variant="subheading" headingLevel={2}>
              {t("home.pattern.pendingTitle")}
            </Text>
            <Text variant="caption">{progress}</Text>
          </Column>
          <SpentFigure />
        </Row>
        <LinearProgress percent={(100 * dates.length) / MIN_SAMPLE_DAYS} label={progress} />
        <Text variant="caption">{t("home.pattern.preview", { requiredCount: MIN_SAMPLE_DAYS })}</Text>
      </Card>
    );
  }
  const yearlyCost = getYearlyCost(average * pricePerCigarette, currency);
  return (
    <Card testID="pattern-card">
      <Text variant="subheading" headingLevel={2}>
        {t("home.pattern.title", { dayCount: dates.length })}
      </Text>
      <Row spread wrap>
        <Figure value={formatNumber(average)} label={t("home.pattern.average")} testID="daily-average" />
        <SpentFigure />
        <Figure value={formatWholeMoney(yearlyCost, currency)} label={t("home.pattern.yearly")} testID="yearly-cost" />
      </Row>
      <HourlyChart firstDate={dates[0]} lastDate={dates[dates.length - 1]} />
    </Card>
  );
}
