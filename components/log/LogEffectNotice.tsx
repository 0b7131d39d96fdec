import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import type { LogEffect } from "@/domain/logPreview";
import { useToday } from "@/hooks/useAppState";
import { describeLogEffect } from "./logLabels";

export function LogEffectNotice({ effect }: { effect: LogEffect | null }): ReactNode {
  const today = useToday();
  if (!effect) return null;
  const isShieldable = effect.kind === "shieldable";
  return (
    <Notice
      icon={isShieldable ? "shield" : "info"}
      tone={isShieldable ? "info" : "warning"}
      message={describeLogEffect(effect, today)}
    />
  );
}
