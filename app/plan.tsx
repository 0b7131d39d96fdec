import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CopingPlansScreen } from "@/components/cravings/CopingPlansScreen";

export default function CopingPlansRoute(): ReactNode {
  return <CopingPlansScreen firstTrigger={useLocalSearchParams<{ trigger?: string }>().trigger} />;
}
