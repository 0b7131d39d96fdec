import type { ReactNode } from "react";
import { toLocalDate, toTimeOfDay } from "@/domain/calendar";
import type { DateTimeInput } from "@/domain/inputs";
import { useClock } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { Row } from "../Flex";
import { TemporalInput } from "./TemporalInput";

interface DateTimeInputsProps {
  label: string;
  /** Null shows the running clock. */
  value: DateTimeInput | null;
  onChange(value: DateTimeInput): void;
}

export function DateTimeInputs({ label, value, onChange }: DateTimeInputsProps): ReactNode {
  const date = useClock((nowMs) => value?.date ?? toLocalDate(nowMs));
  const time = useClock((nowMs) => value?.time ?? toTimeOfDay(nowMs));
  return (
    <Row wrap>
      <TemporalInput
        mode="date"
        label={t("common.dateOf", { label })}
        value={date}
        onChange={(next) => onChange({ date: next, time })}
      />
      <TemporalInput
        mode="time"
        label={t("common.timeOf", { label })}
        value={time}
        onChange={(next) => onChange({ date, time: next })}
      />
    </Row>
  );
}
