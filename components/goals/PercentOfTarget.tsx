import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalPlan";
import { useCurrency } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";

export function PercentOfTarget({ progress: { status, percent, target } }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  return (
    <Text variant="caption">
      {status !== "open" && `${t(`goals.status.${status}`)} · `}
      <Text variant="caption" testID="goal-percent">
        {t("common.percent", { percent })}
      </Text>{" "}
      {t("goals.ofTarget", { target: formatMoney(target, currency) })}
    </Text>
  );
}
