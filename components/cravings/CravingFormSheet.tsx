import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { TriggerChips } from "@/components/log/TriggerChips";
import { IntensityScale } from "@/components/sos/IntensityScale";
import { Button, ChipGroup, Notice } from "@/components/ui";
import { DateTimeInputs, Field } from "@/components/ui/form";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { toInstant } from "@/domain/calendar";
import type { CravingInput } from "@/domain/cravingEvent";
import { parseLogTime, toDateTimeInput } from "@/domain/inputs";
import { tryParse } from "@/hooks/describeError";
import { goBack } from "@/hooks/navigation";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useClock, useToday } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { formatTime } from "@/i18n/format";
import { deleteCraving, editCraving, restoreCraving } from "@/store/cravingActions";
import { loadCraving, type CravingWithLog } from "@/store/cravingQueries";
import { describeCravingTime } from "./cravingLabels";
import { buildLogHref } from "./logHref";

function CravingForm({ event, log }: CravingWithLog): ReactNode {
  const context = useAppContext();
  const save = useAction(editCraving, { repeat: "once" });
  const remove = useAction(deleteCraving, { repeat: "once" });
  const [logHref, setLogHref] = useState<Href | null>(null);
  const [input, setInput] = useState((): CravingInput => {
    const { smoked, trigger, intensityBefore, intensityAfter } = event;
    return { dateTime: null, smoked, trigger, intensityBefore, intensityAfter };
  });
  const timeError = useClock((nowMs) => tryParse(() => parseLogTime(input.dateTime, toInstant(nowMs))).error ?? null);
  const updateInput = (values: Partial<CravingInput>): void => setInput({ ...input, ...values });

  const saveCraving = async (opensLog: boolean): Promise<void> => {
    const saved = await save.run(event.id, input);
    if (saved && opensLog) setLogHref(buildLogHref(saved.value, { logId: log?.id ?? null, isLate: true }));
  };
  const removeCraving = async (): Promise<void> => {
    if (await remove.run(event.id)) showUndoToast(context, t("cravings.deleted"), () => restoreCraving(context, event));
  };

  return (
    <Sheet
      title={describeCravingTime(event, useToday())}
      error={save.error ?? remove.error}
      isDone={save.status === "succeeded" || remove.status === "succeeded"}
      onClosed={() => (logHref ? router.replace(logHref) : goBack())}
      actions={
        <Button
          grow
          label={t("common.save")}
          testID="craving-save"
          disabled={timeError !== null}
          onPress={() => saveCraving(input.smoked === true && !event.smoked && !log)}
        />
      }
    >
      <Field label={t("followUp.title")}>
        <ChipGroup
          equalWidth
          label={t("followUp.title")}
          options={[
            { value: true, label: t("followUp.yes") },
            { value: false, label: t("followUp.no") },
          ]}
          value={input.smoked}
          onSelect={(smoked) => updateInput({ smoked })}
        />
        {input.smoked && (event.smoked || log) && (
          <Button
            variant="tonal"
            icon="cigarette"
            label={t(log ? "cravings.form.openLog" : "cravings.form.addLog")}
            disabled={timeError !== null}
            onPress={() => saveCraving(true)}
          />
        )}
        {input.smoked === false && event.smoked && log && (
          <Notice message={t("cravings.form.logStays", { time: formatTime(log.at) })} />
        )}
      </Field>
      <Field label={t("cravings.form.when")} error={timeError}>
        <DateTimeInputs
          label={t("cravings.form.when")}
          value={input.dateTime ?? toDateTimeInput(event.at)}
          onChange={(dateTime) => updateInput({ dateTime })}
        />
      </Field>
      <TriggerChips label={t("sos.trigger")} value={input.trigger} onChange={(trigger) => updateInput({ trigger })} />
      {(["intensityBefore", "intensityAfter"] as const).map((name) => (
        <IntensityScale
          key={name}
          label={t(`cravings.form.${name}`)}
          value={input[name]}
          onChange={(intensity) => updateInput({ [name]: intensity })}
        />
      ))}
      <Button variant="destructive" icon="trash" label={t("cravings.form.delete")} onPress={removeCraving} />
    </Sheet>
  );
}

/** Answers, edits or deletes the craving with `cravingId`. */
export function CravingFormSheet({ cravingId }: { cravingId: string }): ReactNode {
  const { status, value } = useQuery(loadCraving, { argument: cravingId });
  if (status === "loading") return null;
  if (value) return <CravingForm key={value.event.id} {...value} />;
  const error = t(status === "failed" ? "errors.readFailed" : "errors.recordMissing");
  return <Sheet title={t("cravings.form.title")} error={error} onClosed={goBack} />;
}
