import {
  DatabaseOpenError,
  isFileDamageError,
  type Database,
  type DatabaseFile,
  type DatabaseOpenFailure,
  type SqlConnection,
} from "./database";
import { migrateSchema } from "./migrations";
import { createTaskQueue } from "./taskQueue";

const SCHEMA_MISMATCH_MESSAGE = /no such (table|column)|already exists/;

function serializeConnection(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    close: () => enqueueTask(() => connection.close()),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript("BEGIN");
        try {
          const result = await task(connection);
          await connection.executeScript("COMMIT");
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as SQLITE_FULL, and then rejects ROLLBACK.
          await connection.executeScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Opens and migrates the database. A file that is corrupt, newer or fails to migrate is closed unchanged. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const database = serializeConnection(await file.openConnection());
  try {
    // Deleted notes are overwritten with zeros instead of remaining in free pages.
    await database.executeScript("PRAGMA secure_delete = ON");
    await migrateSchema(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export function classifyOpenFailure(error: unknown): DatabaseOpenFailure {
  if (error instanceof DatabaseOpenError) return error.failure;
  return isFileDamageError(error) || SCHEMA_MISMATCH_MESSAGE.test(String(error)) ? "corrupt" : "unavailable";
}
