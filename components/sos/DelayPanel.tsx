import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Column, LiveText, Notice, Row, Text } from "@/components/ui";
import { DELAY_SECONDS } from "@/domain/cravingTimer";
import { useAction } from "@/hooks/useAction";
import { useAppState } from "@/hooks/useAppState";
import { useDelayProgress, useTimerStatus } from "@/hooks/useDelayProgress";
import { formatCountdown } from "@/i18n/format";
import { openExactAlarmSettings } from "@/store/notificationAccess";
import { CravingCurve } from "./CravingCurve";
import { KeepAwake } from "./KeepAwake";
import { PhaseBadge } from "./PhaseBadge";

/** The only part of the Delay tab that renders on a tick. */
function Countdown(): ReactNode {
  const { t } = useTranslation();
  const progress = useDelayProgress();
  let guidance: string = t("sos.delay.intro");
  if (progress?.remainingSeconds === 0) {
    guidance = t("sos.delay.endedTitle");
  } else if (progress) {
    const steps = t(`sos.delay.${progress.round === 1 ? "first" : "further"}RoundGuidance`, { returnObjects: true });
    guidance = steps[progress.guidanceIndex];
  }
  return (
    <>
      <Column gap="xs" centered>
        <Text variant="hero" role="timer" testID="delay-remaining">
          {formatCountdown(progress?.remainingSeconds ?? DELAY_SECONDS)}
        </Text>
        <Row centered wrap>
          {progress ? (
            <PhaseBadge phase={progress.phase} />
          ) : (
            <Badge icon="timer" tone="neutral" label={t("sos.delay.ready")} />
          )}
          {progress && progress.round > 1 && (
            <Badge icon="refreshCw" tone="neutral" label={t("sos.delay.round", { round: progress.round })} />
          )}
        </Row>
      </Column>
      <CravingCurve elapsedSeconds={progress?.totalElapsedSeconds ?? 0} phase={progress?.phase} />
      <LiveText variant="title" centered testID="delay-guidance">
        {guidance}
      </LiveText>
    </>
  );
}

function AlertNotice(): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useAppState(
    (state) => state.hasSchedulingError || state.notificationAccess?.permission !== "granted"
  );
  const lacksExactAlarms = useAppState((state) => state.notificationAccess?.lacksExactAlarms);
  const openSettings = useAction(openExactAlarmSettings, { fallbackError: "linkFailed" });
  if (isBlocked) return <Notice icon="bellOff" tone="neutral" message={t("sos.delay.notificationsOff")} />;
  if (!lacksExactAlarms) return null;
  return (
    <>
      <Notice icon="clock" message={openSettings.error ?? t("sos.delay.exactAlarm")} />
      <Button variant="tonal" label={t("sos.delay.exactAlarmAction")} onPress={openSettings.run} />
    </>
  );
}

export function DelayPanel(): ReactNode {
  const { t } = useTranslation();
  const isRunning = useTimerStatus() === "running";
  return (
    <Card>
      <Countdown />
      <Text variant="caption" centered>
        {t("sos.delay.ruleOfThumb")}
      </Text>
      {isRunning && <KeepAwake />}
      {isRunning && <AlertNotice />}
    </Card>
  );
}
