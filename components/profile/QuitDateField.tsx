import type { ReactNode } from "react";
import { ChipGroup } from "@/components/ui";
import { DateTimeInputs, Field } from "@/components/ui/form";
import { addDays, countDaysBetween, getNow, toLocalDate, toTimeOfDay } from "@/domain/calendar";
import type { DateTimeInput } from "@/domain/inputs";
import { useClock } from "@/hooks/useAppState";
import { useParsedField } from "@/hooks/useParsedField";
import { t } from "@/i18n";
import type { TimeOfDay } from "@/types/model";

interface QuitDateValues {
  quitDateTime: DateTimeInput | null;
}

const FUTURE_PRESET_TIME: TimeOfDay = "07:00";
const PRESETS = [
  ["now", 0],
  ["yesterday", -1],
  ["threeDaysAgo", -3],
  ["weekAgo", -7],
  ["tomorrow", 1],
  ["inWeek", 7],
] as const;

/** `parse` receives the whole form and throws when its quit date is invalid. */
export function QuitDateField<Values extends QuitDateValues>({
  label,
  parse,
}: {
  label: string;
  parse(values: Values): unknown;
}): ReactNode {
  const today = useClock(toLocalDate);
  const { value, onChange, error } = useParsedField<QuitDateValues, "quitDateTime">("quitDateTime", (_, values) =>
    parse(values as Values)
  );
  return (
    <Field label={label} error={error}>
      <ChipGroup
        label={t("fields.quitDateShortcuts")}
        options={PRESETS.map(([name, dayOffset]) => ({ value: dayOffset, label: t(`fields.quitDatePresets.${name}`) }))}
        value={value ? countDaysBetween(today, value.date) || null : 0}
        onSelect={(dayOffset) =>
          onChange(
            dayOffset === 0
              ? null
              : { date: addDays(today, dayOffset), time: dayOffset > 0 ? FUTURE_PRESET_TIME : toTimeOfDay(getNow()) }
          )
        }
      />
      <DateTimeInputs label={label} value={value} onChange={onChange} />
    </Field>
  );
}
