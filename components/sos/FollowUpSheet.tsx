import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { describeCravingTime } from "@/components/cravings/cravingLabels";
import { buildLogHref } from "@/components/cravings/logHref";
import { TriggerChips } from "@/components/log/TriggerChips";
import { Button, Notice } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { isEpisodeExpired, type Episode } from "@/domain/cravingEpisode";
import { playHaptic } from "@/hooks/haptics";
import { useAppContext, useAppState, useClock, useToday } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { t } from "@/i18n";
import { answerEpisode, setEpisodeDetails } from "@/store/episodeActions";
import { setFollowUpOpen } from "@/store/overlayActions";
import type { CravingEvent } from "@/types/model";
import { IntensityScale } from "./IntensityScale";
import { ResistedCravingSheet } from "./ResistedCravingSheet";

interface QuestionSheetProps {
  episode: Episode;
  onAnswer(smoked: boolean): void;
  onClosed(): void;
}

function QuestionSheet({ episode, onAnswer, onClosed }: QuestionSheetProps): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const isLate = useClock((nowMs) => isEpisodeExpired(episode, nowMs));
  const isTimerRunning = useTimerStatus() === "running";
  const { event } = episode;
  const openSos = (): void => router.navigate("/sos");

  const answers = (
    <>
      <Button grow variant="secondary" label={t("followUp.yes")} onPress={() => onAnswer(true)} />
      <Button grow label={t("followUp.no")} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet
      title={t("followUp.title")}
      subtitle={t("followUp.subtitle")}
      hasCancelButton={false}
      onClosed={onClosed}
      actions={answers}
    >
      {isLate && (
        <>
          <Notice icon="clock" message={t("followUp.lateQuestion", { time: describeCravingTime(event, today) })} />
          <Button variant="sos" icon="lifeBuoy" label={t("followUp.newCraving")} onPress={openSos} />
        </>
      )}
      {isTimerRunning && <Button variant="tonal" icon="timer" label={t("followUp.backToTimer")} onPress={openSos} />}
      <TriggerChips
        label={t("sos.trigger")}
        value={event.trigger}
        onChange={(trigger) => setEpisodeDetails(context, { trigger })}
      />
      {!isLate && (
        <IntensityScale
          label={t("sos.intensity.after")}
          value={event.intensityAfter}
          onChange={(intensityAfter) => setEpisodeDetails(context, { intensityAfter })}
        />
      )}
    </Sheet>
  );
}

/** Asks "Did you smoke?" about the episode. Yes leads to the Log sheet, and No to `ResistedCravingSheet`. */
export function FollowUpSheet(): ReactNode {
  const context = useAppContext();
  const episode = useAppState((state) => state.craving.episode);
  const [resistedEvent, setResistedEvent] = useState<CravingEvent | null>(null);
  const closeSheet = (): void => setFollowUpOpen(context, false);

  const submitAnswer = async (smoked: boolean): Promise<void> => {
    const event = await answerEpisode(context, smoked);
    if (!event) return;
    if (smoked) {
      closeSheet();
      router.navigate(buildLogHref(event, { logId: event.logId, isLate: event.endedAt === null }));
    } else {
      playHaptic("success");
      setResistedEvent(event);
    }
  };

  if (resistedEvent) return <ResistedCravingSheet event={resistedEvent} onClosed={closeSheet} />;
  return episode && <QuestionSheet episode={episode} onAnswer={submitAnswer} onClosed={closeSheet} />;
}
