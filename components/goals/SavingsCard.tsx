import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { useAppData } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { formatMoney, formatMoneyChange } from "@/i18n/format";

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: Spacing.xs },
  link: { borderTopWidth: 1, borderColor: colors.outline, paddingTop: Spacing.xs },
}));

export const SavingsCard = memo(function SavingsCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saved, pending, currency } = useAppData((data) => data.summary);
  const { unassigned, basis } = useAppData((data) => data.goalPlan);
  return (
    <Card gap="sm" style={styles.card}>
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
      <Touchable style={styles.link} testID="ledger-open" onPress={() => router.navigate("/savings")}>
        <Row spread>
          <Text variant="label">{t("goals.openLedger")}</Text>
          <Icon name="chevronRight" />
        </Row>
      </Touchable>
    </Card>
  );
});
