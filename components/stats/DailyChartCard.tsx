import { useState, type ReactNode } from "react";
import { Button, Card, Row, SegmentedControl, Text } from "@/components/ui";
import { countGapDays, GAP_KINDS, getGapKind, listRecentDays } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { DailyBars } from "./DailyBars";
import { describeCountOrGap, GAP_SYMBOLS } from "./gapLabels";

const DAY_COUNTS = [7, 30];

export function DailyChartCard(): ReactNode {
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const [showsValues, setShowsValues] = useState(false);
  const days = listRecentDays(history, summary, dayCount);
  const latestTarget = days
    .map((day) => day.target)
    .filter((target) => target !== null)
    .at(-1);
  const gapKinds = GAP_KINDS.filter((kind) => countGapDays(days, kind) > 0);
  const counts = days.filter((day) => !getGapKind(day)).map((day) => day.count);
  const description = t(gapKinds.length > 0 ? "stats.partialSummary" : "stats.dailySummary", {
    cigarettes: t("common.cigarettes", { count: counts.reduce((sum, count) => sum + count, 0) }),
    count: counts.length,
    max: Math.max(...counts),
  });
  const isWeek = dayCount === DAY_COUNTS[0];

  return (
    <Card>
      <Text variant="subheading" headingLevel={2}>
        {t("stats.perDay")}
      </Text>
      <SegmentedControl
        label={t("stats.range")}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t("common.duration.days", { count }) }))}
        value={dayCount}
        onSelect={setDayCount}
      />
      <DailyBars days={days} labelsEachBar={isWeek} />
      {gapKinds.length > 0 && (
        <Row gap="lg" wrap>
          {gapKinds.map((kind) => (
            <Row key={kind} gap="xs">
              <Text variant="label">{GAP_SYMBOLS[kind]}</Text>
              <Text variant="caption">{t(`day.status.${kind}`)}</Text>
            </Row>
          ))}
        </Row>
      )}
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
            <Text>{describeCountOrGap(day)}</Text>
          </Row>
        ))}
    </Card>
  );
}
