import type { ReactNode } from "react";
import { Icon, Row, Text } from "@/components/ui";
import { useDelayProgress } from "@/hooks/useDelayProgress";
import { formatCountdown } from "@/i18n/format";
import { PhaseBadge } from "./PhaseBadge";

/** Keeps the Delay timer visible on the other tabs. */
export function TimerStrip(): ReactNode {
  const progress = useDelayProgress();
  if (!progress) return null;
  return (
    <Row centered wrap>
      <Icon name="timer" color="primary" />
      <Text variant="heading" role="timer" testID="delay-remaining">
        {formatCountdown(progress.remainingSeconds)}
      </Text>
      <PhaseBadge phase={progress.phase} />
    </Row>
  );
}
