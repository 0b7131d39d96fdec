import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { Rect, Svg } from "@/components/ui/svg";
import { Spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatDatePart } from "@/i18n/format";
import type { LocalDate, MinorUnits } from "@/types/model";
import { StatsCard } from "./StatsCard";

const BAR_HEIGHT = Spacing.sm;

export interface WeekRow {
  startDate: LocalDate;
  amount: MinorUnits;
  valueLabel: string;
  details: string[];
}

const styles = StyleSheet.create({ week: { flexGrow: 1, flexBasis: "35%" } });

function describeWeek({ startDate, details }: WeekRow): string {
  return [formatDatePart(startDate, "dayAndMonth"), ...details].join(" · ");
}

/** The bars are horizontal, so that each amount fits above its bar on a narrow phone. */
export function WeeklyChart({ title, rows, testID }: { title: string; rows: WeekRow[]; testID: string }): ReactNode {
  const { colors } = useTheme();
  const maxAmount = Math.max(...rows.map((row) => row.amount));
  const label = rows.map((row) => `${describeWeek(row)}: ${row.valueLabel}`).join(". ");

  return (
    <StatsCard title={title} caption={t("stats.weekHint")}>
      <Column accessible role="img" aria-label={label} gap="sm" testID={testID}>
        {rows.map((row) => (
          <Column key={row.startDate} gap="xs">
            <Row spread wrap>
              <Text variant="caption" style={styles.week}>
                {describeWeek(row)}
              </Text>
              <Text variant="label" color={row.amount === 0 ? "onSurfaceVariant" : "onSurface"}>
                {row.valueLabel}
              </Text>
            </Row>
            {row.amount > 0 && (
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect
                  width={`${(100 * row.amount) / maxAmount}%`}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={colors.primary}
                />
              </Svg>
            )}
          </Column>
        ))}
      </Column>
    </StatsCard>
  );
}
