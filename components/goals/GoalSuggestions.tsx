import { router } from "expo-router";
import type { ReactNode } from "react";
import { Column, EmptyState, Icon, ListRow } from "@/components/ui";
import { getGoalIcon } from "@/domain/goalIcons";
import { listGoalSuggestions } from "@/domain/goalSuggestions";
import { toMinorUnits } from "@/domain/money";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatWholeMoney } from "@/i18n/format";

export function GoalSuggestions(): ReactNode {
  const currency = useCurrency();
  const suggestions = listGoalSuggestions(useAppData((data) => data.summary.today.price));
  return (
    <EmptyState icon="piggyBank" title={t("goals.invitation.title")} body={t("goals.invitation.body")}>
      <Column gap="none">
        {suggestions.map(({ kind, target, dayCount }) => {
          const name = t(`goals.suggestions.names.${kind}`);
          const amount = formatWholeMoney(toMinorUnits(target, currency), currency);
          return (
            <ListRow
              key={kind}
              icon={getGoalIcon({ name })}
              title={name}
              detail={t("goals.suggestions.detail", { amount, count: dayCount })}
              trailing={<Icon name="plus" color="primary" />}
              onPress={() => router.navigate({ pathname: "/goal-form", params: { name, target: String(target) } })}
            />
          );
        })}
      </Column>
    </EmptyState>
  );
}
