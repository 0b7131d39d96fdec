import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Column, ListRow, Row, SwitchIndicator } from "@/components/ui";
import { DateTimeInputs, Field, TemporalInput } from "@/components/ui/form";
import { toTimeOfDay } from "@/domain/calendar";
import type { DateTimeInput } from "@/domain/inputs";
import type { LogFormValues } from "@/domain/logLink";
import { parseLogPosition } from "@/domain/logs";
import { useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { CigaretteLog } from "@/types/model";
import { useLiveParseError } from "./useLiveParseError";

/** The date and time of an entry. For a past date, a switch makes it an estimate, which has no time. */
export function LogTimeField({ existing }: { existing?: CigaretteLog }): ReactNode {
  const today = useToday();
  const { field: dateTime } = useController<LogFormValues, "dateTime">({ name: "dateTime" });
  const { field: estimate } = useController<LogFormValues, "isEstimate">({ name: "isEstimate" });
  const isEstimate = estimate.value;
  const error = useLiveParseError((now) =>
    parseLogPosition({ dateTime: dateTime.value, isEstimate, trigger: null, note: "" }, now, existing)
  );
  const value = dateTime.value ?? (existing ? { date: existing.localDate, time: toTimeOfDay(existing.at) } : null);
  const label = t("log.when");

  const changeDateTime = (next: DateTimeInput): void => {
    dateTime.onChange(next);
    if (next.date === today) estimate.onChange(false);
  };
  return (
    <Column gap="xs">
      <Field label={label} error={error}>
        {isEstimate && value ? (
          <Row>
            <TemporalInput
              mode="date"
              label={t("common.dateOf", { label })}
              value={value.date}
              onChange={(date) => changeDateTime({ ...value, date })}
            />
          </Row>
        ) : (
          <DateTimeInputs label={label} value={value} onChange={changeDateTime} />
        )}
      </Field>
      {(isEstimate || (value !== null && value.date < today)) && (
        <ListRow
          role="switch"
          aria-checked={isEstimate}
          title={t("log.estimate.title")}
          detail={t("log.estimate.detail")}
          trailing={<SwitchIndicator isOn={isEstimate} label={t(`log.estimate.${isEstimate ? "on" : "off"}`)} />}
          onPress={() => estimate.onChange(!isEstimate)}
        />
      )}
    </Column>
  );
}
