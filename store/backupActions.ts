import { readBackupTables, replaceAllTables } from "@/db/backupTables";
import { generateId } from "@/db/generateId";
import { recreateSchema } from "@/db/migrations";
import { repositories } from "@/db/repositories";
import { loadUserData, saveUserData } from "@/db/userData";
import { checkBackupSize, MIN_LOG_BYTE_COUNT, parseBackup, serializeBackup } from "@/domain/backupFile";
import { getNow, toLocalDate } from "@/domain/calendar";
import { NO_EPISODE } from "@/domain/cravingTimer";
import { addDateToRanges } from "@/domain/unconfirmedDays";
import { t } from "@/i18n";
import type { Backup, ProgressListener } from "@/types/backup";
import type { DeviceState } from "@/types/model";
import { getDatabase, requireData, type AppContext, type AppData } from "./appContext";
import { commitData, commitPatch } from "./commit";
import { computeAppData } from "./derive";
import { loadCravingState } from "./episodeStorage";
import { showToast } from "./overlayActions";

/** Resolves to the validated backup, or to null when the user cancels. Nothing is stored. */
export async function pickBackup({ services }: AppContext, onPicked?: () => void): Promise<Backup | null> {
  const file = await services.backupFiles.pickFile();
  if (!file) return null;
  checkBackupSize(file.byteCount, "backupTooLarge");
  onPicked?.();
  return parseBackup(await file.readText());
}

/** Replaces all data in one transaction. */
export async function restoreBackup(
  context: AppContext,
  backup: Backup,
  onProgress?: ProgressListener
): Promise<AppData> {
  const now = getNow();
  const today = toLocalDate(now);
  const restored = await commitData(context, async (transaction) => {
    const previous = context.store.getState().data?.device;
    const device: DeviceState = {
      id: 1,
      widgetToken: previous?.widgetToken ?? (await generateId(transaction)),
      lastExportAt: previous?.lastExportAt ?? null,
      provisionalOpenedDate: null,
      episodeCount: 0,
      ...NO_EPISODE,
    };
    await replaceAllTables(transaction, backup, device, onProgress);
    const stored = await loadUserData(transaction, today);
    if (!stored) throw new Error(`profile ${backup.profile.id} is missing after insert`);
    const data = computeAppData(stored, now);
    await saveUserData(transaction, stored, data);
    return data;
  });
  await loadCravingState(context);
  return restored;
}

/** Refuses a file that a restore would refuse for its size. Resolves to false when `writeFile` was cancelled. */
async function writeBackup(
  context: AppContext,
  writeFile: (fileName: string, text: string) => Promise<boolean>,
  onProgress?: ProgressListener
): Promise<boolean> {
  const now = getNow();
  const today = toLocalDate(now);
  const backup = await getDatabase(context).runTransaction(async (transaction) => {
    checkBackupSize(MIN_LOG_BYTE_COUNT * (await repositories.cigaretteLogs.countRows(transaction)), "exportTooLarge");
    return readBackupTables(transaction, onProgress);
  });
  // The stored ranges lack today when the storage is full.
  const openedRanges = addDateToRanges(requireData(context.store.getState()).history.openedRanges, today);
  const text = serializeBackup({ ...backup, openedRanges }, now);
  checkBackupSize(new TextEncoder().encode(text).length, "exportTooLarge");
  if (!(await writeFile(`unlit-backup-${today}.json`, text))) return false;
  await commitPatch(context, ({ data }) => ({ device: { ...data.device, lastExportAt: now } })).catch(
    (error: unknown) => context.services.logger.logError("saveLastExportAt", error)
  );
  return true;
}

export async function exportBackup(context: AppContext, onProgress?: ProgressListener): Promise<void> {
  const { backupFiles } = context.services;
  await writeBackup(
    context,
    async (fileName, text) => {
      await backupFiles.shareFile(fileName, text);
      return true;
    },
    onProgress
  );
}

/** Saves the backup in a directory that the user picks. Resolves to false when they cancel. */
export function saveBackup(context: AppContext, onProgress?: ProgressListener): Promise<boolean> {
  const { saveFile } = context.services.backupFiles;
  if (!saveFile) throw new Error("backupFiles.saveFile is undefined on this platform");
  return writeBackup(context, saveFile, onProgress);
}

/** Pending notifications and widget data follow from the empty state, through their store subscriptions. */
export async function eraseAllData(context: AppContext): Promise<void> {
  const { backupFiles, databaseFile, logger, notifier } = context.services;
  await commitData(context, async (transaction) => {
    await recreateSchema(transaction);
    return null;
  });
  await loadCravingState(context);
  const results = await Promise.allSettled([
    getDatabase(context).executeScript("VACUUM"),
    backupFiles.deleteCachedFiles(),
    databaseFile.deleteQuarantinedFiles(),
    notifier.dismissAll(),
    logger.clearLog(),
  ]);
  const failures = results.filter((result) => result.status === "rejected");
  for (const { reason } of failures) logger.logError("eraseAllData", reason);
  if (failures.length > 0) showToast(context, t("backup.eraseIncomplete"), "error");
}
