import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { goBack } from "@/hooks/navigation";
import type { ActionState } from "@/hooks/useAction";
import { useIsScreenFocused, useRetainScreen } from "@/hooks/useOverlay";
import { t } from "@/i18n";
import { Button } from "../Button";
import { DiscardDialog } from "../Dialog";
import { ErrorMessage } from "../ErrorMessage";
import { Column } from "../Flex";
import { Screen } from "../Screen";

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The screen closes when this action succeeds. */
  action: ActionState;
  canSave?: boolean;
  onSave(values: Values): void;
  children: ReactNode;
}

/** A full-screen form with Save in its footer. Leaving with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  action,
  canSave = true,
  onSave,
  children,
}: FormScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isValid } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = action.status === "succeeded";
  const hasUnsavedChanges = isDirty && !isSaved;
  const isFocused = useIsScreenFocused();

  useRetainScreen(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    // Going back while covered would close the screen in front instead.
    if (isSaved && isFocused) goBack();
  }, [isSaved, isFocused]);

  const footer = (
    <>
      <ErrorMessage message={action.error} />
      <Button
        label={t("common.save")}
        disabled={!isValid || !canSave}
        onPress={form.handleSubmit((values) => onSave(values))}
      />
    </>
  );
  return (
    <Screen title={title} onBack={goBack} footer={footer}>
      <FormProvider {...form}>
        <Column gap="lg">{children}</Column>
      </FormProvider>
      {blockedAction && (
        <DiscardDialog onConfirm={() => navigation.dispatch(blockedAction)} onCancel={() => setBlockedAction(null)} />
      )}
    </Screen>
  );
}
