import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeDayCount } from "@/components/day/dayLabels";
import { Button, Card, Row, SegmentedControl, Text } from "@/components/ui";
import { getDayTarget } from "@/domain/dayStatus";
import { listRecentDays } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { DailyBars } from "./DailyBars";

const DAY_COUNTS = [7, 30];

export function DailyChartCard(): ReactNode {
  const { t } = useTranslation();
  const { history, summary } = useAppData((data) => data);
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const [showsValues, setShowsValues] = useState(false);
  const days = listRecentDays(history, summary, dayCount);
  const latestTarget = days
    .map(getDayTarget)
    .filter((target) => target !== null)
    .at(-1);
  const description = t("stats.dailySummary", {
    cigarettes: t("common.cigarettes", { count: days.reduce((sum, day) => sum + day.count, 0) }),
    dayCount,
    max: Math.max(...days.map((day) => day.count)),
  });
  const isWeek = dayCount === DAY_COUNTS[0];

  return (
    <Card>
      <Text variant="title" headingLevel={2}>
        {t("stats.perDay")}
      </Text>
      <SegmentedControl
        label={t("stats.range")}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t("common.duration.days", { count }) }))}
        value={dayCount}
        onSelect={setDayCount}
      />
      <DailyBars days={days} labelsEachBar={isWeek} />
      <Text variant="caption">
        {description}
        {latestTarget !== undefined && ` ${t("stats.targetLegend", { target: latestTarget })}`}
      </Text>
      {!isWeek && (
        <Button
          variant="secondary"
          aria-expanded={showsValues}
          label={t(showsValues ? "stats.hideValues" : "stats.showValues")}
          onPress={() => setShowsValues(!showsValues)}
        />
      )}
      {!isWeek &&
        showsValues &&
        [...days].reverse().map((day) => (
          <Row key={day.date} accessible spread wrap>
            <Text color="onSurfaceVariant">{formatDate(day.date, "short")}</Text>
            <Text>{describeDayCount(day)}</Text>
          </Row>
        ))}
    </Card>
  );
}
