import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "./database";

export const DATABASE_NAME = "unlit.db";
export const QUARANTINE_DIRECTORY_NAME = "unreadable-databases";

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
      } finally {
        // Finalizing a failed statement rejects too. `getAllAsync` on the database lets that error hide SQLite's own.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
