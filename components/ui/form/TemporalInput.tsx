import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { combineDateAndTime, toLocalDate, toTimeOfDay } from "@/domain/calendar";
import { useTheme } from "@/hooks/useTheme";
import { has24HourClock } from "@/i18n/deviceLocale";
import { formatDate, formatTime } from "@/i18n/format";
import { PickerButton } from "./PickerButton";
import type { TemporalInputProps } from "./temporalInputProps";

/** The native pickers take a whole `Date`. These fill in its other half, clear of any daylight saving change. */
const REFERENCE_DATE = "2020-01-15";
const REFERENCE_TIME = "12:00";

export function TemporalInput({ mode, label, value, onChange }: TemporalInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isDate = mode === "date";
  const instant = isDate ? combineDateAndTime(value, REFERENCE_TIME) : combineDateAndTime(REFERENCE_DATE, value);
  const pickerProps = {
    mode,
    value: new Date(instant),
    onValueChange: (_event: unknown, date: Date) => onChange(isDate ? toLocalDate(date) : toTimeOfDay(date)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.primary}
        themeVariant={scheme}
      />
    );
  }
  return (
    <PickerButton
      label={label}
      valueText={isDate ? formatDate(value) : formatTime(instant)}
      icon={isDate ? "calendarDays" : "clock"}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: has24HourClock() })}
    />
  );
}
