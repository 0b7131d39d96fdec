import { useState, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { CurrencyField } from "@/components/profile/CurrencyField";
import { HabitFields } from "@/components/profile/HabitFields";
import { ApproachFields } from "@/components/profile/ApproachFields";
import { Button, Card, ErrorMessage, Screen, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useBackAction } from "@/hooks/useBackAction";
import { t } from "@/i18n";
import { getDefaultCurrency } from "@/i18n/deviceLocale";
import { completeOnboarding, type OnboardingInput } from "@/store/onboardingActions";
import type { Mode } from "@/types/model";
import { WelcomeStep } from "./WelcomeStep";
import { YearlyCost } from "./YearlyCost";

export function OnboardingScreen(): ReactNode {
  const save = useAction(completeOnboarding, { repeat: "once" });
  const [mode, setMode] = useState<Mode | null>(null);
  const form = useForm<OnboardingInput>({
    mode: "all",
    defaultValues: {
      mode: "quit",
      baselinePerDay: "",
      perPack: "20",
      packPrice: "",
      currency: getDefaultCurrency(),
      quitDateTime: null,
      dailyTarget: "",
    },
  });
  const { isValid } = form.formState;
  useBackAction(mode ? () => setMode(null) : null);

  const selectMode = (nextMode: Mode): void => {
    form.setValue("mode", nextMode);
    setMode(nextMode);
  };
  if (!mode) return <WelcomeStep onSelect={selectMode} />;

  const footer = (
    <>
      <ErrorMessage message={save.error} />
      <Button label={t("common.save")} disabled={!isValid} onPress={form.handleSubmit((values) => save.run(values))} />
    </>
  );
  return (
    <Screen title={t(`modes.${mode}.title`)} onBack={() => setMode(null)} footer={footer}>
      <Text color="onSurfaceVariant">{t("onboarding.intro")}</Text>
      <Card gap="lg">
        <FormProvider {...form}>
          <HabitFields />
          <YearlyCost />
          <CurrencyField dependentName="packPrice" />
          <ApproachFields />
        </FormProvider>
      </Card>
      {mode !== "contemplate" && <Text variant="caption">{t("help.topics.interactions.body")}</Text>}
    </Screen>
  );
}
