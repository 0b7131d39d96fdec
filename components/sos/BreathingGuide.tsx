import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Column, IconButton, LiveText, Row, Text } from "@/components/ui";
import { getBreathProgress } from "@/domain/breathing";
import { playHaptic } from "@/hooks/haptics";
import { useElapsedSeconds } from "@/hooks/useElapsedSeconds";
import { useIsForeground } from "@/hooks/useIsForeground";
import { formatCountdown } from "@/i18n/format";
import { BreathingCircle } from "./BreathingCircle";
import { KeepAwake } from "./KeepAwake";

interface BreathingGuideProps {
  targetSeconds: number;
  /** Called once, after `targetSeconds` of breathing. Time counts only while the guide is on screen. */
  onTargetReached(): void;
  showsCountdown?: boolean;
}

export function BreathingGuide({ targetSeconds, onTargetReached, showsCountdown }: BreathingGuideProps): ReactNode {
  const { t } = useTranslation();
  const [isPaused, setIsPaused] = useState(false);
  const isForeground = useIsForeground();
  const isRunning = useIsFocused() && isForeground && !isPaused;
  const elapsedSeconds = useElapsedSeconds(isRunning);
  const { phase, phaseRemainingSeconds, completedCycleCount } = getBreathProgress(elapsedSeconds);
  const hasReachedTarget = elapsedSeconds >= targetSeconds;
  const handleTargetReached = useEffectEvent(onTargetReached);

  useEffect(() => {
    if (isRunning) playHaptic(phase === "inhale" ? "medium" : "light");
  }, [isRunning, phase]);
  useEffect(() => {
    if (hasReachedTarget) handleTargetReached();
  }, [hasReachedTarget]);

  const instruction = isPaused ? "paused" : phase;
  return (
    <Column centered>
      {isRunning && <KeepAwake />}
      <BreathingCircle phase={phase} isRunning={isRunning} remainingSeconds={phaseRemainingSeconds} />
      <Column gap="none" centered>
        <LiveText variant="heading">{t(`sos.breathe.${instruction}.title`)}</LiveText>
        <Text color="onSurfaceVariant" centered>
          {t(`sos.breathe.${instruction}.detail`)}
        </Text>
      </Column>
      <Row centered wrap>
        <Badge icon="wind" label={t("sos.breathe.cycles", { count: completedCycleCount })} />
        {showsCountdown && (
          <Badge
            icon="timer"
            tone="info"
            label={t("sos.breathe.remaining", { time: formatCountdown(Math.max(0, targetSeconds - elapsedSeconds)) })}
          />
        )}
        <IconButton
          round
          icon={isPaused ? "play" : "pause"}
          label={t(`sos.breathe.${isPaused ? "resume" : "pause"}`)}
          onPress={() => setIsPaused(!isPaused)}
        />
      </Row>
      <Text variant="caption" centered>
        {t("sos.breathe.note")}
      </Text>
    </Column>
  );
}
