import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TextField } from "@/components/ui/form";
import { parseBaseline, parsePackPrice, parsePerPack, type HabitInput } from "@/domain/inputs";
import { toMinorUnits } from "@/domain/money";
import { tryParse } from "@/hooks/describeError";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";

export type HabitValues = HabitInput & { currency: string };

export function HabitFields(): ReactNode {
  const [priceText, currency] = useWatch<HabitValues, ["packPrice", "currency"]>({ name: ["packPrice", "currency"] });
  const price = tryParse(() => parsePackPrice(priceText, currency)).value;
  return (
    <>
      <TextField<HabitValues>
        name="baselinePerDay"
        label={t("fields.baseline")}
        hint={t("fields.baselineHint")}
        inputMode="decimal"
        parse={parseBaseline}
      />
      <TextField<HabitValues> name="perPack" label={t("fields.perPack")} inputMode="numeric" parse={parsePerPack} />
      <TextField<HabitValues>
        name="packPrice"
        label={t("fields.packPrice")}
        hint={
          price === null
            ? null
            : t("fields.packPriceEcho", { amount: formatMoney(toMinorUnits(price, currency), currency) })
        }
        inputMode="decimal"
        parse={(text, values) => parsePackPrice(text, values.currency)}
      />
    </>
  );
}
