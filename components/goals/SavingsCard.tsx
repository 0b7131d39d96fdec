import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, CardLink, Column, Row, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney, formatMoneyChange } from "@/i18n/format";

export const SavingsCard = memo(function SavingsCard(): ReactNode {
  const { t } = useTranslation();
  const { saved, pending, currency } = useAppData((data) => data.summary);
  const { unassigned, basis } = useAppData((data) => data.goalPlan);
  return (
    <Card gap="sm">
      <Row spread wrap>
        <Column gap="none">
          <Text variant="label">{t("goals.savedSoFar")}</Text>
          <Text variant="figure" testID="goals-saved">
            {formatMoney(saved, currency)}
          </Text>
        </Column>
        {pending !== 0 && (
          <Badge
            icon="moon"
            tone={pending > 0 ? "primary" : "warning"}
            label={t("home.pending", { amount: formatMoneyChange(pending, currency) })}
          />
        )}
      </Row>
      {unassigned > 0 && (
        <Text variant="caption">{t("goals.unassigned", { amount: formatMoney(unassigned, currency) })}</Text>
      )}
      {basis === "ifQuitting" && <Text variant="caption">{t("goals.contemplating")}</Text>}
      <CardLink label={t("goals.openLedger")} testID="ledger-open" onPress={() => router.navigate("/savings")} />
    </Card>
  );
});
