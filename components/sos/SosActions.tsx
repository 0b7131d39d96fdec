import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorMessage, Row } from "@/components/ui";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { startDelayTimer, stopDelayTimer } from "@/store/cravingActions";
import { StillStrongDialog } from "./StillStrongDialog";

export function SosActions({ onTimerStart }: { onTimerStart(): void }): ReactNode {
  const { t } = useTranslation();
  const status = useTimerStatus();
  const start = useAction(startDelayTimer);
  const stop = useAction(stopDelayTimer);
  const finish = useAction(stopDelayTimer, { repeat: "once" });
  const [isStillStrong, setIsStillStrong] = useState(false);

  const startTimer = (): void => {
    setIsStillStrong(false);
    onTimerStart();
    void start.run();
  };
  const finishCraving = async (): Promise<void> => {
    if (status === "idle" || (await finish.run())) goBack();
  };

  return (
    <>
      <ErrorMessage message={start.error ?? stop.error ?? finish.error} />
      <Row wrap>
        {status === "idle" && <Button grow label={t("sos.delay.start")} testID="delay-start" onPress={startTimer} />}
        {status === "running" && <Button grow variant="secondary" label={t("sos.delay.stop")} onPress={stop.run} />}
        {status === "ended" && (
          <Button grow variant="secondary" label={t("sos.delay.stillStrong")} onPress={() => setIsStillStrong(true)} />
        )}
        <Button
          grow
          variant={status === "idle" ? "secondary" : "primary"}
          label={t(status === "ended" ? "sos.delay.eased" : "sos.passed")}
          onPress={finishCraving}
        />
      </Row>
      {isStillStrong && <StillStrongDialog onStartRound={startTimer} onClose={() => setIsStillStrong(false)} />}
    </>
  );
}
