import { useState, type ReactNode } from "react";
import { Dialog, Notice } from "@/components/ui";
import { openTabUnlessRetained } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { restoreBackup } from "@/store/backupActions";
import { showToast } from "@/store/overlayActions";
import type { Backup } from "@/types/backup";
import { TransferProgress } from "./TransferProgress";

export function RestoreDialog({ backup, onClose }: { backup: Backup; onClose(): void }): ReactNode {
  const context = useAppContext();
  const replacesData = useAppState((state) => state.data !== null);
  const restore = useAction(restoreBackup, { repeat: "once" });
  const [percent, setPercent] = useState(0);

  const confirmRestore = async (): Promise<void> => {
    if (!(await restore.run(backup, setPercent))) return;
    onClose();
    showToast(context, t("backup.restored"));
    if (replacesData) openTabUnlessRetained(context, "/");
  };

  const contents = t("backup.contents", {
    date: formatDate(backup.trackingPeriods.map((period) => period.startDate).sort()[0]),
    logs: t("backup.logs", { count: backup.cigaretteLogs.reduce((sum, log) => sum + log.quantity, 0) }),
    cravings: t("backup.cravings", { count: backup.cravingEvents.length }),
    goals: t("backup.goals", { count: backup.savingsGoals.filter((goal) => !goal.deletedAt).length }),
  });
  return (
    <Dialog
      title={t("backup.restoreTitle")}
      body={contents}
      confirmLabel={t("backup.restoreConfirm")}
      action={restore}
      onConfirm={confirmRestore}
      onCancel={onClose}
    >
      {replacesData && <Notice tone="warning" icon="circleAlert" message={t("backup.replaces")} />}
      {restore.status === "pending" && <TransferProgress label={t("backup.restoring")} percent={percent} />}
    </Dialog>
  );
}
