import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GoalScreen } from "@/components/goals/GoalScreen";

export default function Goal(): ReactNode {
  return <GoalScreen goalId={useLocalSearchParams<{ id: string }>().id} />;
}
