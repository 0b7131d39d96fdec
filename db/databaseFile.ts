import { Directory, File, Paths } from "expo-file-system";
import type { DatabaseFile } from "./database";
import { DATABASE_NAME, openExpoConnection, QUARANTINE_DIRECTORY_NAME } from "./expoConnection";

/** expo-sqlite's default directory, relative to the document directory. */
const SQLITE_DIRECTORY_NAME = "SQLite";

export const databaseFile: DatabaseFile = {
  openConnection: openExpoConnection,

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
