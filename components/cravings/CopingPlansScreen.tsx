import type { ReactNode } from "react";
import { useForm, useFormContext, useWatch } from "react-hook-form";
import { Card, Section, Text } from "@/components/ui";
import { FormScreen, TextField } from "@/components/ui/form";
import { parseNote } from "@/domain/inputs";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { saveCopingPlans, type CopingPlansInput } from "@/store/copingActions";
import { TRIGGERS, type Trigger } from "@/types/model";
import { PlanSuggestions } from "./PlanSuggestions";

/** The field for one trigger's plan, with suggestions while it is empty. */
function PlanCard({ trigger }: { trigger: Trigger }): ReactNode {
  const { control, setValue } = useFormContext<CopingPlansInput>();
  const isEmpty = useWatch({ control, name: trigger }) === "";
  return (
    <Card gap="sm">
      <TextField
        name={trigger}
        label={t(`plan.prompt.${trigger}`)}
        placeholder={t("plan.placeholder")}
        parse={parseNote}
        multiline
      />
      {isEmpty && (
        <PlanSuggestions trigger={trigger} onSelect={(text) => setValue(trigger, text, { shouldDirty: true })} />
      )}
    </Card>
  );
}

/** Edits the reason for quitting and the coping plans. The plan for `firstTrigger` is listed first. */
export function CopingPlansScreen({ firstTrigger }: { firstTrigger?: string }): ReactNode {
  const quitReason = useAppData((data) => data.profile.quitReason);
  const copingPlans = useAppData((data) => data.copingPlans);
  const save = useAction(saveCopingPlans, { repeat: "once" });
  const planTexts = TRIGGERS.map((trigger) => [
    trigger,
    copingPlans.find((plan) => plan.trigger === trigger)?.text ?? "",
  ]);
  const form = useForm<CopingPlansInput>({
    mode: "onChange",
    defaultValues: { quitReason: quitReason ?? "", ...Object.fromEntries(planTexts) },
  });
  const triggers = [...TRIGGERS].sort(
    (first, second) => Number(second === firstTrigger) - Number(first === firstTrigger)
  );
  return (
    <FormScreen title={t("plan.title")} form={form} action={save} onSave={save.run}>
      <Text color="onSurfaceVariant">{t("plan.intro")}</Text>
      <Card>
        <TextField name="quitReason" label={t("plan.reason")} parse={parseNote} multiline />
      </Card>
      <Section title={t("plan.plansTitle")}>
        {triggers.map((trigger) => (
          <PlanCard key={trigger} trigger={trigger} />
        ))}
      </Section>
    </FormScreen>
  );
}
