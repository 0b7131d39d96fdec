import { useEffect, useEffectEvent, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { TextField } from "@/components/ui/form";
import { isReflectionComplete, parseReflection } from "@/domain/inputs";
import { useAction } from "@/hooks/useAction";
import { useIsForeground } from "@/hooks/useIsForeground";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";

export function ReflectionActivity({ slipDate, progress: { reflection } }: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(saveShieldProgress);
  const form = useForm({ mode: "onTouched", defaultValues: { reflection } });
  const isForeground = useIsForeground();

  const saveDraft = useEffectEvent(() => {
    if (form.getValues("reflection").trim() !== reflection) void save.run(slipDate, form.getValues());
  });
  // The draft is stored when the user leaves the screen or the app.
  useEffect(() => (isForeground ? () => saveDraft() : undefined), [isForeground]);

  return (
    <ActivityCard title={t("shield.reflection.title")} isDone={isReflectionComplete(reflection)} error={save.error}>
      <FormProvider {...form}>
        <TextField
          name="reflection"
          label={t("shield.reflection.label")}
          hint={t("shield.reflection.hint")}
          parse={parseReflection}
          multiline
        />
      </FormProvider>
      <Button
        variant="tonal"
        icon="notebookPen"
        label={t("shield.reflection.save")}
        disabled={!form.formState.isValid}
        onPress={() => save.run(slipDate, form.getValues())}
      />
    </ActivityCard>
  );
}
