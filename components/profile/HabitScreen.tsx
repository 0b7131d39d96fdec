import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/ui";
import { parseHabit, toMoneyInput } from "@/domain/inputs";
import type { HabitChangeScope, ProfileChange } from "@/domain/profileChange";
import { useAppData, useCurrency, useToday } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { HabitFields, type HabitValues } from "./HabitFields";
import { ProfileChangeScreen } from "./ProfileChangeScreen";

const SCOPES: HabitChangeScope[] = ["fromToday", "correction"];

export function HabitScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const currency = useCurrency();
  const revision = useAppData((data) => data.summary.today.revision);
  const [scope, setScope] = useState<HabitChangeScope>("fromToday");
  const priceText = toMoneyInput(revision.packPrice, currency);
  const form = useForm<HabitValues>({
    mode: "all",
    defaultValues: {
      currency,
      baselinePerDay: String(revision.baselinePerDay),
      perPack: String(revision.perPack),
      packPrice: priceText,
    },
  });

  const buildChange = (values: HabitValues): ProfileChange => {
    const habit = parseHabit(values, currency);
    // A converted price has more decimals than the field shows. Unless it was edited, it keeps them.
    const packPrice = habit.packPrice === Number(priceText) ? revision.packPrice : habit.packPrice;
    return { type: "habit", scope, habit: { ...habit, packPrice } };
  };

  return (
    <ProfileChangeScreen title={t("settings.habit")} form={form} buildChange={buildChange}>
      <HabitFields />
      {revision.effectiveDate < today && (
        <RadioList
          label={t("profile.scope")}
          value={scope}
          onSelect={setScope}
          options={SCOPES.map((value) => ({
            value,
            label: t(`profile.scopes.${value}.title`),
            detail: t(`profile.scopes.${value}.body`, { date: formatDate(revision.effectiveDate) }),
          }))}
        />
      )}
    </ProfileChangeScreen>
  );
}
