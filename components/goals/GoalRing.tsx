import type { ReactNode } from "react";
import { Icon, RingProgress } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalFunding";
import { getGoalIcon } from "@/domain/goalIcons";
import { t } from "@/i18n";

/** A goal's icon inside its progress ring. */
export function GoalRing({
  progress: { goal, percent },
  large,
}: {
  progress: GoalProgress;
  large?: boolean;
}): ReactNode {
  return (
    <RingProgress size={large ? 64 : 44} percent={percent} label={t("goals.progressLabel", { name: goal.name })}>
      <Icon name={getGoalIcon(goal)} size={large ? 26 : 20} color="primary" />
    </RingProgress>
  );
}
