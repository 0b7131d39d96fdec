import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { RadioList, Row } from "@/components/ui";
import { Field, FormScreen, TemporalInput } from "@/components/ui/form";
import { getNow } from "@/domain/calendar";
import { toDateTimeInput } from "@/domain/inputs";
import { getQuitAt } from "@/domain/periods";
import {
  parseNewQuitTime,
  parseQuitDateChange,
  parseRelapseDate,
  QUIT_DATE_INTENTS,
  type QuitDateInput,
} from "@/domain/quitDateChange";
import { useAppData, useToday } from "@/hooks/useAppState";
import { useParsedField } from "@/hooks/useParsedField";
import { t } from "@/i18n";
import type { Instant } from "@/types/model";
import { ModeScreen } from "./ModeScreen";
import { QuitDateField } from "./QuitDateField";
import { useProfileChange } from "./useProfileChange";

function RelapseDateField(): ReactNode {
  const history = useAppData((data) => data.history);
  const { value, onChange, error } = useParsedField<QuitDateInput, "relapseDate">(
    "relapseDate",
    (_, values) => parseRelapseDate(values, history, getNow()),
    ["quitDateTime"]
  );
  return (
    <Field label={t("profile.relapseDate")} hint={t("profile.relapseDateHint")} error={error}>
      <Row>
        <TemporalInput mode="date" label={t("profile.relapseDate")} value={value} onChange={onChange} />
      </Row>
    </Field>
  );
}

function QuitDateForm({
  quitAt,
  initialIntent,
}: {
  quitAt: Instant;
  initialIntent: QuitDateInput["intent"];
}): ReactNode {
  const today = useToday();
  const history = useAppData((data) => data.history);
  const [hasBegun] = useState(() => quitAt <= getNow());
  const getDefaults = (intent: QuitDateInput["intent"]): QuitDateInput => ({
    intent,
    relapseDate: today,
    quitDateTime: intent === "correction" ? toDateTimeInput(quitAt) : null,
  });
  const form = useForm<QuitDateInput>({
    mode: "all",
    defaultValues: getDefaults(hasBegun ? initialIntent : "correction"),
  });
  const { action, requestChange, dialog } = useProfileChange();
  const intent = useController({ control: form.control, name: "intent" }).field.value;

  return (
    <FormScreen
      title={t("fields.quitDate")}
      form={form}
      action={action}
      onSave={(values) => requestChange((now) => parseQuitDateChange(values, history, now))}
    >
      {hasBegun && (
        <RadioList
          label={t("profile.quitDateChange")}
          value={intent}
          onSelect={(nextIntent) => form.reset(getDefaults(nextIntent))}
          options={QUIT_DATE_INTENTS.map((value) => ({
            value,
            label: t(`profile.quitDateChanges.${value}.title`),
            detail: t(`profile.quitDateChanges.${value}.body`),
          }))}
        />
      )}
      {intent === "newAttempt" && <RelapseDateField />}
      <QuitDateField<QuitDateInput>
        key={intent}
        label={t(intent === "newAttempt" ? "profile.newQuitDate" : "fields.quitDate")}
        parse={(values) => parseNewQuitTime(values, history, getNow())}
      />
      {dialog}
    </FormScreen>
  );
}

export function QuitDateScreen({ intent }: { intent?: string }): ReactNode {
  const [quitAt] = useState(useAppData((data) => getQuitAt(data.history.periods)));
  if (!quitAt) return <ModeScreen initialMode="quit" followsRelapse={false} />;
  return <QuitDateForm quitAt={quitAt} initialIntent={intent === "newAttempt" ? intent : "correction"} />;
}
