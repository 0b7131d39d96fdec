import { readFile } from "node:fs/promises";
import { generateSampleBackup } from "@/dev/sampleData";
import { serializeBackup } from "@/domain/backupFile";
import { buildBackup, buildLogs, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import { AppDriver } from "./support/AppDriver";
import { overwriteDatabaseBytes, readDatabaseFile, readStoredFiles, USER_VERSION_OFFSET } from "./support/browser";
import { expect, test } from "./support/fixtures";

test("a reload during a restore leaves the old data or the new, never a mix", async ({ app, page }) => {
  await app.launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-02", 300, { note: "Old" }) }));
  const oldData = { ...(await app.exportBackup()), exportedAt: expect.any(String) };
  const options = { mode: "reduce", dayCount: 2000, logCount: 40_000, cravingCount: 0, goalCount: 0 };
  const newData = generateSampleBackup(options, THREE_DAYS_AFTER_QUIT);
  await app.chooseBackupFile(serializeBackup(newData, THREE_DAYS_AFTER_QUIT));
  await app.confirmDialog();
  // By 40%, SQLite has spilled uncommitted pages into the file.
  await page.waitForFunction(() =>
    /[4-9]\d%/.test(document.querySelector("[data-testid=backup-progress]")?.textContent)
  );
  await page.reload();
  const exported = await app.exportBackup();
  expect(exported).toMatchObject(exported.profile.id === oldData.profile.id ? oldData : newData);
});

test("a write is atomic across a reload", async ({ app, page }) => {
  await app.launchWithBackup();
  for (const delayMs of [0, 2, 5, 10, 20]) {
    await app.getById("log-open").click();
    await app.waitUntilSheetOpens();
    const reloaded = page.waitForEvent("load");
    await app.getById("log-save").evaluate((button, timeout) => {
      button.click();
      setTimeout(() => location.assign("/"), timeout);
    }, delayMs);
    await reloaded;
  }
  const count = Number(await app.getById("today-count").textContent());
  await app.expectFigures({ "money-spent": `€${(Math.round(count * 42.5) / 100).toFixed(2)}` });
  expect((await app.exportBackup()).cigaretteLogs).toHaveLength(count);
});

test("a corrupt database is explained, left untouched, and quarantined only on request", async ({ app, page }) => {
  await app.launchWithBackup();
  await overwriteDatabaseBytes(page, 0, Array(100).fill(7));
  const corrupt = await readDatabaseFile(page);
  await page.goto("/");
  await app.expectText("Your data couldn't be read");
  expect(await readDatabaseFile(page)).toEqual(corrupt);

  await app.clickButton("Set it aside and continue");
  await app.confirmDialog();
  await app.restoreBackup(buildBackup());
  const copies = (await readStoredFiles(page)).filter(({ text }) => text === corrupt.text);
  expect(copies.map(({ path }) => path)).toEqual([expect.stringMatching(/^unreadable-databases/)]);
});

test("a database from a newer version is explained and left untouched", async ({ app, page }) => {
  await app.launchWithBackup();
  await overwriteDatabaseBytes(page, USER_VERSION_OFFSET, [0, 0, 0, 99]);
  const newer = await readDatabaseFile(page);
  await page.goto("/");
  await app.clickButton("Try again");
  await app.expectText("Update Unlit to open it.");
  expect(await readDatabaseFile(page)).toEqual(newer);
});

test("after a failed migration the file is untouched, SOS works, and the error log names the cause", async ({
  app,
  page,
}) => {
  await app.launchWithBackup();
  // The tables already have the current schema, so the migration from version 1 fails.
  await overwriteDatabaseBytes(page, USER_VERSION_OFFSET, [0, 0, 0, 1]);
  const original = await readDatabaseFile(page);
  await page.goto("/");
  await app.expectText("The update didn't finish");
  await expect(app.getButton("Set it aside and continue")).toHaveCount(0);

  await app.startDelayTimer();
  await page.clock.fastForward("01:00");
  await app.expectFigures({ "delay-remaining": /^3:5/ });
  await app.getById("sos-tab-tip").click();
  await expect(app.getById("tip-text")).toBeVisible();
  await app.getById("sos-close").click();

  const [download] = await Promise.all([page.waitForEvent("download"), app.clickButton(/^Share the error log/)]);
  const [firstLine] = JSON.parse(await readFile(await download.path(), "utf8"));
  expect(firstLine).toMatch(/loadApp: DatabaseOpenError migrationFailed .* caused by Error/);
  expect(await readDatabaseFile(page)).toEqual(original);
});

test("a second tab waits for the first, then shows its writes", async ({ app, page, context }) => {
  await app.launchWithBackup();
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.page.goto("/");
  await secondApp.expectText("Unlit is open in another tab");
  await app.logCigarette();
  await page.close();
  await secondApp.clickButton("Try again");
  await secondApp.expectFigures({ "today-count": "1" });
});

test("a slow launch is not mistaken for a second tab", async ({ app, page }) => {
  // Every timeout expires before the main thread handles the first answer from the lock manager.
  await page.addInitScript(() => (AbortSignal.timeout = () => AbortSignal.abort()));
  await app.launchApp();
  await app.expectText("Where are you right now?");
});

test("a clock set backward hides later days without losing them", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.logCigarette();
  await page.clock.setSystemTime("2027-01-02T14:00:00Z");
  await app.expectFigures({ "today-count": "0", "streak-days": "1", "money-saved": "€8.50", "money-spent": "€0.43" });
  await page.clock.setSystemTime("2027-01-04T15:00:00Z");
  await app.expectFigures({ "today-count": "1", "streak-days": "3", "money-saved": "€25.08" });
});

test("every feature works offline after load", async ({ app, page, context }) => {
  await app.launchWithBackup();
  await page.reload();
  await app.expectFigures({ "streak-days": "3" });
  await context.setOffline(true);

  await app.logCigarette("Stress");
  await app.clickButton("Shield my streak");
  await app.clickButton("I took my walk");
  await app.clickButton("Back");
  await app.startDelayTimer();
  await app.getById("sos-tab-tip").click();
  await app.clickButton("It has passed");
  await app.clickButton("No");
  await app.clickButton("Done");
  await app.openTab("goals");
  await app.clickButton("Add goal");
  await app.saveGoalForm("Bike", "400");
  await app.openTab("stats");
  await app.expectText("Top triggers");
  await app.openTab("recovery");
  await page.getByRole("checkbox").first().click();
  const backup = await app.exportBackup();
  await app.openSetting("Erase all data");
  await app.clickButton("Continue");
  await app.clickButton("Erase");
  await app.expectText("Where are you right now?");
  await app.restoreBackup(backup);
  await app.expectFigures({ "today-count": "1", "active-goal": /Bike/ });
});
