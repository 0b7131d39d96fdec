import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { Button, Column, ScreenFrame, ScreenList, Text } from "@/components/ui";
import type { GoalFunding, GoalProgress } from "@/domain/goalFunding";
import { sumFunding } from "@/domain/goals";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { ActiveGoalRow, PurchasedGoalRow, ReachedGoalRow, WaitingGoalRow } from "./GoalRows";
import { useStyles } from "./GoalRows.styles";
import { GoalSuggestions } from "./GoalSuggestions";
import { SavingsHero } from "./SavingsHero";
import { useScrollToAddedGoal } from "./useScrollToAddedGoal";

const ROWS_BY_SECTION = {
  reached: ReachedGoalRow,
  active: ActiveGoalRow,
  waiting: WaitingGoalRow,
  purchased: PurchasedGoalRow,
};

function getSection({ activeGoal }: GoalFunding, progress: GoalProgress): keyof typeof ROWS_BY_SECTION {
  if (progress.status !== "open") return progress.status;
  return progress === activeGoal ? "active" : "waiting";
}

/** Returns the unpurchased goals in funding order, then the purchased ones with the latest purchase first. */
function sortForDisplay(goals: GoalProgress[]): GoalProgress[] {
  const getPurchaseMs = ({ goal }: GoalProgress): number =>
    goal.purchasedAt ? Date.parse(goal.purchasedAt) : Number.MAX_SAFE_INTEGER;
  return [...goals].sort((first, second) => getPurchaseMs(second) - getPurchaseMs(first));
}

export function GoalsScreen(): ReactNode {
  const styles = useStyles();
  const funding = useAppData((data) => data.goalFunding);
  const rows = useMemo(() => sortForDisplay(funding.goals), [funding]);
  const scrollProps = useScrollToAddedGoal(rows);
  const deletedAmount = sumFunding(funding.allocations) - sumFunding(funding.goals);

  return (
    <ScreenFrame
      placement="tab"
      title={t("goals.title")}
      headerAction={<Button icon="plus" label={t("goals.add")} onPress={() => router.navigate("/goal-form")} />}
    >
      <ScreenList
        {...scrollProps}
        data={rows}
        keyExtractor={({ goal }) => goal.id}
        initialNumToRender={4}
        ListHeaderComponent={SavingsHero}
        ListEmptyComponent={
          <Column style={styles.item}>
            <GoalSuggestions />
          </Column>
        }
        ListFooterComponent={
          deletedAmount > 0 ? (
            <Text variant="caption" centered style={styles.item}>
              {t("goals.deletedPurchases", { amount: formatMoney(deletedAmount, funding.projection.currency) })}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => {
          const section = getSection(funding, item);
          const GoalRow = ROWS_BY_SECTION[section];
          const isFirstInSection = index === 0 || getSection(funding, rows[index - 1]) !== section;
          return (
            <Column gap="sm" style={styles.item}>
              {isFirstInSection && (section === "waiting" || section === "purchased") && (
                <Text variant="label" headingLevel={2} style={styles.sectionHeading}>
                  {t(`goals.sections.${section}`)}
                </Text>
              )}
              <GoalRow funding={funding} progress={item} />
            </Column>
          );
        }}
      />
    </ScreenFrame>
  );
}
