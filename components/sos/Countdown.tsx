import type { ReactNode } from "react";
import { Text } from "@/components/ui";
import type { TextVariant } from "@/constants/typeScale";
import { DELAY_SECONDS } from "@/domain/cravingTimer";
import { useRemainingSeconds } from "@/hooks/useDelayProgress";
import { formatCountdown } from "@/i18n/format";

/** The time left on the Delay timer, or a full round before it starts. */
export function Countdown({ variant }: { variant: TextVariant }): ReactNode {
  return (
    <Text variant={variant} role="timer" testID="delay-remaining">
      {formatCountdown(useRemainingSeconds() ?? DELAY_SECONDS)}
    </Text>
  );
}
