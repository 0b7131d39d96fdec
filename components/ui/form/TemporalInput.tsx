import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { combineDateAndTime } from "@/domain/calendar";
import { useTheme } from "@/hooks/useTheme";
import { has24HourClock } from "@/i18n/deviceLocale";
import { formatDate, formatTime } from "@/i18n/format";
import { PickerButton } from "./PickerButton";
import type { TemporalInputProps } from "./temporalInputProps";

/** The native pickers take a `Date`. These supply the part that is not edited, away from any daylight saving change. */
const REFERENCE_DATE = "2020-01-15";
const REFERENCE_TIME = "12:00";

export function TemporalInput({ mode, label, value, onChange }: TemporalInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isDate = mode === "date";
  const pickerProps = {
    mode,
    // Hermes applies the zone's current offset to past dates and the pickers do not, so they agree only in UTC.
    timeZoneName: "UTC",
    value: new Date(isDate ? `${value}T${REFERENCE_TIME}Z` : `${REFERENCE_DATE}T${value}Z`),
    onValueChange: (_event: unknown, picked: Date) => {
      const [date, time] = picked.toISOString().split("T");
      onChange(isDate ? date : time.slice(0, "HH:mm".length));
    },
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
      valueText={isDate ? formatDate(value) : formatTime(combineDateAndTime(REFERENCE_DATE, value))}
      icon={isDate ? "calendarDays" : "clock"}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: has24HourClock() })}
    />
  );
}
