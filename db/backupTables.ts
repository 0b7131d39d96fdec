import type { Backup, BackupCollection, ProgressListener } from "@/types/backup";
import type { DeviceState } from "@/types/model";
import type { SqlExecutor } from "./database";
import { recreateSchema } from "./migrations";
import { repositories } from "./repositories";
import type { Repository } from "./repository";

const { profile, deviceState, ...collectionRepositories } = repositories;
const collections = Object.entries(collectionRepositories satisfies Record<BackupCollection, unknown>) as [
  BackupCollection,
  Repository<object>,
][];

function createRowCounter(totalRowCount: number, onProgress?: ProgressListener): (rowCount: number) => void {
  let doneRowCount = 0;
  onProgress?.(0);
  return (rowCount) => {
    doneRowCount += rowCount;
    onProgress?.(Math.floor((100 * doneRowCount) / totalRowCount));
  };
}

export async function readBackupTables(transaction: SqlExecutor, onProgress?: ProgressListener): Promise<Backup> {
  let totalRowCount = 0;
  for (const [, repository] of collections) totalRowCount += await repository.countRows(transaction);
  const countRows = createRowCounter(totalRowCount, onProgress);

  const backup: Partial<Record<keyof Backup, unknown>> = { profile: (await profile.selectRows(transaction))[0] };
  for (const [name, repository] of collections) backup[name] = await repository.selectInBatches(transaction, countRows);
  return backup as Backup;
}

export async function replaceAllTables(
  transaction: SqlExecutor,
  backup: Backup,
  device: DeviceState,
  onProgress?: ProgressListener
): Promise<void> {
  const countRows = createRowCounter(
    collections.reduce((sum, [name]) => sum + backup[name].length, 0),
    onProgress
  );
  await recreateSchema(transaction);
  await profile.upsertRow(transaction, backup.profile);
  await deviceState.upsertRow(transaction, device);
  for (const [name, repository] of collections) await repository.insertRows(transaction, backup[name], countRows);
}
