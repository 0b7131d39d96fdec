import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ModeScreen } from "@/components/profile/ModeScreen";

export default function Mode(): ReactNode {
  const { mode, reason } = useLocalSearchParams<{ mode?: string; reason?: string }>();
  return <ModeScreen initialMode={mode} followsRelapse={reason === "relapse"} />;
}
