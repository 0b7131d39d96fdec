import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Text } from "@/components/ui";
import { FormScreen, TextField } from "@/components/ui/form";
import { convertTotals, parseConversion, type ConversionInput } from "@/domain/currencyConversion";
import { tryParse } from "@/hooks/describeError";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { convertCurrency } from "@/store/profileActions";
import { ChangeDialog } from "./ChangeDialog";
import { CurrencyField } from "./CurrencyField";

export function CurrencyScreen(): ReactNode {
  const { history, goals, summary } = useAppData((data) => data);
  const convert = useAction(convertCurrency, { repeat: "once" });
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm<ConversionInput>({ mode: "all", defaultValues: { currency: summary.currency, rate: "" } });
  const [currency, rateText] = useWatch({ control: form.control, name: ["currency", "rate"] });
  const rate = tryParse(() => parseConversion({ currency, rate: rateText }, history, goals)).value;
  const before = convertTotals(history, summary, summary.currency, 1);
  const after = rate === null ? null : convertTotals(history, summary, currency, rate);
  const isChanged = currency !== summary.currency;

  return (
    <FormScreen
      title={t("fields.currency")}
      form={form}
      action={convert}
      canSave={isChanged}
      onSave={() => setIsConfirming(true)}
    >
      <CurrencyField dependentName="rate" />
      {!isChanged && <Text variant="caption">{t("profile.currencyHint")}</Text>}
      {isChanged && (
        <>
          <Text color="onSurfaceVariant">{t("profile.conversionHint")}</Text>
          <TextField<ConversionInput>
            name="rate"
            label={t("profile.conversionRate", { from: summary.currency, to: currency })}
            hint={
              after === null
                ? null
                : t("profile.conversionEcho", {
                    before: formatMoney(before.packPrice, before.currency),
                    after: formatMoney(after.packPrice, currency),
                  })
            }
            inputMode="decimal"
            parse={(_, values) => parseConversion(values, history, goals)}
          />
        </>
      )}
      {isConfirming && after && (
        <ChangeDialog
          before={summary}
          after={{ ...summary, ...after }}
          action={convert}
          onConfirm={() => convert.run(form.getValues())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
