import { useState, type ReactNode } from "react";
import { ErrorMessage, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { exportBackup, saveBackup } from "@/store/backupActions";
import { showToast } from "@/store/overlayActions";
import { TransferProgress } from "./TransferProgress";

/** Adds a second row where the platform can also save the file to a directory. */
export function ExportRow(): ReactNode {
  const context = useAppContext();
  const [percent, setPercent] = useState(0);
  const exportAction = useAction(exportBackup, { fallbackError: "exportFailed" });
  const saveAction = useAction(saveBackup, { fallbackError: "exportFailed" });
  const isPending = exportAction.status === "pending" || saveAction.status === "pending";

  const saveToDirectory = async (): Promise<void> => {
    if ((await saveAction.run(setPercent))?.value) showToast(context, t("settings.savedToDirectory"));
  };

  return (
    <>
      <ListRow
        icon="upload"
        title={t("backup.export")}
        detail={t("backup.exportHint")}
        testID="backup-export"
        onPress={() => exportAction.run(setPercent)}
      />
      <ErrorMessage message={exportAction.error} testID="backup-error" />
      {context.services.backupFiles.saveFile && (
        <ListRow
          icon="folder"
          title={t("settings.saveToDirectory")}
          detail={t("settings.saveToDirectoryHint")}
          testID="backup-save"
          onPress={saveToDirectory}
        />
      )}
      <ErrorMessage message={saveAction.error} testID="backup-error" />
      {isPending && <TransferProgress label={t("backup.exporting")} percent={percent} />}
    </>
  );
}
