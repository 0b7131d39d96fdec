import { CREATE_VERSION_1 } from "@/db/schema/version1";
import { UPGRADE_TO_VERSION_2 } from "@/db/schema/version2";
import { DatabaseOpenError, isFileDamageError, type Database, type SqlExecutor } from "./database";

/** `MIGRATIONS[n]` upgrades schema version n to n + 1. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [CREATE_VERSION_1, UPGRADE_TO_VERSION_2];

async function applyMigrations(transaction: SqlExecutor, fromVersion: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(fromVersion)) await transaction.executeScript(migration);
  await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Upgrades the schema in one transaction, so that a failure leaves the file as it was. */
export async function migrateSchema(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.queryRows<{ user_version: number }>("PRAGMA user_version");
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new DatabaseOpenError(
      "newerVersion",
      `user_version ${version} exceeds supported version ${MIGRATIONS.length}`
    );
  }
  try {
    await database.runTransaction((transaction) => applyMigrations(transaction, version));
  } catch (error) {
    if (version === 0 || isFileDamageError(error)) throw error;
    throw new DatabaseOpenError("migrationFailed", `migration from user_version ${version} failed`, { cause: error });
  }
}

export async function recreateSchema(transaction: SqlExecutor): Promise<void> {
  const tables = await transaction.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'"
  );
  await transaction.executeScript(tables.map(({ name }) => `DROP TABLE "${name}";`).join(""));
  await applyMigrations(transaction, 0);
}
