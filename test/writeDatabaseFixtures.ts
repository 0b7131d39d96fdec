/** Writes the database fixture of each schema version that has none. A released fixture is never overwritten. */
import { existsSync, writeFileSync } from "node:fs";
import { MIGRATIONS } from "@/db/migrations";
import { generateDatabase } from "./generateDatabase";

async function writeMissingFixtures() {
  for (let version = 1; version <= MIGRATIONS.length; version++) {
    const path = `test/fixtures/database-v${version}.sqlite`;
    const isMissing = !existsSync(path);
    if (isMissing) writeFileSync(path, await generateDatabase(version));
    console.log(`${path}: ${isMissing ? "written" : "exists"}`);
  }
}

void writeMissingFixtures();
