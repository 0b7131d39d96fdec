import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { Field, PickerButton } from "@/components/ui/form";
import { t } from "@/i18n";
import { formatCurrencyName } from "@/i18n/format";
import { CurrencyPicker } from "./CurrencyPicker";

/** `dependentName` is the field whose validity depends on the currency. */
export function CurrencyField({ dependentName }: { dependentName: string }): ReactNode {
  const { field } = useController<Record<string, string>>({ name: "currency", rules: { deps: dependentName } });
  const [isPicking, setIsPicking] = useState(false);
  const selectCurrency = (currency: string): void => {
    field.onChange(currency);
    setIsPicking(false);
  };
  return (
    <Field label={t("fields.currency")}>
      <PickerButton
        label={t("fields.currency")}
        valueText={formatCurrencyName(field.value)}
        icon="chevronRight"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CurrencyPicker selected={field.value} onSelect={selectCurrency} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}
