import { useState, type ReactNode } from "react";
import { Button, LiveText, Row } from "@/components/ui";
import { isCheckDue } from "@/domain/cravingEpisode";
import { useAppContext, useClock } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { t } from "@/i18n";
import { recordStillStrong, startDelayTimer, stopDelayTimer } from "@/store/episodeActions";
import type { EpisodeProps } from "./episodeProps";
import { NextRoundDialog } from "./NextRoundDialog";
import { SaveErrorNotice } from "./SaveErrorNotice";

interface SosActionsProps extends EpisodeProps {
  onTimerStart(): void;
  onClose(): void;
}

export function SosActions({ episode, onTimerStart, onClose }: SosActionsProps): ReactNode {
  const context = useAppContext();
  const isTimerRunning = useTimerStatus() === "running";
  const isAsking = useClock((nowMs) => isCheckDue(episode, nowMs));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const startRound = (isWalking = false): void => {
    setIsDialogOpen(false);
    startDelayTimer(context, isWalking);
    onTimerStart();
  };
  const answerStillStrong = (): void => {
    recordStillStrong(context);
    setIsDialogOpen(true);
  };
  const finishEpisode = (): void => {
    stopDelayTimer(context);
    onClose();
  };

  return (
    <>
      <SaveErrorNotice />
      {isAsking && (
        <LiveText variant="heading" centered>
          {t("sos.check.question")}
        </LiveText>
      )}
      <Row wrap>
        {isAsking ? (
          <Button grow variant="secondary" label={t("sos.check.stillStrong")} onPress={answerStillStrong} />
        ) : isTimerRunning ? (
          <Button grow variant="secondary" label={t("sos.delay.stop")} onPress={() => stopDelayTimer(context)} />
        ) : (
          <Button grow label={t("sos.delay.start")} testID="delay-start" onPress={startRound} />
        )}
        <Button
          grow
          variant={isAsking || isTimerRunning ? "primary" : "secondary"}
          label={t(isAsking ? "sos.check.eased" : "sos.passed")}
          onPress={finishEpisode}
        />
      </Row>
      {isDialogOpen && (
        <NextRoundDialog episode={episode} onStartRound={startRound} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
