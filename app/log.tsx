import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LogRoute } from "@/components/log/LogRoute";

export default function Log(): ReactNode {
  return <LogRoute params={useLocalSearchParams()} />;
}
