import { useState, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Button, Notice } from "@/components/ui";
import { TextField } from "@/components/ui/form";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Limits } from "@/constants/limits";
import { isAtGoalLimit } from "@/domain/goalEdits";
import { findGoalProgress } from "@/domain/goalFunding";
import { parseGoalName, parseGoalTarget, toMoneyInput } from "@/domain/inputs";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { saveGoal, type GoalInput } from "@/store/goalActions";
import { hideToast } from "@/store/overlayActions";
import { EstimatePreview } from "./EstimatePreview";
import { GoalIconPicker } from "./GoalIconPicker";

/** `id` selects a goal to edit. `name` and `target` prefill a new one. */
export type GoalFormParams = { id?: string; name?: string; target?: string };

export function GoalFormSheet({ params: { id, name = "", target = "" } }: { params: GoalFormParams }): ReactNode {
  const context = useAppContext();
  // The data from before the save, so that the preview does not count the new goal twice while the sheet closes.
  const [{ goals, goalFunding, profile }] = useState(useAppData((data) => data));
  const existing = findGoalProgress(goalFunding, id)?.goal;
  const save = useAction(saveGoal, { repeat: "once" });
  const form = useForm<GoalInput>({
    mode: "onChange",
    defaultValues: existing
      ? { name: existing.name, target: toMoneyInput(existing.target, profile.currency), icon: existing.icon }
      : { name: String(name), target: String(target), icon: null },
  });
  const { isValid, isDirty } = form.formState;
  const isAtLimit = !existing && isAtGoalLimit(goals);

  const submitForm = async (): Promise<void> => {
    // The Undo of an earlier change would overwrite this edit.
    if (await save.run(form.getValues(), existing?.id)) hideToast(context);
  };
  return (
    <Sheet
      title={t(existing ? "goals.form.editTitle" : "goals.form.addTitle")}
      subtitle={t("goals.form.subtitle")}
      error={isAtLimit ? t("errors.goalLimit", { max: Limits.maxGoalCount }) : save.error}
      hasUnsavedText={isDirty}
      isDone={save.status === "succeeded"}
      onClosed={goBack}
      actions={<Button grow label={t("common.save")} disabled={!isValid || isAtLimit} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <TextField<GoalInput> name="name" label={t("goals.form.name")} parse={parseGoalName} />
        {existing?.purchasedAt ? (
          <Notice tone="neutral" message={t("goals.form.targetFixed")} />
        ) : (
          <>
            <TextField<GoalInput>
              name="target"
              label={t("goals.form.target", { currency: profile.currency })}
              inputMode="decimal"
              parse={(text) => parseGoalTarget(text, profile.currency)}
            />
            {!isAtLimit && <EstimatePreview goals={goals} goalId={existing?.id} />}
          </>
        )}
        <GoalIconPicker />
      </FormProvider>
    </Sheet>
  );
}
