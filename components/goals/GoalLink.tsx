import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";

const styles = StyleSheet.create({ link: { gap: Spacing.sm } });

export function GoalLink({ goalId, children }: { goalId: string; children: ReactNode }): ReactNode {
  return (
    <Touchable style={styles.link} onPress={() => router.navigate({ pathname: "/goal/[id]", params: { id: goalId } })}>
      {children}
    </Touchable>
  );
}
