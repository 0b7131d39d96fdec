import { readFileSync } from "node:fs";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { MemoryDatabaseFile } from "@/test/MemoryDatabaseFile";
import { createTestServices, launchWithBackup, TestApp } from "@/test/TestApp";
import { eraseAllData, pickBackup } from "../backupActions";
import { startDelayTimer } from "../cravingActions";
import { replaceCorruptDatabase } from "../lifecycleActions";

const readReleasedDatabase = () => readFileSync("test/fixtures/database-v1.sqlite");

function launchWithFile(bytes) {
  return new TestApp(createTestServices({ databaseFile: new MemoryDatabaseFile(Buffer.from(bytes)) })).launchAt();
}

test("a database of schema version 1 opens whole", async () => {
  expect(await (await launchWithFile(readReleasedDatabase())).exportJson()).toEqual(fullBackup);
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
  await app.runAction(startDelayTimer);
  expect(Object.keys(notifier.scheduled)).toHaveLength(3);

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
  const bytes = damageFile(readReleasedDatabase());
  const app = await launchWithFile(bytes);
  expect(app.state).toMatchObject({ status, data: null });
  expect(bytes.equals(app.services.databaseFile.initialBytes)).toBe(true);
});

test("a corrupt file that is set aside stays until all data is erased", async () => {
  const app = await launchWithFile(readReleasedDatabase().fill(7, 0, 100));
  await app.runAction(replaceCorruptDatabase);
  await app.restoreJson(fullBackup);
  expect(app.services.databaseFile.quarantinedFiles).toHaveLength(1);
  await app.runAction(eraseAllData);
  expect(app.services.databaseFile.quarantinedFiles).toEqual([]);
});
