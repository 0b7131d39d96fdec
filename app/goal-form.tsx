import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GoalFormSheet, type GoalFormParams } from "@/components/goals/GoalFormSheet";

export default function GoalForm(): ReactNode {
  return <GoalFormSheet params={useLocalSearchParams<GoalFormParams>()} />;
}
