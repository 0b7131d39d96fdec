import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, EmptyState, Icon, ListRow } from "@/components/ui";
import { toMoneyInput } from "@/domain/inputs";
import { getBaselineCost, toMinorUnits } from "@/domain/money";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";

const SPANS = [
  { span: "week", dayCount: 7, icon: "gift" },
  { span: "month", dayCount: 30, icon: "sun" },
  { span: "year", dayCount: 365, icon: "mountain" },
] as const;

export function GoalSuggestions(): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const dailyCost = useAppData((data) => getBaselineCost(data.summary.today.revision));
  return (
    <EmptyState icon="piggyBank" title={t("goals.invitation.title")} body={t("goals.invitation.body")}>
      <Column gap="none">
        {SPANS.map(({ span, dayCount, icon }) => {
          const name = t(`goals.suggestions.${span}.name`);
          const amount = toMinorUnits(dailyCost * dayCount, currency);
          return (
            amount > 0 && (
              <ListRow
                key={span}
                icon={icon}
                title={name}
                detail={t(`goals.suggestions.${span}.span`, { amount: formatMoney(amount, currency) })}
                trailing={<Icon name="plus" color="primary" />}
                onPress={() =>
                  router.navigate({
                    pathname: "/goal-form",
                    params: { name, target: toMoneyInput(dailyCost * dayCount, currency) },
                  })
                }
              />
            )
          );
        })}
      </Column>
    </EmptyState>
  );
}
