import type { ReactNode } from "react";
import { Badge, Button, Column, RingProgress, Text } from "@/components/ui";
import { isCheckDue } from "@/domain/cravingEpisode";
import { DELAY_SECONDS } from "@/domain/cravingTimer";
import { useAppContext, useClock } from "@/hooks/useAppState";
import { useRemainingSeconds, useTimerStatus } from "@/hooks/useDelayProgress";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/format";
import { startDelayTimer } from "@/store/episodeActions";
import { CIRCLE_DIAMETER } from "./BreathingCircle";
import { Countdown } from "./Countdown";
import type { EpisodeProps } from "./episodeProps";

/** Screen readers skip the children of a progress bar, so its label repeats the time. */
function TimerRing({ children }: { children: ReactNode }): ReactNode {
  const remainingSeconds = useRemainingSeconds() ?? DELAY_SECONDS;
  return (
    <RingProgress
      size={CIRCLE_DIAMETER}
      percent={Math.floor(100 * (1 - remainingSeconds / DELAY_SECONDS))}
      label={t("sos.delay.label", { time: formatCountdown(remainingSeconds) })}
    >
      {children}
    </RingProgress>
  );
}

export function DelayPanel({ episode }: EpisodeProps): ReactNode {
  const context = useAppContext();
  const status = useTimerStatus();
  // From 5:00 the footer holds the answers to "How is it now?" in place of the start button.
  const hasStartButton = useClock((nowMs) => status === "idle" && isCheckDue(episode, nowMs));
  const { timerRound, isWalking } = episode;
  return (
    <Column gap="sm" centered>
      <TimerRing>
        {status !== "idle" && timerRound > 1 && (
          <Badge icon={isWalking ? "footprints" : "refreshCw"} label={t("sos.delay.round", { round: timerRound })} />
        )}
        <Countdown variant="hero" />
        <Text variant="columnLabel" color="onSurfaceVariant">
          {t(`sos.delay.status.${status}`)}
        </Text>
      </TimerRing>
      {hasStartButton && (
        <Button
          variant="tonal"
          label={t("sos.delay.start")}
          testID="delay-start"
          onPress={() => startDelayTimer(context)}
        />
      )}
    </Column>
  );
}
