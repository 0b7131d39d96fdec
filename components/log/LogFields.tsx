import { memo, useMemo, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { DateTimeInputs, Field, TextField } from "@/components/ui/form";
import { getNow } from "@/domain/calendar";
import { parseLogTime, parseNote, toDateTimeInput, type DateTimeInput } from "@/domain/inputs";
import { previewStreakWithLog } from "@/domain/logPreview";
import { tryParse } from "@/hooks/describeError";
import { useAppContext } from "@/hooks/useAppState";
import { useParsedField } from "@/hooks/useParsedField";
import { requireData } from "@/store/appContext";
import type { LogInput } from "@/store/logActions";
import type { CigaretteLog } from "@/types/model";
import { TriggerChips } from "./TriggerChips";

interface LogFieldsProps {
  existing?: CigaretteLog;
}

/** Warns before a backdated log shortens the streak. It compares against the figures from before the save. */
function StreakWarning({ dateTime, existing }: LogFieldsProps & { dateTime: DateTimeInput }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAppContext();
  const { before, after } = useMemo(() => {
    const { history, summary } = requireData(store.getState());
    const at = dateTime.date < summary.today.date && tryParse(() => parseLogTime(dateTime, getNow())).value;
    return {
      before: summary.streakDays,
      after: at ? previewStreakWithLog(history, summary.today.date, at, existing) : summary.streakDays,
    };
  }, [store, dateTime, existing]);
  return after < before && <Notice tone="warning" message={t("log.streakWarning", { before, count: after })} />;
}

export const LogFields = memo(function LogFields({ existing }: LogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dateTime = useParsedField<LogInput, "dateTime">("dateTime", (value) => parseLogTime(value, getNow()));
  const { field: trigger } = useController<LogInput, "trigger">({ name: "trigger" });
  return (
    <>
      <Field label={t("log.when")} error={dateTime.error}>
        <DateTimeInputs
          label={t("log.when")}
          value={dateTime.value ?? (existing ? toDateTimeInput(existing.at) : null)}
          onChange={dateTime.onChange}
        />
        {dateTime.value && <StreakWarning dateTime={dateTime.value} existing={existing} />}
      </Field>
      <TriggerChips label={t("log.trigger")} value={trigger.value} onChange={trigger.onChange} />
      <TextField<LogInput> name="note" label={t("log.note")} parse={parseNote} multiline />
    </>
  );
});
