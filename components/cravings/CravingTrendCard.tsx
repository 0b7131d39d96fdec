import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Column, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import type { CravingTrend } from "@/domain/cravingStats";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
/** The scale never ends below this count, so that a single craving is not drawn as a full bar. */
const MIN_SCALE_COUNT = 4;

const useStyles = createStylesHook((colors) => ({
  bars: { alignItems: "flex-end", minHeight: MAX_BAR_HEIGHT },
  column: { flex: 1 },
  bar: { borderRadius: Spacing.xs, marginHorizontal: 2, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.outline },
}));

export function CravingTrendCard({ days }: Pick<CravingTrend, "days">): ReactNode {
  const styles = useStyles();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...days.map(({ count }) => count ?? 0));
  const label = days
    .flatMap(({ date, count }) => (count === null ? [] : t("cravings.chart.day", { date: formatDate(date), count })))
    .join(". ");
  return (
    <Card gap="sm">
      <Text variant="subheading" headingLevel={2}>
        {t("cravings.chart.title")}
      </Text>
      <Column accessible role="img" aria-label={label || t("cravings.chart.title")} gap="xs" testID="craving-chart">
        <Row gap="none" style={styles.bars}>
          {days.map(({ date, count }) => (
            <View key={date} style={styles.column}>
              <Text variant="columnLabel" color="onSurfaceVariant" centered>
                {count}
              </Text>
              <View
                style={[
                  styles.bar,
                  !count && styles.emptyBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (count ?? 0)) / scaleCount) },
                ]}
              />
            </View>
          ))}
        </Row>
        <Row spread>
          <Text variant="caption">{formatDate(days[0].date, "short")}</Text>
          <Text variant="caption">{t("cravings.today")}</Text>
        </Row>
      </Column>
      <Text variant="caption">{t("cravings.chart.note")}</Text>
    </Card>
  );
}
