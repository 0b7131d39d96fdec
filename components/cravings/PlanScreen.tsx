import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Section, Text } from "@/components/ui";
import { FormScreen, TextField } from "@/components/ui/form";
import { parseNote } from "@/domain/inputs";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { savePersonalPlan, type PersonalPlanInput } from "@/store/copingActions";
import { TRIGGERS } from "@/types/model";

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, copingPlans } = useAppData((data) => data);
  const save = useAction(savePersonalPlan, { repeat: "once" });
  const planTexts = TRIGGERS.map((trigger) => [
    trigger,
    copingPlans.find((plan) => plan.trigger === trigger)?.text ?? "",
  ]);
  const form = useForm<PersonalPlanInput>({
    mode: "onChange",
    defaultValues: { quitReason: profile.quitReason ?? "", ...Object.fromEntries(planTexts) },
  });
  return (
    <FormScreen title={t("plan.title")} form={form} action={save} onSave={save.run}>
      <Text color="onSurfaceVariant">{t("plan.intro")}</Text>
      <Card>
        <TextField name="quitReason" label={t("plan.reason")} parse={parseNote} multiline />
      </Card>
      <Section title={t("plan.plansTitle")}>
        <Card>
          {TRIGGERS.map((trigger) => (
            <TextField key={trigger} name={trigger} label={t(`plan.prompt.${trigger}`)} parse={parseNote} multiline />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}
