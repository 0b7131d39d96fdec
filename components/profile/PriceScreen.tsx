import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button, Notice } from "@/components/ui";
import { FormScreen } from "@/components/ui/form";
import { parseEditedHabit, toHabitInput } from "@/domain/inputs";
import { findPrice } from "@/domain/prices";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { describePriceDates } from "./describeHabit";
import { HabitFields, type HabitValues } from "./HabitFields";
import { useProfileChange } from "./useProfileChange";

/** Corrects or removes the price that applies on `date`. */
export function PriceScreen({ date }: { date: string }): ReactNode {
  const currency = useCurrency();
  // The list as it was on opening, so that a removed price stays on screen until the screen closes.
  const [prices] = useState(useAppData((data) => data.history.prices));
  const price = findPrice(prices, date);
  const { effectiveDate } = price;
  const form = useForm<HabitValues>({ mode: "all", defaultValues: { currency, ...toHabitInput(price, currency) } });
  const { action, requestChange, dialog } = useProfileChange();

  const savePrice = (values: HabitValues): void =>
    requestChange(() => ({
      type: "habit",
      scope: "correction",
      habit: parseEditedHabit(values, currency, price),
      date: effectiveDate,
    }));

  return (
    <FormScreen title={t("profile.prices.correct")} form={form} action={action} onSave={savePrice}>
      <Notice
        icon="calendarDays"
        message={t("profile.prices.correctHint", { dates: describePriceDates(prices, price) })}
      />
      <HabitFields />
      {price !== prices[0] && (
        <Button
          variant="destructive"
          icon="trash"
          label={t("profile.prices.remove")}
          onPress={() => requestChange(() => ({ type: "removePrice", effectiveDate }))}
        />
      )}
      {dialog}
    </FormScreen>
  );
}
