import type { ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { AppColumn } from "@/components/app/AppColumn";
import { Icon, ListRow, ScreenFrame, ScreenList } from "@/components/ui";
import { TextField } from "@/components/ui/form";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { CURRENCY_NAMES } from "@/content";
import { searchCurrencies } from "@/domain/currencySearch";
import { t } from "@/i18n";

interface CurrencyPickerProps {
  selected: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencyPicker({ selected, onSelect, onClose }: CurrencyPickerProps): ReactNode {
  const form = useForm({ defaultValues: { query: "" } });
  const currencies = searchCurrencies(useWatch({ control: form.control, name: "query" }), selected);
  const searchField = (
    <FormProvider {...form}>
      <TextField
        name="query"
        label={t("fields.currencySearch")}
        hint={currencies.length === 0 ? t("fields.currencyEmpty") : null}
        inputMode="search"
        autoCorrect={false}
      />
    </FormProvider>
  );
  return (
    <ModalLayer label={t("fields.currency")} onRequestClose={onClose}>
      <AppColumn>
        <ScreenFrame title={t("fields.currency")} onBack={onClose} placement="modal">
          <ScreenList
            data={currencies}
            keyExtractor={String}
            initialNumToRender={14}
            ListHeaderComponent={searchField}
            renderItem={({ item }) => (
              <ListRow
                title={CURRENCY_NAMES[item]}
                detail={item}
                trailing={item === selected && <Icon name="circleCheck" color="primary" />}
                onPress={() => onSelect(item)}
              />
            )}
          />
        </ScreenFrame>
      </AppColumn>
    </ModalLayer>
  );
}
