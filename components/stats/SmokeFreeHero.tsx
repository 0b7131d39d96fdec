import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HeroCard, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { countUnconfirmedSmokeFreeDays } from "@/domain/stats";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney, formatNumber } from "@/i18n/format";

const styles = StyleSheet.create({ total: { alignItems: "baseline", columnGap: Spacing.sm } });

export function SmokeFreeHero(): ReactNode {
  const summary = useAppData((data) => data.summary);
  const { smokeFreeDays, saved, unconfirmedSaved, currency } = summary;
  const unconfirmedDayCount = countUnconfirmedSmokeFreeDays(summary);
  const amount = formatMoney(unconfirmedSaved, currency);
  return (
    <HeroCard gap="none">
      <Row gap="none" wrap style={styles.total}>
        <Text variant="hero" color="onHero" testID="smoke-free-total">
          {formatNumber(smokeFreeDays)}
        </Text>
        <Text variant="lead" color="onHero">
          {t("stats.smokeFreeUnit", { count: smokeFreeDays })}
        </Text>
      </Row>
      <Text variant="strong" color="onHeroVariant">
        {t("stats.totalSaved", { amount: formatMoney(saved, currency) })}
      </Text>
      {(unconfirmedDayCount > 0 || unconfirmedSaved > 0) && (
        <Text variant="detail" color="onHeroVariant">
          {unconfirmedDayCount > 0
            ? t("stats.includesUnconfirmedDays", { count: unconfirmedDayCount, amount })
            : t("stats.includesUnconfirmed", { amount })}
        </Text>
      )}
    </HeroCard>
  );
}
