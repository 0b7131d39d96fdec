import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { MIN_SAMPLE_COUNT } from "@/domain/cravingStats";
import { useCravingHistory } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";

const styles = StyleSheet.create({ link: { flexDirection: "row", alignItems: "center", gap: Spacing.xs } });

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
    <Touchable testID="cravings-open" accessibilityHint={t("cravings.open")} style={styles.link} onPress={openHistory}>
      <Text variant="label" color="primary" centered>
        {showsCounts ? t("cravings.recent", { ...counts }) : t("cravings.open")}
      </Text>
      <Icon name="chevronRight" size={16} color="primary" />
    </Touchable>
  );
}
