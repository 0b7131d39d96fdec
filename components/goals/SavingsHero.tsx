import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Badge, Column, HeroCard, Icon, Row, Text, Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { useAppData } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { describeCredit } from "./goalLabels";
import { SavedBreakdownBar } from "./SavedBreakdownBar";

const useStyles = createStylesHook((colors) => ({
  link: { borderTopWidth: 1, borderColor: colors.heroTrack, paddingTop: Spacing.xs, marginBottom: -Spacing.md },
}));

export const SavingsHero = memo(function SavingsHero(): ReactNode {
  const summary = useAppData((data) => data.summary);
  const { breakdown, basis } = useAppData((data) => data.goalFunding);
  const { saved, unconfirmedSaved, pending, nextCreditAt, currency } = summary;
  const notes = [
    breakdown.shortfall > 0 && t("goals.shortfall", { amount: formatMoney(breakdown.shortfall, currency) }),
    unconfirmedSaved > 0 && t("goals.unconfirmed", { amount: formatMoney(unconfirmedSaved, currency) }),
    basis === "ifQuitting" && t("goals.contemplating"),
  ].filter(Boolean);
  return (
    <HeroCard>
      <Column gap="none">
        <Row spread wrap>
          <Text variant="label" color="onHero">
            {t("goals.savedSoFar")}
          </Text>
          {pending !== 0 && <Badge icon="clock" tone="hero" label={describeCredit(pending, nextCreditAt, summary)} />}
        </Row>
        <Text variant="display" color="onHero" testID="goals-saved">
          {formatMoney(saved, currency)}
        </Text>
      </Column>
      <SavedBreakdownBar breakdown={breakdown} currency={currency} />
      {notes.length > 0 && (
        <Text variant="detail" color="onHeroVariant">
          {notes.join(" ")}
        </Text>
      )}
      <Touchable style={useStyles().link} testID="ledger-open" onPress={() => router.navigate("/savings")}>
        <Row spread>
          <Text variant="label" color="onHero">
            {t("goals.openLedger")}
          </Text>
          <Icon name="chevronRight" color="onHero" />
        </Row>
      </Touchable>
    </HeroCard>
  );
});
