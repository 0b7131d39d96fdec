import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LogRoute, type LogParams } from "@/components/log/LogRoute";

export default function Log(): ReactNode {
  return <LogRoute params={useLocalSearchParams<LogParams>()} />;
}
