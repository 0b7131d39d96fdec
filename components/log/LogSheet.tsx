import { useState, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Dialog } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { formatDate, formatTime } from "@/i18n/format";
import { deleteLog, saveLog, type LogInput } from "@/store/logActions";
import type { CigaretteLog } from "@/types/model";
import { LogFields } from "./LogFields";

export function LogSheet({ defaultValues, existing }: { defaultValues: LogInput; existing?: CigaretteLog }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<LogInput>({ mode: "onChange", defaultValues });
  const save = useAction(saveLog, { repeat: "once", tracksPending: false });
  const remove = useAction(deleteLog, { repeat: "once" });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { isValid, dirtyFields } = form.formState;

  const deleteDialog = existing && isConfirmingDelete && remove.status !== "succeeded" && (
    <Dialog
      isDestructive
      title={t("log.deleteTitle")}
      body={t("log.deleteBody", { date: formatDate(existing.localDate), time: formatTime(existing.at) })}
      confirmLabel={t("common.delete")}
      action={remove}
      onConfirm={() => remove.run(existing.id)}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );

  return (
    <Sheet
      title={t(existing ? "log.editTitle" : "log.title")}
      subtitle={t("log.subtitle")}
      error={save.error}
      hasUnsavedText={dirtyFields.note}
      isDone={save.status === "succeeded" || remove.status === "succeeded"}
      dialog={deleteDialog}
      onClosed={goBack}
      actions={
        <Button
          grow
          label={t("common.save")}
          testID="log-save"
          disabled={!isValid}
          onPress={() => save.run(form.getValues(), existing?.id)}
        />
      }
    >
      <FormProvider {...form}>
        <LogFields existing={existing} />
      </FormProvider>
      {existing && (
        <Button
          variant="destructive"
          icon="trash"
          label={t("log.delete")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </Sheet>
  );
}
