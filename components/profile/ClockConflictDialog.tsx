import { useState, type ReactNode } from "react";
import { Dialog, RadioList } from "@/components/ui";
import { combineDateAndTime, getNow, toTimeOfDay } from "@/domain/calendar";
import type { ClockConflict } from "@/domain/clockConflict";
import { useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDatePart } from "@/i18n/format";
import type { Instant, LocalDate } from "@/types/model";

interface ClockConflictDialogProps {
  conflict: ClockConflict;
  /** Receives the instant from which the change applies, or undefined for the device's own time. */
  onConfirm(effectiveAt?: Instant): void;
  onCancel(): void;
}

export function ClockConflictDialog({
  conflict: { enteredDate, lastUsedDate },
  onConfirm,
  onCancel,
}: ClockConflictDialogProps): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(lastUsedDate);
  const formatWithYear = (value: LocalDate): string =>
    `${formatDatePart(value, "dayOfMonth")} ${formatDatePart(value, "month")}`;
  return (
    <Dialog
      title={t("profile.clock.title")}
      body={t("profile.clock.body", { today: formatWithYear(today), enteredDate: formatWithYear(enteredDate) })}
      confirmLabel={t("profile.clock.action")}
      onConfirm={() => onConfirm(date === today ? undefined : combineDateAndTime(date, toTimeOfDay(getNow())))}
      onCancel={onCancel}
    >
      <RadioList
        label={t("profile.clock.question")}
        value={date}
        onSelect={setDate}
        options={[
          { value: lastUsedDate, label: formatWithYear(lastUsedDate), detail: t("profile.clock.lastUsed") },
          { value: today, label: formatWithYear(today), detail: t("profile.clock.deviceDate") },
        ]}
      />
    </Dialog>
  );
}
