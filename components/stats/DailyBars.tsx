import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { Line, Rect, Svg, SvgText } from "@/components/ui/svg";
import { Spacing } from "@/constants/layout";
import { TypeScale } from "@/constants/typeScale";
import { getGapKind } from "@/domain/stats";
import { useTheme } from "@/hooks/useTheme";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { DayRecord } from "@/types/history";
import { describeCountOrGap, GAP_SYMBOLS } from "./gapLabels";

const HEIGHT = 128;
const TOP_PADDING = 8;
const BAR_WIDTH_RATIO = 0.64;

const styles = StyleSheet.create({ column: { flex: 1 } });

function getGapSymbol(day: DayRecord): string | null {
  const gapKind = getGapKind(day);
  return gapKind && GAP_SYMBOLS[gapKind];
}

/** With `labelsEachBar`, every bar has its value and weekday. Otherwise the axes show their limits. */
export function DailyBars({ days, labelsEachBar }: { days: DayRecord[]; labelsEachBar: boolean }): ReactNode {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...days.map((day) => Math.max(day.count, day.target ?? 0)));
  const scaleX = (columnCount: number): string => `${(100 * columnCount) / days.length}%`;
  const scaleY = (count: number): number => TOP_PADDING + (HEIGHT - TOP_PADDING - 1) * (1 - count / maxCount);
  const label = days.map((day) => `${formatDate(day.date)}: ${describeCountOrGap(day)}`).join(". ");

  return (
    <Column accessible role="img" aria-label={label} gap="xs" testID="daily-chart">
      {!labelsEachBar && <Text variant="caption">{maxCount}</Text>}
      <Svg width="100%" height={HEIGHT}>
        {[0, maxCount].map((count) => (
          <Line key={count} x1={0} x2="100%" y1={scaleY(count)} y2={scaleY(count)} stroke={colors.outline} />
        ))}
        {days.map((day, index) => {
          const { target } = day;
          const gapSymbol = getGapSymbol(day);
          return (
            <Fragment key={day.date}>
              <Rect
                x={scaleX(index + (1 - BAR_WIDTH_RATIO) / 2)}
                width={scaleX(BAR_WIDTH_RATIO)}
                y={scaleY(day.count)}
                height={scaleY(0) - scaleY(day.count)}
                rx={3}
                fill={colors.primary}
              />
              {gapSymbol && !labelsEachBar && (
                <SvgText
                  x={scaleX(index + 0.5)}
                  y={scaleY(0) - Spacing.xs}
                  textAnchor="middle"
                  fontSize={TypeScale.columnLabel.size}
                  fontFamily="sans-serif"
                  fill={colors.onSurfaceVariant}
                >
                  {gapSymbol}
                </SvgText>
              )}
              {target !== null && (
                <Line
                  x1={scaleX(index)}
                  x2={scaleX(index + 1)}
                  y1={scaleY(target)}
                  y2={scaleY(target)}
                  stroke={colors.onSurface}
                  strokeWidth={2}
                  strokeDasharray="5 6"
                />
              )}
            </Fragment>
          );
        })}
      </Svg>
      <Row gap="none" spread>
        {labelsEachBar
          ? days.map((day) => (
              <Text key={day.date} variant="columnLabel" color="onSurfaceVariant" centered style={styles.column}>
                <Text variant="columnValue">{getGapSymbol(day) ?? day.count}</Text>
                {`\n${formatDatePart(day.date, "weekday")}`}
              </Text>
            ))
          : [days[0], days[days.length - 1]].map(({ date }) => (
              <Text key={date} variant="caption">
                {formatDate(date, "short")}
              </Text>
            ))}
      </Row>
    </Column>
  );
}
