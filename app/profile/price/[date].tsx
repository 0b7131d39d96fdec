import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PriceScreen } from "@/components/profile/PriceScreen";

export default function Price(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <PriceScreen key={date} date={date} />;
}
