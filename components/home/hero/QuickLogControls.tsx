import { memo, useEffect, useState, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { Button, ErrorMessage } from "@/components/ui";
import { DurationMs } from "@/constants/layout";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { saveLog } from "@/store/logActions";
import { LogButtonRow } from "./LogButtonRow";
import { QuickTriggers } from "./QuickTriggers";
import { TodayMark } from "./TodayMark";

const QuickLogRow = memo(function QuickLogRow({ onLogged }: { onLogged(logId?: string): void }): ReactNode {
  const save = useAction(saveLog, { repeat: "queue", tracksPending: false });

  const logCigarette = async (): Promise<void> => {
    const result = await save.run({ dateTime: null, trigger: null, note: "" });
    if (!result) return;
    playHaptic("light");
    onLogged(result.value.undoableLog?.id);
  };
  return (
    <>
      <LogButtonRow>
        <Button
          grow
          variant="hero"
          icon="cigarette"
          label={t("home.quickLog.action")}
          testID="log-quick"
          onPress={logCigarette}
        />
      </LogButtonRow>
      <ErrorMessage onHero message={save.error} />
    </>
  );
});

export function QuickLogControls(): ReactNode {
  // A store update renders synchronously, so the chips are painted with the new count. React state can be a frame late.
  const [logIdStore] = useState(() => createStore<string | undefined>(() => undefined));
  const logId = useStore(logIdStore);
  useEffect(() => {
    if (!logId) return;
    const timeout = setTimeout(() => logIdStore.setState(undefined), DurationMs.quickTriggers);
    return () => clearTimeout(timeout);
  }, [logId, logIdStore]);
  return (
    <>
      <QuickLogRow onLogged={logIdStore.setState} />
      {logId !== undefined && <QuickTriggers logId={logId} />}
      <TodayMark />
    </>
  );
}
