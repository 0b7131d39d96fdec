import type { ReactNode } from "react";
import { describeRetainedTotals } from "@/components/profile/changeLabels";
import { Column, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";

export function SlipMessage(): ReactNode {
  // In reduce mode, a negative balance leaves Saved only at midnight.
  const totals = useAppData(({ summary }) =>
    describeRetainedTotals({ ...summary, saved: summary.saved + Math.min(0, summary.pending) })
  );
  return (
    <Column gap="none" testID="slip-message">
      <Text variant="lead" color="onHero" headingLevel={2}>
        {t("home.slip.title")}
      </Text>
      <Text variant="detail" color="onHeroVariant">
        {totals ? `${totals}.` : t("home.slip.noTotals")}
      </Text>
    </Column>
  );
}
