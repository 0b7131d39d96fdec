import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Column, ScreenFrame, ScreenList, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import type { GoalPlan, GoalProgress } from "@/domain/goalPlan";
import { useAppData } from "@/hooks/useAppState";
import { CompletedGoalRow } from "./CompletedGoalRow";
import { GoalSuggestions } from "./GoalSuggestions";
import { OpenGoalRow } from "./OpenGoalRow";
import { SavingsCard } from "./SavingsCard";

const styles = StyleSheet.create({ item: { paddingTop: Spacing.md } });

function getSection(plan: GoalPlan, progress: GoalProgress): "active" | "first" | "waiting" | "reached" | "purchased" {
  if (progress === plan.activeGoal) return plan.basis === "ifQuitting" ? "first" : "active";
  return progress.status === "open" ? "waiting" : progress.status;
}

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const plan = useAppData((data) => data.goalPlan);
  const filterGoals = (status: GoalProgress["status"]): GoalProgress[] =>
    plan.goals.filter((goal) => goal.status === status);
  const openGoals = filterGoals("open");
  const goals = [...openGoals, ...filterGoals("reached").reverse(), ...filterGoals("purchased").reverse()];

  return (
    <ScreenFrame
      placement="tab"
      title={t("goals.title")}
      headerAction={<Button icon="plus" label={t("goals.add")} onPress={() => router.navigate("/goal-form")} />}
    >
      <ScreenList
        data={goals}
        keyExtractor={({ goal }) => goal.id}
        initialNumToRender={3}
        ListHeaderComponent={SavingsCard}
        ListEmptyComponent={
          <Column style={styles.item}>
            <GoalSuggestions />
          </Column>
        }
        renderItem={({ item, index }) => {
          const section = getSection(plan, item);
          return (
            <Column gap="sm" style={styles.item}>
              {(index === 0 || getSection(plan, goals[index - 1]) !== section) && (
                <Text variant="label" headingLevel={2}>
                  {t(`goals.sections.${section}`)}
                </Text>
              )}
              {item.status === "open" ? (
                <OpenGoalRow plan={plan} progress={item} index={index} openCount={openGoals.length} />
              ) : (
                <CompletedGoalRow progress={item} />
              )}
            </Column>
          );
        }}
      />
    </ScreenFrame>
  );
}
