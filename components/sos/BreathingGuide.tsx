import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Badge, Column, IconButton, LiveText, Row, Text } from "@/components/ui";
import { Size, Spacing } from "@/constants/layout";
import { getBreathProgress, type BreathPhase } from "@/domain/breathing";
import { playPulses } from "@/hooks/haptics";
import { useElapsedSeconds } from "@/hooks/useElapsedSeconds";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/format";
import { BreathingCircle } from "./BreathingCircle";
import { KeepAwake } from "./KeepAwake";

const PULSE_COUNTS: Record<BreathPhase, number> = { inhale: 1, exhale: 2 };
/** The zero-based breaths during which the hint on haptics replaces the note on dizziness. */
const HAPTICS_HINT_CYCLES = [2, 3];

const styles = StyleSheet.create({
  instruction: { paddingTop: Spacing.lg },
  // The row lies in the corners beside the lower part of the circle.
  controls: { alignSelf: "stretch", alignItems: "flex-end", marginTop: -Size.touchTarget - Spacing.sm },
});

interface BreathingGuideProps {
  /** The breathing time to continue from. It is read on mount. */
  initialSeconds?: number;
  /** Receives the total breathing time each time it grows by a second. */
  onProgress?: (elapsedSeconds: number) => void;
  targetSeconds: number;
  /** Called once, when the total breathing time is at least `targetSeconds`. */
  onTargetReached(): void;
  showsCountdown?: boolean;
}

/** Breathing time counts only while the guide's screen is visible and the guide is not paused. */
export function BreathingGuide({
  initialSeconds = 0,
  onProgress,
  targetSeconds,
  onTargetReached,
  showsCountdown,
}: BreathingGuideProps): ReactNode {
  const [isPaused, setIsPaused] = useState(false);
  const isRunning = useIsScreenVisible() && !isPaused;
  const elapsedSeconds = useElapsedSeconds(isRunning, initialSeconds);
  const { phase, phaseRemainingSeconds, completedCycleCount } = getBreathProgress(elapsedSeconds);
  const hasReachedTarget = elapsedSeconds >= targetSeconds;
  const handleTargetReached = useEffectEvent(onTargetReached);
  const reportProgress = useEffectEvent((seconds: number) => {
    if (seconds > initialSeconds) onProgress?.(seconds);
  });

  useEffect(() => (isRunning ? playPulses(PULSE_COUNTS[phase]) : undefined), [isRunning, phase]);
  useEffect(() => reportProgress(elapsedSeconds), [elapsedSeconds]);
  useEffect(() => {
    if (hasReachedTarget) handleTargetReached();
  }, [hasReachedTarget]);

  const showsHapticsHint = Platform.OS !== "web" && HAPTICS_HINT_CYCLES.includes(completedCycleCount);
  const instruction = isPaused ? "paused" : phase;
  return (
    <Column gap="sm" centered>
      {isRunning && <KeepAwake />}
      <BreathingCircle phase={phase} isRunning={isRunning}>
        <Column gap="none" centered style={!isPaused && styles.instruction}>
          <LiveText variant="dial" color="onHero">
            {t(`sos.breathe.${instruction}.title`)}
          </LiveText>
          <Text variant="columnLabel" color="onHeroVariant">
            {t(`sos.breathe.${instruction}.detail`)}
          </Text>
          {!isPaused && (
            <Text aria-hidden variant="figure" color="onHero">
              {phaseRemainingSeconds}
            </Text>
          )}
        </Column>
      </BreathingCircle>
      <Row spread style={styles.controls}>
        <Text variant="columnLabel" color="onSurfaceVariant" testID="breath-count">
          {t("sos.breathe.cycles", { count: completedCycleCount })}
        </Text>
        <IconButton
          round
          icon={isPaused ? "play" : "pause"}
          label={t(`sos.breathe.${isPaused ? "resume" : "pause"}`)}
          onPress={() => setIsPaused(!isPaused)}
        />
      </Row>
      {showsCountdown && (
        <Badge
          icon="timer"
          tone="info"
          label={t("sos.breathe.remaining", { time: formatCountdown(Math.max(0, targetSeconds - elapsedSeconds)) })}
        />
      )}
      <Text variant="caption" centered>
        {t(showsHapticsHint ? "sos.breathe.hapticsHint" : "sos.breathe.note")}
      </Text>
    </Column>
  );
}
