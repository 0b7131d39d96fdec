import { router } from "expo-router";
import type { ReactNode } from "react";
import { Touchable } from "@/components/ui";
import { useStyles } from "./GoalRows.styles";

export function GoalLink({ goalId, children }: { goalId: string; children: ReactNode }): ReactNode {
  return (
    <Touchable
      style={useStyles().link}
      onPress={() => router.navigate({ pathname: "/goal/[id]", params: { id: goalId } })}
    >
      {children}
    </Touchable>
  );
}
