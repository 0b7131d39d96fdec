import { useState, type ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { TextField } from "@/components/ui/form";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Limits } from "@/constants/limits";
import { getNow } from "@/domain/calendar";
import { planGoals, upsertGoal } from "@/domain/goalPlan";
import { parseGoalName, parseGoalTarget, toMoneyInput } from "@/domain/inputs";
import { tryParse } from "@/hooks/describeError";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";
import { saveGoal, type GoalInput } from "@/store/goalActions";
import type { SavingsGoal } from "@/types/model";
import { describeEstimate } from "./goalLabels";

/** `id` selects a goal to edit. `name` and `target` prefill a new one. */
export type GoalFormParams = { id?: string; name?: string; target?: string };

/** Shows the parsed amount and the estimate that saving the form would give. */
function EstimatePreview({ goals, goalId = "" }: { goals: SavingsGoal[]; goalId?: string }): ReactNode {
  const { t } = useTranslation();
  const { history, summary } = useAppData((data) => data);
  const targetText = useWatch<GoalInput, "target">({ name: "target" });
  const target = tryParse(() => parseGoalTarget(targetText, summary.currency)).value;
  const plan =
    target === null
      ? null
      : planGoals(history, summary, upsertGoal(goals, summary, { id: goalId, name: "", target, createdAt: getNow() }));
  const progress = plan?.goals.find(({ goal }) => goal.id === goalId);
  if (!plan || !progress) return <Notice icon="calendarDays" tone="neutral" message={t("goals.form.awaitingTarget")} />;

  const estimate = progress.status === "open" ? describeEstimate(plan, progress) : t("goals.form.alreadyFunded");
  return (
    <Notice
      icon="calendarDays"
      tone="primary"
      message={`${formatMoney(progress.target, summary.currency)} · ${estimate}`}
    />
  );
}

export function GoalFormSheet({ params: { id, name = "", target = "" } }: { params: GoalFormParams }): ReactNode {
  const { t } = useTranslation();
  // The goals from before the save, so that the preview does not count the new goal twice while the sheet closes.
  const [{ goals, profile }] = useState(useAppData((data) => data));
  const existing = goals.find((goal) => goal.id === id);
  const save = useAction(saveGoal, { repeat: "once" });
  const form = useForm<GoalInput>({
    mode: "onChange",
    defaultValues: existing
      ? { name: existing.name, target: toMoneyInput(existing.target, profile.currency) }
      : { name: String(name), target: String(target) },
  });
  const { isValid, isDirty } = form.formState;
  const isAtLimit = !existing && goals.length >= Limits.maxGoalCount;

  return (
    <Sheet
      title={t(existing ? "goals.form.editTitle" : "goals.form.addTitle")}
      subtitle={t("goals.form.subtitle")}
      error={isAtLimit ? t("errors.goalLimit", { max: Limits.maxGoalCount }) : save.error}
      hasUnsavedText={isDirty}
      isDone={save.status === "succeeded"}
      onClosed={goBack}
      actions={
        <Button
          grow
          label={t("common.save")}
          disabled={!isValid || isAtLimit}
          onPress={() => save.run(form.getValues(), existing?.id)}
        />
      }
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
            <EstimatePreview goals={goals} goalId={existing?.id} />
          </>
        )}
      </FormProvider>
    </Sheet>
  );
}
