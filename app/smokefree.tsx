import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SmokeFreeSheet } from "@/components/log/SmokeFreeSheet";
import { WidgetLinkGate } from "@/components/log/WidgetLinkGate";

export default function SmokeFree(): ReactNode {
  return (
    <WidgetLinkGate command="smokeFree" token={useLocalSearchParams<{ token?: string }>().token}>
      <SmokeFreeSheet />
    </WidgetLinkGate>
  );
}
