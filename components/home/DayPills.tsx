import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getStatusBadge, getStatusKey, type StatusKey } from "@/components/day/dayLabels";
import { Icon, Row, Text, TONES, Touchable } from "@/components/ui";
import { Radius, Size, Spacing } from "@/constants/layout";
import { listRecentDays } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { createStylesHook, useTheme } from "@/hooks/useTheme";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";

const PILL_COUNT = 7;
const PILL_INSET = Spacing.xs / 2;

const useStyles = createStylesHook((colors) => ({
  // On a narrow phone the row extends into the screen margins to keep each target at full size.
  row: { alignSelf: "center", width: "101%", minWidth: PILL_COUNT * Size.touchTarget },
  slipToday: { borderColor: colors.warning },
  target: { flex: 1, paddingHorizontal: PILL_INSET },
  pill: {
    alignItems: "center",
    gap: PILL_INSET,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));

interface DayPillProps {
  date: LocalDate;
  statusKey: StatusKey;
  isToday: boolean;
}

const DayPill = memo(function DayPill({ date, statusKey, isToday }: DayPillProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, tone, label } = getStatusBadge(statusKey);
  const { foreground, background } = TONES[isToday && tone !== "warning" ? "solid" : tone];
  return (
    <Touchable
      aria-label={t("home.dayPill", { date: formatDate(date, "full"), status: label })}
      style={styles.target}
      onPress={() => router.navigate(`/day/${date}`)}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: colors[background] },
          isToday && tone === "warning" && styles.slipToday,
        ]}
      >
        <Text variant="columnLabel" color={foreground}>
          {formatDatePart(date, "weekday")}
        </Text>
        <Text variant="columnValue" color={isToday ? foreground : "onSurface"}>
          {formatDatePart(date, "dayOfMonth")}
        </Text>
        <Icon name={icon} size={14} color={foreground} />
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
        <DayPill key={day.date} date={day.date} statusKey={getStatusKey(day)} isToday={day === summary.today} />
      ))}
    </Row>
  );
}
