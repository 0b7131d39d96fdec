import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { getStatusBadge, getStatusKey, type StatusKey } from "@/components/day/dayLabels";
import { Icon, Row, Text, TONES, Touchable } from "@/components/ui";
import { Radius, Size, Spacing } from "@/constants/layout";
import { listRecentDays } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { createStylesHook, useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";

const PILL_COUNT = 7;
const PILL_INSET = Spacing.xs / 2;

const useStyles = createStylesHook((colors) => ({
  // On a narrow phone the row extends into the screen margins to keep each target at full size.
  row: { alignSelf: "center", width: "101%", minWidth: PILL_COUNT * Size.touchTarget },
  target: { flex: 1, paddingHorizontal: PILL_INSET },
  pill: {
    alignItems: "center",
    paddingVertical: Spacing.xs,
    borderRadius: Radius.hero,
    borderWidth: 2,
    borderColor: "transparent",
  },
  slipToday: { borderColor: colors.warning },
  status: { gap: 1, minHeight: Spacing.lg },
}));

interface DayPillProps {
  date: LocalDate;
  statusKey: StatusKey;
  count: number;
  isToday: boolean;
}

/** The accessible name comes from the content, so that it begins with the visible text. */
const DayPill = memo(function DayPill({ date, statusKey, count, isToday }: DayPillProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, tone, label } = getStatusBadge(statusKey);
  const isSlipToday = isToday && tone === "warning";
  const { foreground, background } = TONES[isToday && !isSlipToday ? "solid" : tone];
  return (
    <Touchable testID="day-pill" style={styles.target} onPress={() => router.navigate(`/day/${date}`)}>
      <View style={[styles.pill, { backgroundColor: colors[background] }, isSlipToday && styles.slipToday]}>
        <Text variant="columnLabel" color={foreground}>
          {formatDatePart(date, "weekday")}
        </Text>
        <Text variant="columnValue" color={foreground === "onSurfaceVariant" ? "onSurface" : foreground}>
          {formatDatePart(date, "dayOfMonth")}
        </Text>
        <Row
          role="img"
          aria-label={count > 0 ? `${label}, ${t("common.cigarettes", { count })}` : label}
          style={styles.status}
        >
          <Icon name={icon} size={count > 0 ? 12 : 14} color={foreground} />
          {count > 0 && (
            <Text variant="dialLabel" color={foreground}>
              {count}
            </Text>
          )}
        </Row>
      </View>
    </Touchable>
  );
});

export function DayPills(): ReactNode {
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  return (
    <Row gap="none" style={useStyles().row}>
      {listRecentDays(history, summary, PILL_COUNT).map((day) => (
        <DayPill
          key={day.date}
          date={day.date}
          statusKey={getStatusKey(day)}
          count={day.count}
          isToday={day === summary.today}
        />
      ))}
    </Row>
  );
}
