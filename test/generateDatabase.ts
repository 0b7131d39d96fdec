import { readFileSync } from "node:fs";
import { MIGRATIONS } from "@/db/migrations";
import { sqlJs } from "./MemoryDatabaseFile";

const SHARED_DEVICE_COLUMNS = { id: 1, widgetToken: "de1c19024116b9da368722cf71b02866", timerRound: 0 };

/** The `deviceState` row of each version. A backup does not contain it. */
const DEVICE_ROWS = {
  1: { ...SHARED_DEVICE_COLUMNS, lastOpenedDate: "2027-01-04" },
  2: { ...SHARED_DEVICE_COLUMNS, lastExportAt: "2027-01-03T09:00:00.000Z", episodeCount: 2 },
};

function readBackupFixture(version) {
  return JSON.parse(readFileSync(`test/fixtures/backup-v${version}.json`, "utf8"));
}

/** Returns the bytes of a database of schema `version` that holds the rows of `backup`, which has the same version. */
export async function generateDatabase(version, backup = readBackupFixture(version), deviceColumns = {}) {
  const database = new (await sqlJs).Database();
  database.exec(`${MIGRATIONS.slice(0, version).join("")} PRAGMA user_version = ${version}`);
  const tables = { ...backup, profile: [backup.profile], deviceState: [{ ...DEVICE_ROWS[version], ...deviceColumns }] };
  for (const [name, rows] of Object.entries(tables).filter(([, value]) => Array.isArray(value))) {
    for (const row of rows) {
      const columns = Object.keys(row).map((column) => `"${column}"`);
      database.run(`INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => "?")})`, Object.values(row));
    }
  }
  return database.export();
}
