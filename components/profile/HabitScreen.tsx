import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Card, ListRow, RadioList, Section } from "@/components/ui";
import { FormScreen } from "@/components/ui/form";
import { parseEditedHabit, toHabitInput } from "@/domain/inputs";
import type { HabitChangeScope } from "@/domain/profileChange";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { describeHabit, describePriceDates } from "./describeHabit";
import { HabitFields, type HabitValues } from "./HabitFields";
import { useProfileChange } from "./useProfileChange";

const SCOPES: HabitChangeScope[] = ["fromToday", "correction"];

export function HabitScreen(): ReactNode {
  const currency = useCurrency();
  const prices = useAppData((data) => data.history.prices);
  const price = useAppData((data) => data.summary.today.price);
  const hasEarlierDays = useAppData((data) => data.summary.days.length > 1);
  const [scope, setScope] = useState<HabitChangeScope>("fromToday");
  const form = useForm<HabitValues>({ mode: "all", values: { currency, ...toHabitInput(price, currency) } });
  const { action, requestChange, dialog } = useProfileChange();

  const saveHabit = (values: HabitValues): void =>
    requestChange(() => ({
      type: "habit",
      scope,
      habit: parseEditedHabit(values, currency, price),
      date: price.effectiveDate,
    }));

  return (
    <FormScreen title={t("profile.habitTitle")} form={form} action={action} onSave={saveHabit}>
      <HabitFields />
      {hasEarlierDays && (
        <RadioList
          label={t("profile.scope")}
          value={scope}
          onSelect={setScope}
          options={SCOPES.map((value) => ({
            value,
            label: t(`profile.scopes.${value}.title`),
            detail: t(`profile.scopes.${value}.body`),
          }))}
        />
      )}
      <Section title={t("profile.prices.title")}>
        <Card list>
          {[...prices].reverse().map((revision) => (
            <ListRow
              key={revision.effectiveDate}
              testID="price-row"
              icon="tag"
              title={describePriceDates(prices, revision)}
              detail={describeHabit(revision, currency)}
              onPress={() => router.navigate(`/profile/price/${revision.effectiveDate}`)}
            />
          ))}
        </Card>
      </Section>
      {dialog}
    </FormScreen>
  );
}
