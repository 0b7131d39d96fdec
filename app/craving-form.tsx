import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CravingFormSheet } from "@/components/cravings/CravingFormSheet";

export default function CravingFormRoute(): ReactNode {
  return <CravingFormSheet cravingId={String(useLocalSearchParams<{ id?: string }>().id)} />;
}
