import type { ReactNode } from "react";
import { Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { describeSetback } from "./goalLabels";

/** Says how far a recent slip moved the active goal. Renders nothing without such a slip. */
export function SetbackNote(): ReactNode {
  const setback = useAppData(describeSetback);
  return setback && <Text variant="detail">{setback}</Text>;
}
