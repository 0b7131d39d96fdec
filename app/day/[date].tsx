import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DayScreen } from "@/components/day/DayScreen";

export default function Day(): ReactNode {
  return <DayScreen initialDate={useLocalSearchParams<{ date: string }>().date} />;
}
