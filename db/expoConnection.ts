import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "./database";

export const DATABASE_NAME = "unlit.db";
export const QUARANTINE_DIRECTORY_NAME = "unreadable-databases";

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
