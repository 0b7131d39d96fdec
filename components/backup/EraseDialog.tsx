import { useState, type ReactNode } from "react";
import { Button, Dialog, ErrorMessage, LiveText, Notice } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { eraseAllData, exportBackup } from "@/store/backupActions";
import { hideToast } from "@/store/overlayActions";
import { TransferProgress } from "./TransferProgress";

function ExportOffer(): ReactNode {
  const exportAction = useAction(exportBackup, { fallbackError: "exportFailed" });
  const [percent, setPercent] = useState(0);
  return (
    <>
      <Button
        variant="tonal"
        icon="upload"
        label={t("backup.eraseExport")}
        onPress={() => exportAction.run(setPercent)}
      />
      {exportAction.status === "pending" && <TransferProgress label={t("backup.exporting")} percent={percent} />}
      {exportAction.status === "succeeded" && <Notice tone="neutral" message={t("backup.eraseExported")} />}
      <ErrorMessage message={exportAction.error} />
    </>
  );
}

/** Two steps in one `Dialog`, because iOS cannot present a modal while it is dismissing another. */
export function EraseDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const context = useAppContext();
  const erase = useAction(eraseAllData, { repeat: "once" });
  const [isFinalStep, setIsFinalStep] = useState(false);

  if (!isFinalStep) {
    return (
      <Dialog
        isDestructive
        title={t("backup.eraseTitle")}
        body={t("backup.eraseBody")}
        confirmLabel={t("backup.eraseContinue")}
        onConfirm={() => setIsFinalStep(true)}
        onCancel={onCancel}
      >
        <ExportOffer />
      </Dialog>
    );
  }

  const confirmErase = (): void => {
    // A toast's Undo would refer to erased data.
    hideToast(context);
    void erase.run();
  };
  return (
    <Dialog
      isDestructive
      title={t("backup.eraseFinalTitle")}
      confirmLabel={t("backup.eraseConfirm")}
      action={erase}
      onConfirm={confirmErase}
      onCancel={onCancel}
    >
      <LiveText color="onSurfaceVariant">{t("backup.eraseFinalBody")}</LiveText>
    </Dialog>
  );
}
