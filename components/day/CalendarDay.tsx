import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, TONES, Touchable } from "@/components/ui";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";
import { getStatusBadge, type StatusKey } from "./dayLabels";
import { useStyles } from "./MonthCalendar.styles";

interface CalendarDayProps {
  date: LocalDate;
  /** Undefined for a date after today, which cannot be selected. */
  statusKey?: StatusKey;
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  statusKey,
  isToday,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const dayOfMonth = formatDatePart(date, "dayOfMonth");
  if (!statusKey) {
    return (
      <View aria-hidden testID="calendar-day" style={[styles.column, styles.cell]}>
        <View style={styles.tile}>
          <Text variant="detail">{dayOfMonth}</Text>
        </View>
      </View>
    );
  }
  const { icon, tone, label } = getStatusBadge(statusKey);
  const { foreground, background } = TONES[isToday ? "solid" : tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(isToday ? "day.calendar.todayLabel" : "day.calendar.dayLabel", {
        date: formatDate(date, "full"),
        status: label,
      })}
      testID="calendar-day"
      style={[styles.column, styles.cell]}
      onPress={() => onSelect(date)}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }, isSelected && styles.selectedTile]}>
        <Text variant="columnValue" color={foreground}>
          {dayOfMonth}
        </Text>
        <Icon name={icon} size={14} color={foreground} />
      </View>
    </Touchable>
  );
});
