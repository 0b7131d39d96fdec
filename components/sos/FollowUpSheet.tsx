import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordCard } from "@/components/cravings/RecordCard";
import { TriggerChips } from "@/components/log/TriggerChips";
import { Button, Text } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { finishEpisode, type CravingDetails } from "@/store/cravingActions";
import { setFollowUpOpen } from "@/store/overlayActions";
import { IntensityScale } from "./IntensityScale";

/** Asks "Did you smoke?" after SOS closes, and gives credit for a No. */
export function FollowUpSheet(): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const craving = useAppData((data) => data.activeCraving);
  const isTimerRunning = useTimerStatus() === "running";
  const finish = useAction(finishEpisode, { repeat: "once" });
  const [trigger, setTrigger] = useState(craving?.trigger ?? null);
  const [intensityAfter, setIntensityAfter] = useState(craving?.intensityAfter ?? null);
  const [step, setStep] = useState<"question" | "credit" | "done">("question");
  const details: CravingDetails = { trigger, intensityAfter };
  const closeSheet = (): void => setFollowUpOpen(context, false);

  const answerYes = async (): Promise<void> => {
    if (!(await finish.run(true, details))) return;
    closeSheet();
    router.navigate({ pathname: "/log", params: trigger ? { trigger } : {} });
  };
  const answerNo = async (): Promise<void> => {
    if (!(await finish.run(false, details))) return;
    playHaptic("success");
    setStep("credit");
  };
  const dismissQuestion = (): void => {
    void finish.run(null, details);
    closeSheet();
  };

  if (step !== "question") {
    return (
      <Sheet
        key="credit"
        title={t("followUp.creditTitle")}
        hasCancelButton={false}
        isDone={step === "done"}
        onClosed={closeSheet}
        actions={<Button grow label={t("common.done")} onPress={() => setStep("done")} />}
      >
        <Text>{t("followUp.creditBody")}</Text>
        <RecordCard onOpen={closeSheet} />
      </Sheet>
    );
  }

  const answers = (
    <>
      <Button grow variant="secondary" label={t("followUp.yes")} onPress={answerYes} />
      <Button grow label={t("followUp.no")} onPress={answerNo} />
    </>
  );
  return (
    <Sheet
      title={t("followUp.title")}
      subtitle={t("followUp.subtitle")}
      hasCancelButton={false}
      error={finish.error}
      onClosed={dismissQuestion}
      actions={answers}
    >
      {isTimerRunning && (
        <Button
          variant="tonal"
          icon="timer"
          label={t("followUp.backToTimer")}
          onPress={() => router.navigate("/sos")}
        />
      )}
      <TriggerChips label={t("sos.trigger")} value={trigger} onChange={setTrigger} />
      <IntensityScale label={t("sos.intensity.after")} value={intensityAfter} onChange={setIntensityAfter} />
    </Sheet>
  );
}
