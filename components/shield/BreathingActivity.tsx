import { useState, type ReactNode } from "react";
import { BreathingGuide } from "@/components/sos/BreathingGuide";
import { Button } from "@/components/ui";
import { SHIELD_BREATHING_SECONDS } from "@/domain/shield";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/format";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";
import { useAutosave } from "./useAutosave";

const AUTOSAVE_INTERVAL_MS = 5000;

export function BreathingActivity({ slipDate, progress }: ActivityProps): ReactNode {
  const save = useAction(saveShieldProgress, { repeat: "queue", tracksPending: false });
  const [isStarted, setIsStarted] = useState(false);
  const [reportedSeconds, setReportedSeconds] = useState(0);
  const breathingSeconds = Math.max(reportedSeconds, progress.breathingSeconds);
  const isDone = progress.breathingDone;
  useAutosave(!isDone && breathingSeconds > progress.breathingSeconds, AUTOSAVE_INTERVAL_MS, () =>
    save.run(slipDate, { breathingSeconds })
  );

  const completeSession = async (): Promise<void> => {
    if (await save.run(slipDate, { breathingSeconds: SHIELD_BREATHING_SECONDS })) playHaptic("success");
  };
  const startLabel =
    breathingSeconds > 0
      ? t("shield.breathing.resume", { time: formatCountdown(SHIELD_BREATHING_SECONDS - breathingSeconds) })
      : t("shield.breathing.start");
  return (
    <ActivityCard
      icon="wind"
      title={t("shield.breathing.title")}
      detail={t("shield.breathing.body")}
      isDone={isDone}
      error={save.error}
    >
      {isDone ? null : isStarted ? (
        <BreathingGuide
          showsCountdown
          initialSeconds={progress.breathingSeconds}
          targetSeconds={SHIELD_BREATHING_SECONDS}
          onProgress={setReportedSeconds}
          onTargetReached={completeSession}
        />
      ) : (
        <Button variant="tonal" label={startLabel} onPress={() => setIsStarted(true)} />
      )}
    </ActivityCard>
  );
}
