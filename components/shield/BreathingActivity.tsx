import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BreathingGuide } from "@/components/sos/BreathingGuide";
import { Button, Text } from "@/components/ui";
import { SHIELD_BREATHING_SECONDS } from "@/domain/shield";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";

export function BreathingActivity({ slipDate, progress }: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(saveShieldProgress);
  const [isBreathing, setIsBreathing] = useState(false);

  const saveSession = async (): Promise<void> => {
    if (await save.run(slipDate, { breathingDone: true })) playHaptic("success");
  };

  return (
    <ActivityCard title={t("shield.breathing.title")} isDone={progress.breathingDone} error={save.error}>
      {save.status !== "idle" ? (
        <Button label={t("shield.breathing.save")} onPress={saveSession} />
      ) : isBreathing ? (
        <BreathingGuide showsCountdown targetSeconds={SHIELD_BREATHING_SECONDS} onTargetReached={saveSession} />
      ) : (
        <>
          <Text color="onSurfaceVariant">{t("shield.breathing.body")}</Text>
          <Button
            variant="tonal"
            icon="wind"
            label={t("shield.breathing.start")}
            onPress={() => setIsBreathing(true)}
          />
        </>
      )}
    </ActivityCard>
  );
}
