import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, Row, Text, Touchable } from "@/components/ui";
import { MIN_SAMPLE_COUNT } from "@/domain/cravingStats";
import { useCravingHistory } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";

/** The outcome of the latest cravings, as a link to the history. */
export function HistoryLink({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const counts = useCravingHistory().value?.recentOutcomes;
  // "0 of your last 3" would discourage during a craving. The history screen still shows it.
  const showsCounts = counts && counts.answeredCount >= MIN_SAMPLE_COUNT && counts.resistedCount > 0;

  const openHistory = (): void => {
    onNavigate?.();
    router.navigate("/cravings");
  };
  return (
    <Touchable testID="cravings-open" accessibilityHint={t("cravings.open")} onPress={openHistory}>
      <Row gap="xs" centered>
        <Text variant="label" color="primary" centered>
          {showsCounts ? t("cravings.recent", { ...counts }) : t("cravings.open")}
        </Text>
        <Icon name="chevronRight" size={16} color="primary" />
      </Row>
    </Touchable>
  );
}
