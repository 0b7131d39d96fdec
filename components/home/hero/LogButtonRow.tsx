import { router } from "expo-router";
import type { ReactNode } from "react";
import { showRemovedLogToast } from "@/components/log/showRemovedLogToast";
import { ErrorMessage, IconButton, Row } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { undoLastLog } from "@/store/logActions";

function UndoButton({ onPress }: { onPress(): void }): ReactNode {
  const canUndo = useAppData((data) => data.undoableLog !== null);
  return (
    <IconButton
      variant="heroTonal"
      icon="undo"
      label={t("home.undo")}
      testID="log-undo"
      disabled={!canUndo}
      onPress={onPress}
    />
  );
}

/** `children`, followed by Undo and the + that opens the Log sheet. */
export function LogButtonRow({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();
  const undo = useAction(undoLastLog);

  const undoLog = async (): Promise<void> => {
    const log = (await undo.run())?.value;
    if (log) showRemovedLogToast(context, log);
  };
  return (
    <>
      <Row wrap>
        {children}
        <UndoButton onPress={undoLog} />
        <IconButton
          variant="heroTonal"
          icon="plus"
          label={t("log.title")}
          testID="log-open"
          onPress={() => router.navigate("/log")}
        />
      </Row>
      <ErrorMessage onHero message={undo.error} />
    </>
  );
}
