import { readBackupTables, replaceAllTables } from "@/db/backupTables";
import { generateId } from "@/db/generateId";
import { recreateSchema } from "@/db/migrations";
import { loadUserData, saveUserData } from "@/db/userData";
import { checkBackupSize, parseBackup, serializeBackup } from "@/domain/backupFile";
import { getNow, toLocalDate } from "@/domain/calendar";
import { NO_EPISODE } from "@/domain/cravingTimer";
import { i18n } from "@/i18n";
import type { Backup, ProgressListener } from "@/types/backup";
import type { DeviceState } from "@/types/model";
import { getDatabase, type AppContext, type AppData } from "./appContext";
import { commitData } from "./commit";
import { deriveFigures, reconcileFacts } from "./derive";
import { showToast } from "./overlayActions";

/** Resolves to the validated backup, or to null when the user cancels. Nothing is stored. */
export async function pickBackup({ services }: AppContext, onPicked?: () => void): Promise<Backup | null> {
  const file = await services.backupFiles.pickFile();
  if (!file) return null;
  checkBackupSize(file.byteCount);
  onPicked?.();
  return parseBackup(await file.readText());
}

/** Replaces all data in one transaction. */
export function restoreBackup(context: AppContext, backup: Backup, onProgress?: ProgressListener): Promise<AppData> {
  const now = getNow();
  const today = toLocalDate(now);
  return commitData(context, async (transaction) => {
    const device: DeviceState = {
      id: 1,
      widgetToken: context.store.getState().data?.device.widgetToken ?? (await generateId(transaction)),
      lastOpenedDate: today,
      absenceFirstDate: null,
      absenceLastDate: null,
      dismissedSlipRunDate: null,
      ...NO_EPISODE,
    };
    await replaceAllTables(transaction, backup, device, onProgress);
    const stored = await loadUserData(transaction, today);
    if (!stored) throw new Error(`profile ${backup.profile.id} is missing after insert`);
    const data = reconcileFacts(deriveFigures(stored, today), now);
    await saveUserData(transaction, stored, data);
    return data;
  });
}

export async function exportBackup(context: AppContext, onProgress?: ProgressListener): Promise<void> {
  const backup = await getDatabase(context).runTransaction((transaction) => readBackupTables(transaction, onProgress));
  await context.services.backupFiles.shareFile(`unlit-backup-${toLocalDate(Date.now())}.json`, serializeBackup(backup));
}

/** Pending notifications and widget data follow from the empty state, through their store subscriptions. */
export async function eraseAllData(context: AppContext): Promise<void> {
  const { backupFiles, databaseFile, notifier } = context.services;
  await commitData(context, async (transaction) => {
    await recreateSchema(transaction);
    return null;
  });
  const results = await Promise.allSettled([
    getDatabase(context).executeScript("VACUUM"),
    backupFiles.deleteCachedFiles(),
    databaseFile.deleteQuarantinedFiles(),
    notifier.dismissAll(),
  ]);
  if (results.some(({ status }) => status === "rejected"))
    showToast(context, i18n.t("backup.eraseIncomplete"), "error");
}
