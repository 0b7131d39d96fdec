import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "./database";
import type { TaskQueue } from "./taskQueue";

export const DATABASE_NAME = "unlit.db";
export const QUARANTINE_DIRECTORY_NAME = "unreadable-databases";

/** SQLITE_IOERR and SQLITE_CANTOPEN, which hide the file system's own error. */
const FILE_ERROR_PATTERN = /disk I\/O error|unable to open database/;

interface ConnectionOptions {
  /** Runs every call, and so decides whether calls may overlap. */
  scheduleCall: TaskQueue;
  /** Tells whether a lack of space explains the file error that has just occurred. */
  isStorageFull(): boolean;
}

export async function openExpoConnection({ scheduleCall, isStorageFull }: ConnectionOptions): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return scheduleCall(call).catch((cause: unknown) => {
      const isFull = FILE_ERROR_PATTERN.test(String(cause)) && isStorageFull();
      throw isFull ? new Error("database or disk is full", { cause }) : cause;
    });
  }

  function executeStatement<Row>(sql: string, parameters: SqlValue[], returnsRows: boolean): Promise<Row[]> {
    return runCall(async () => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return returnsRows ? await result.getAllAsync() : [];
      } finally {
        // Finalizing a failed statement rejects too. The database's `runAsync` and `getAllAsync` let that error
        // replace SQLite's own, which names the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    });
  }

  return {
    executeScript: (sql) => runCall(() => database.execAsync(sql)),
    runStatement: async (sql, parameters = []) => void (await executeStatement(sql, parameters, false)),
    queryRows: (sql, parameters = []) => executeStatement(sql, parameters, true),
    close: () => runCall(() => database.closeAsync()),
  };
}
