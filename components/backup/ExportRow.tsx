import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorMessage, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { exportBackup } from "@/store/backupActions";
import { TransferProgress } from "./TransferProgress";

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(0);
  const exportAction = useAction(exportBackup, { fallbackError: "exportFailed" });
  return (
    <>
      <ListRow
        icon="upload"
        title={t("backup.export")}
        detail={t("backup.exportHint")}
        testID="backup-export"
        onPress={() => exportAction.run(setPercent)}
      />
      {exportAction.status === "pending" && <TransferProgress label={t("backup.exporting")} percent={percent} />}
      <ErrorMessage message={exportAction.error} testID="backup-error" />
    </>
  );
}
