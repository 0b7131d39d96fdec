import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { QuitDateScreen } from "@/components/profile/QuitDateScreen";

export default function QuitDate(): ReactNode {
  return <QuitDateScreen intent={useLocalSearchParams<{ intent?: string }>().intent} />;
}
