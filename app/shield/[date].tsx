import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShieldScreen } from "@/components/shield/ShieldScreen";

export default function Shield(): ReactNode {
  return <ShieldScreen date={useLocalSearchParams<{ date: string }>().date} />;
}
