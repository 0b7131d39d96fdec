import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReflectionScreen } from "@/components/shield/ReflectionScreen";

export default function Reflection(): ReactNode {
  return <ReflectionScreen slipDate={useLocalSearchParams<{ date: string }>().date} />;
}
