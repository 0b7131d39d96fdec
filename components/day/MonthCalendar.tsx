import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card, Icon, IconButton, Row, Text, Touchable } from "@/components/ui";
import { Field, TemporalInput } from "@/components/ui/form";
import { getDayRecord } from "@/domain/dayStatus";
import {
  buildMonthGrid,
  countMonthTotals,
  getFirstCalendarDate,
  parseCalendarDate,
  type MonthCounts,
} from "@/domain/monthCalendar";
import { tryParse } from "@/hooks/describeError";
import { useAppData } from "@/hooks/useAppState";
import { useResistedCount } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";
import { getFirstWeekday } from "@/i18n/deviceLocale";
import { formatDatePart, formatNumber } from "@/i18n/format";
import type { DayRecord } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { CalendarDay } from "./CalendarDay";
import { getStatusKey } from "./dayLabels";
import { MIN_INSET_WIDTH, useStyles } from "./MonthCalendar.styles";

const NO_BREAK_SPACE = "\u00a0";

interface SelectionProps {
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

interface MonthCalendarProps extends SelectionProps {
  /** The first date of the month to show. */
  month: LocalDate;
  onChangeMonth(month: LocalDate): void;
}

function DateField({ selectedDate, onSelectDate }: SelectionProps): ReactNode {
  const summary = useAppData((data) => data.summary);
  const [rejected, setRejected] = useState<{ text: string; error: string; selectedDate: LocalDate } | null>(null);
  const invalid = rejected?.selectedDate === selectedDate ? rejected : null;
  const changeText = (text: string): void => {
    const { value: date, error } = tryParse(() => parseCalendarDate(text, summary));
    setRejected(date === null ? { text, error, selectedDate } : null);
    if (date) onSelectDate(date);
  };
  return (
    <Field label={t("day.calendar.goToDate")} error={invalid?.error}>
      <Row>
        <TemporalInput mode="date" label={t("day.date")} value={invalid?.text ?? selectedDate} onChange={changeText} />
      </Row>
    </Field>
  );
}

/** `days` are one month's records up to today. */
function MonthSummary({ days }: { days: DayRecord[] }): ReactNode {
  const styles = useStyles();
  const cravings = useResistedCount(days[0].date, days[days.length - 1].date) ?? 0;
  const counts = Object.entries({ ...countMonthTotals(days), cravings }) as [keyof MonthCounts | "cravings", number][];
  const parts = counts.flatMap(([key, count]) =>
    count > 0 ? t(`day.calendar.summary.${key}`, { count, amount: formatNumber(count) }) : []
  );
  return (
    parts.length > 0 && (
      <Text variant="caption" centered testID="month-summary" style={styles.summary}>
        {parts.map((part) => part.replaceAll(" ", NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `)}
      </Text>
    )
  );
}

export function MonthCalendar({ month, onChangeMonth, selectedDate, onSelectDate }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  const [showsDateField, setShowsDateField] = useState(false);
  const today = summary.today.date;
  const { dates, firstWeek, firstColumn, previousMonth, nextMonth } = buildMonthGrid(month, getFirstWeekday());
  const days = dates.filter((date) => date <= today).map((date) => getDayRecord(history, summary, date));
  return (
    <Card gap="xs" style={[styles.card, isNarrow && styles.extendedCard]}>
      <Row spread>
        <IconButton
          repeatable
          variant="ghost"
          icon="chevronLeft"
          label={t("day.calendar.previousMonth")}
          disabled={month <= getFirstCalendarDate(summary)}
          onPress={() => onChangeMonth(previousMonth)}
        />
        <Touchable
          aria-expanded={showsDateField}
          accessibilityHint={t("day.calendar.goToDate")}
          testID="calendar-month"
          style={styles.monthButton}
          onPress={() => setShowsDateField(!showsDateField)}
        >
          <Text variant="strong" centered>
            {formatDatePart(month, "month")}
          </Text>
          <Icon name={showsDateField ? "chevronUp" : "chevronDown"} size={16} color="onSurfaceVariant" />
        </Touchable>
        <IconButton
          repeatable
          variant="ghost"
          icon="chevronRight"
          label={t("day.calendar.nextMonth")}
          disabled={nextMonth > today}
          onPress={() => onChangeMonth(nextMonth)}
        />
      </Row>
      {showsDateField && (
        <View style={styles.dateInput}>
          <DateField selectedDate={selectedDate} onSelectDate={onSelectDate} />
        </View>
      )}
      <View aria-hidden testID="calendar-weekdays" style={styles.grid}>
        {firstWeek.map((date, index) => (
          <Text key={index} variant="columnLabel" color="onSurfaceVariant" centered style={styles.column}>
            {formatDatePart(date, "weekday")}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDatePart(month, "month")} style={styles.grid}>
        {firstWeek.slice(0, firstColumn).map((date) => (
          <View key={date} style={styles.column} />
        ))}
        {dates.map((date, index) => (
          <CalendarDay
            key={index}
            date={date}
            statusKey={days[index] && getStatusKey(days[index])}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={onSelectDate}
          />
        ))}
      </View>
      <MonthSummary key={month} days={days} />
    </Card>
  );
}
