import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { Button, ErrorMessage, Text } from "@/components/ui";
import { isReflectionComplete, parseReflectionDraft } from "@/domain/inputs";
import { tryParse } from "@/hooks/describeError";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";
import { ReflectionField } from "./ReflectionField";
import { useAutosave } from "./useAutosave";

const AUTOSAVE_INTERVAL_MS = 1500;

function DraftForm({ slipDate, progress }: ActivityProps): ReactNode {
  const save = useAction(saveShieldProgress);
  const saveDraft = useAction(saveShieldProgress, { repeat: "queue", tracksPending: false });
  const storedDraft = progress.reflectionDraft ?? "";
  const form = useForm({ mode: "onTouched", defaultValues: { reflection: storedDraft } });
  const text = useWatch({ control: form.control, name: "reflection" });
  const reflectionDraft = tryParse(() => parseReflectionDraft(text)).value ?? storedDraft;
  const { isDirty } = form.formState;
  // The draft from the previous visit can still be in the write queue when this form mounts.
  const adoptDraft = useEffectEvent((reflection: string) => {
    if (!isDirty && reflection !== text) form.reset({ reflection });
  });
  useEffect(() => adoptDraft(storedDraft), [storedDraft]);

  const isSubmitted = save.status === "pending" || save.status === "succeeded";
  useAutosave(reflectionDraft !== storedDraft && !isSubmitted, AUTOSAVE_INTERVAL_MS, () =>
    saveDraft.run(slipDate, { reflectionDraft })
  );
  return (
    <FormProvider {...form}>
      <ReflectionField />
      <Button
        variant="tonal"
        label={t("shield.reflection.save")}
        disabled={!isReflectionComplete(text)}
        onPress={() => save.run(slipDate, { reflection: text })}
      />
      <ErrorMessage message={save.error ?? saveDraft.error} />
    </FormProvider>
  );
}

export function ReflectionActivity({ slipDate, progress }: ActivityProps): ReactNode {
  const isDone = isReflectionComplete(progress.reflection);
  return (
    <ActivityCard
      icon="notebookPen"
      title={t("shield.reflection.title")}
      detail={t(progress.reflectionDraft ? "shield.reflection.draftSaved" : "shield.reflection.body")}
      isDone={isDone}
    >
      {isDone ? (
        <>
          <Text>{progress.reflection}</Text>
          <Button
            variant="secondary"
            label={t("shield.reflection.edit")}
            onPress={() => router.navigate(`/reflection/${slipDate}`)}
          />
        </>
      ) : (
        <DraftForm slipDate={slipDate} progress={progress} />
      )}
    </ActivityCard>
  );
}
