import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { listDates } from "@/domain/calendar";
import { backupArbitrary, PROPERTY_NOW, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { REFLECTION, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import backupVersion1 from "@/test/fixtures/backup-v1.json";
import fullBackup from "@/test/fixtures/backup-v2.json";
import { generateDatabase } from "@/test/generateDatabase";
import { MemoryDatabaseFile, sqlJs } from "@/test/MemoryDatabaseFile";
import { createTestServices, launchWithBackup, TestApp } from "@/test/TestApp";
import { eraseAllData, pickBackup } from "../backupActions";
import { openEpisode, startDelayTimer } from "../episodeActions";
import { replaceCorruptDatabase } from "../lifecycleActions";

const readReleasedDatabase = (version = 2) => readFileSync(`test/fixtures/database-v${version}.sqlite`);

function launchWithFile(bytes, now = undefined) {
  return new TestApp(createTestServices({ databaseFile: new MemoryDatabaseFile(Buffer.from(bytes)) })).launchAt(now);
}

test.each([1, 2])("the fixture generator reproduces the database of version %i", async (version) => {
  const dumpFile = async (bytes) => {
    const file = new MemoryDatabaseFile(bytes);
    await file.openConnection();
    return [
      file.selectRows("SELECT sql FROM sqlite_schema"),
      file.selectRows("PRAGMA user_version"),
      file.dumpTables(),
    ];
  };
  expect(await dumpFile(await generateDatabase(version))).toEqual(await dumpFile(readReleasedDatabase(version)));
});

test("a version 2 database exports every record", async () => {
  expect(await (await launchWithFile(readReleasedDatabase(2))).exportJson()).toEqual(fullBackup);
});

test("a version 1 database and backup keep every record and their totals", async () => {
  const { trackingPeriods, profileRevisions, savingsGoals, ...unchanged } = backupVersion1;
  for (const app of [await launchWithFile(readReleasedDatabase(1)), await launchWithBackup(backupVersion1)]) {
    expect(await app.exportJson()).toMatchObject({
      ...unchanged,
      version: 2,
      savingsGoals: savingsGoals.map(({ reachedAt, ...goal }) => goal),
      priceRevisions: profileRevisions.map(({ dailyTarget, ...price }) => price),
      targetRevisions: [{ effectiveDate: "2026-12-29", dailyTarget: 10 }],
    });
    expect(app.data.history.periods).toMatchObject(trackingPeriods);
    expect(app.summary).toMatchObject({ streakDays: 5, saved: 5308, spent: 93 });
  }
});

test("migrating any version 1 database gives the same data as restoring its backup", () =>
  fc.assert(
    fc.asyncProperty(backupArbitrary, fc.constantFrom("", "Half a thought", REFLECTION), async (random, reflection) => {
      const backup = {
        ...backupVersion1,
        trackingPeriods: random.trackingPeriods,
        profileRevisions: [
          ...random.profileRevisions,
          { ...random.profileRevisions.at(-1), effectiveDate: "2027-02-11", dailyTarget: null },
        ],
        cigaretteLogs: random.cigaretteLogs.map((log) => ({ ...log, createdAt: log.at })),
        dayMarks: random.dayMarks,
        shieldAttempts: [{ ...backupVersion1.shieldAttempts[0], reflection }],
        savingsGoals: backupVersion1.savingsGoals.map((goal) => ({ ...goal, sortOrder: 9 - goal.sortOrder })),
      };
      const migrated = await launchWithFile(await generateDatabase(1, backup), PROPERTY_NOW);
      const restored = await launchWithBackup(backup, PROPERTY_NOW);
      expect({ ...(await migrated.exportJson()), openedRanges: [] }).toEqual({
        ...(await restored.exportJson()),
        openedRanges: [],
      });
    }),
    PROPERTY_OPTIONS
  ));

test("an absence that was unanswered in version 1 is still asked about", async () => {
  const device = { lastOpenedDate: "2027-01-20", absenceFirstDate: "2027-01-05", absenceLastDate: "2027-01-11" };
  const app = await launchWithFile(await generateDatabase(1, backupVersion1, device), "2027-01-20T12:00:00Z");
  expect(app.summary.dayQuestions[0]).toEqual({ mode: "quit", dates: listDates("2027-01-05", "2027-01-11") });
});

test.each([
  ["a statement that fails midway", "CREATE TABLE promptDismissals (value)", () => false, "migrationFailed"],
  ["no space to commit", "", (sql) => sql === "COMMIT", "storageFull"],
])(
  "a migration with %s leaves the file untouched and is not reported as damage",
  async (_name, setupSql, shouldFail, status) => {
    const source = new (await sqlJs).Database(readReleasedDatabase(1));
    source.exec(setupSql);
    const bytes = Buffer.from(source.export());
    const databaseFile = Object.assign(new MemoryDatabaseFile(Buffer.from(bytes)), { shouldFail });
    const app = await new TestApp(createTestServices({ databaseFile })).launchAt();
    expect(app.state).toMatchObject({ status, data: null });
    expect(bytes.equals(databaseFile.engine.export())).toBe(true);
  }
);

test.each([
  [730_000, null],
  [80_000, "x".repeat(500)],
])("an export of %i entries that would exceed the restore limit is refused", async (logCount, note) => {
  const app = await launchWithBackup();
  app.services.databaseFile.selectRows(
    `WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter LIMIT ?)
     INSERT INTO cigaretteLogs (id, at, localDate, note, pricePerCig, createdAt) SELECT value, ?, '2027-01-04', ?, 0.425, ? FROM counter`,
    [logCount, THREE_DAYS_AFTER_QUIT, note, THREE_DAYS_AFTER_QUIT]
  );
  await expect(app.exportJson()).rejects.toMatchObject({ code: "exportTooLarge", values: { max: 50 } });
  expect(app.services.backupFiles.shareFile).not.toHaveBeenCalled();
});

test("export, erase, restore and export again yields the same data for every table", async () => {
  const app = await launchWithBackup(fullBackup);
  const tables = app.services.databaseFile.dumpTables();
  expect(Object.keys(tables).filter((name) => tables[name].length === 0 || !(name in fullBackup))).toEqual([
    "deviceState",
  ]);
  const exported = await app.exportJson();
  expect(exported).toEqual(fullBackup);
  await app.runAction(eraseAllData);
  await app.restoreJson(exported);
  expect(await app.exportJson()).toEqual(fullBackup);
});

test("erasing leaves no rows, note text, notifications, cached files or widget data", async () => {
  const app = await launchWithBackup(fullBackup);
  const { databaseFile, notifier, backupFiles, widgetPublisher } = app.services;
  await app.logCigarette();
  await app.runAction(openEpisode);
  await app.runAction(startDelayTimer);
  expect(Object.keys(notifier.scheduled).length).toBeGreaterThan(1);

  await app.runAction(eraseAllData);
  expect(Object.values(databaseFile.dumpTables()).flat()).toEqual([]);
  expect(Buffer.from(databaseFile.engine.export()).toString()).not.toMatch(/friends|To run again|leave the table/);
  expect(notifier.scheduled).toEqual({});
  expect(backupFiles.deleteCachedFiles).toHaveBeenCalledTimes(1);
  expect(widgetPublisher.published.getState().snapshot).toMatchObject({ count: 0, logUrl: "quitapp://log" });
});

test("a file over 50 MB is refused without being read", async () => {
  const app = await launchWithBackup();
  const readText = jest.fn();
  app.services.backupFiles.pickFile.mockResolvedValue({ byteCount: 50 * 1024 * 1024 + 1, readText });
  await expect(app.runAction(pickBackup)).rejects.toMatchObject({ code: "backupTooLarge", values: { max: 50 } });
  expect(readText).not.toHaveBeenCalled();
});

test("a write to a readable file changes its bytes", async () => {
  const app = await launchWithFile(readReleasedDatabase());
  await app.logCigarette();
  expect(readReleasedDatabase().equals(app.services.databaseFile.initialBytes)).toBe(false);
});

test.each([
  ["a damaged header", (bytes) => bytes.fill(7, 0, 100), "corrupt"],
  ["damaged pages", (bytes) => bytes.fill(7, 8192, 32_768), "corrupt"],
  ["a missing second half", (bytes) => bytes.subarray(0, bytes.length / 2), "corrupt"],
  ["a newer schema version", (bytes) => bytes.fill(99, 63, 64), "newerVersion"],
])("unreadable data is not overwritten: %s", async (_name, damageFile, status) => {
  for (const version of [1, 2]) {
    const bytes = damageFile(readReleasedDatabase(version));
    const app = await launchWithFile(bytes);
    expect(app.state).toMatchObject({ status, data: null });
    expect(bytes.equals(app.services.databaseFile.initialBytes)).toBe(true);
  }
});

test("a corrupt file that is set aside stays until all data is erased", async () => {
  const app = await launchWithFile(readReleasedDatabase().fill(7, 0, 100));
  await app.runAction(replaceCorruptDatabase);
  await app.restoreJson(fullBackup);
  expect(app.services.databaseFile.quarantinedFiles).toHaveLength(1);
  await app.runAction(eraseAllData);
  expect(app.services.databaseFile.quarantinedFiles).toEqual([]);
});
