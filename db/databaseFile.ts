import { Directory, File, Paths } from "expo-file-system";
import type { DatabaseFile } from "./database";
import { DATABASE_NAME, openExpoConnection, QUARANTINE_DIRECTORY_NAME } from "./expoConnection";
import { createTaskQueue } from "./taskQueue";

/** expo-sqlite's default directory, relative to the document directory. */
const SQLITE_DIRECTORY_NAME = "SQLite";
const MIN_FREE_BYTE_COUNT = 1_000_000;

export const databaseFile: DatabaseFile = {
  openConnection: () =>
    openExpoConnection({
      // On Android, expo-modules-core reads its registry of shared objects without the lock, so preparing one
      // statement while another runs can fail.
      scheduleCall: createTaskQueue(),
      isStorageFull: () => Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT,
    }),

  async quarantineFile() {
    const destination = new Directory(Paths.document, QUARANTINE_DIRECTORY_NAME, String(Date.now()));
    destination.create({ intermediates: true });
    for (const fileName of [DATABASE_NAME, `${DATABASE_NAME}-journal`]) {
      const file = new File(Paths.document, SQLITE_DIRECTORY_NAME, fileName);
      if (file.exists) await file.move(destination);
    }
  },

  async deleteQuarantinedFiles() {
    const directory = new Directory(Paths.document, QUARANTINE_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
