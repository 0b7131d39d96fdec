import { useState, type ReactNode } from "react";
import { FormProvider, useForm, useWatch, type Control } from "react-hook-form";
import { Button, Dialog } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { getNow } from "@/domain/calendar";
import { getInitialLogValues, getParam, type LogFormValues, type LogParams } from "@/domain/logLink";
import type { EditedLog } from "@/domain/logPreview";
import { parseLog } from "@/domain/logs";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { deleteLog, saveLog } from "@/store/logActions";
import type { CigaretteLog } from "@/types/model";
import { LogFields } from "./LogFields";
import { describeLog } from "./logLabels";
import { showRemovedLogToast } from "./showRemovedLogToast";
import { useLiveParseError } from "./useLiveParseError";

interface SaveButtonProps {
  control: Control<LogFormValues>;
  existing?: CigaretteLog;
  onSave(values: LogFormValues): void;
}

function SaveButton({ control, existing, onSave }: SaveButtonProps): ReactNode {
  const values = useWatch({ control }) as LogFormValues;
  const prices = useAppData((data) => data.history.prices);
  const error = useLiveParseError((now) => parseLog(values, prices, now, existing));
  return (
    <Button grow label={t("common.save")} testID="log-save" disabled={error !== null} onPress={() => onSave(values)} />
  );
}

export function LogSheet({ params, edited }: { params: LogParams; edited?: EditedLog }): ReactNode {
  const context = useAppContext();
  const existing = edited?.log;
  const cravingId = getParam(params, "craving");
  const [defaultValues] = useState(() => getInitialLogValues(params, getNow(), existing));
  const form = useForm<LogFormValues>({ mode: "onChange", defaultValues });
  const save = useAction(saveLog, { repeat: "once", tracksPending: false });
  const remove = useAction(deleteLog, { repeat: "once" });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const removeLog = async (logId: string): Promise<void> => {
    const result = await remove.run(logId);
    if (result) showRemovedLogToast(context, result.value);
  };
  const deleteDialog = existing && isConfirmingDelete && remove.status !== "succeeded" && (
    <Dialog
      isDestructive
      title={t("log.deleteTitle", { count: existing.quantity })}
      body={t("log.deleteBody", { entry: describeLog(existing) })}
      confirmLabel={t("common.delete")}
      action={remove}
      onConfirm={() => removeLog(existing.id)}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );

  return (
    <Sheet
      title={t(existing ? "log.editTitle" : "log.title")}
      subtitle={existing ? undefined : t("log.subtitle")}
      error={save.error}
      hasUnsavedText={form.formState.dirtyFields.note}
      isDone={save.status === "succeeded" || remove.status === "succeeded"}
      dialog={deleteDialog}
      onClosed={goBack}
      actions={
        <SaveButton
          control={form.control}
          existing={existing}
          onSave={(values) => save.run(values, existing?.id, cravingId)}
        />
      }
    >
      <FormProvider {...form}>
        <LogFields edited={edited} cravingId={cravingId} />
      </FormProvider>
      {existing && (
        <Button
          variant="destructive"
          icon="trash"
          label={t("log.delete", { count: existing.quantity })}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </Sheet>
  );
}
