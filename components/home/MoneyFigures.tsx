import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney, formatMoneyChange } from "@/i18n/format";

export function MoneyFigures(): ReactNode {
  const { t } = useTranslation();
  const { mode, saved, periodSaved, pending, spent, currency } = useAppData((data) => data.summary);
  if (mode === "contemplate") {
    return (
      <>
        <Text variant="label">{t("home.spent")}</Text>
        <Text variant="figure" testID="money-spent">
          {formatMoney(spent, currency)}
        </Text>
      </>
    );
  }
  return (
    <>
      <Text variant="label">{t("home.saved")}</Text>
      <Text variant="figure" testID="money-saved">
        {formatMoney(saved, currency)}
      </Text>
      {pending !== 0 && (
        <Text variant="caption" color={pending > 0 ? "primary" : "warning"}>
          {t("home.pending", { amount: formatMoneyChange(pending, currency) })}
        </Text>
      )}
      {mode && periodSaved !== saved && (
        <Text variant="caption">{t(`home.periodSaved.${mode}`, { amount: formatMoney(periodSaved, currency) })}</Text>
      )}
      <Text variant="caption">
        <Text variant="caption" testID="money-spent">
          {formatMoney(spent, currency)}
        </Text>{" "}
        {t("home.spentSuffix")}
      </Text>
    </>
  );
}
