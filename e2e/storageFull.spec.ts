import { readFileSync } from "node:fs";
import { generateSampleBackup } from "@/dev/sampleData";
import { serializeBackup } from "@/domain/backupFile";
import { THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import { overwriteDatabaseBytes, readDatabaseFile } from "./support/browser";
import { PRODUCTION_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

/** Limits the site's storage to `quotaSize` bytes. Resolves to the function that removes the limit. */
async function limitStorage(page, quotaSize = 1) {
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: PRODUCTION_URL, quotaSize });
  return () => session.send("Storage.overrideQuotaForOrigin", { origin: PRODUCTION_URL });
}

test("with 0 bytes free, the app opens with SOS and export, and saves again once space is freed", async ({
  app,
  page,
}) => {
  await app.launchWithBackup();
  await app.logCigarette();
  const removeLimit = await limitStorage(page);
  await app.relaunchAt("2027-01-05T14:00:00Z");
  await app.expectFigures({ "today-count": "0" });
  expect((await app.exportBackup()).cigaretteLogs).toHaveLength(1);

  await app.openTab("home");
  await app.startDelayTimer();
  await page.clock.fastForward("01:00");
  await app.expectFigures({ "delay-remaining": /^3:5/ });

  await page.goto("/log");
  await app.getById("log-save").click();
  await app.expectText("Your device's storage is full.");
  await removeLimit();
  await app.saveLogSheet();
  await app.expectFigures({ "today-count": "1" });
});

test("a restore that runs out of space is rolled back, and later writes succeed", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.logCigarette();
  const { cigaretteLogs } = await app.exportBackup();
  const removeLimit = await limitStorage(page, 3_000_000);
  const options = { mode: "reduce", dayCount: 1000, logCount: 20_000, cravingCount: 0, goalCount: 0 };
  await app.chooseBackupFile(
    serializeBackup(generateSampleBackup(options, THREE_DAYS_AFTER_QUIT), THREE_DAYS_AFTER_QUIT)
  );
  await app.confirmDialog();
  await app.expectText("Your device's storage is full.");
  await app.clickButton("Cancel");

  await removeLimit();
  await app.openTab("home");
  await app.logCigarette();
  await page.goto("/");
  const exportedLogs = (await app.exportBackup()).cigaretteLogs;
  expect(exportedLogs).toHaveLength(2);
  expect(exportedLogs).toContainEqual(cigaretteLogs[0]);
});

test("a migration without space leaves the file untouched, and runs once space is freed", async ({ app, page }) => {
  await app.launchWithBackup();
  await overwriteDatabaseBytes(page, 0, [...readFileSync("test/fixtures/database-v1.sqlite")]);
  const original = await readDatabaseFile(page);
  const removeLimit = await limitStorage(page);
  await page.goto("/");
  await app.expectText("Your device's storage is full");
  expect(await readDatabaseFile(page)).toEqual(original);
  await removeLimit();
  await app.clickButton("Try again");
  expect((await app.exportBackup()).cigaretteLogs).not.toHaveLength(0);
});

test("a first launch without space says so, and succeeds once space is freed", async ({ app, page }) => {
  const removeLimit = await limitStorage(page);
  await app.launchApp();
  await app.expectText("Your device's storage is full");
  await removeLimit();
  await app.clickButton("Try again");
  await app.expectText("Where are you right now?");
});
