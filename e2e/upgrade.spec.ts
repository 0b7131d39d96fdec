import { readFileSync } from "node:fs";
import backupVersion1 from "@/test/fixtures/backup-v1.json";
import backupVersion2 from "@/test/fixtures/backup-v2.json";
import { overwriteDatabaseBytes } from "./support/browser";
import { expect, test } from "./support/fixtures";

test.use({ timezoneId: "Asia/Tokyo" });

test("a version 1 database opens with its totals and records", async ({ app, page }) => {
  await app.launchWithBackup();
  await overwriteDatabaseBytes(page, 0, [...readFileSync("test/fixtures/database-v1.sqlite")]);
  await page.goto("/");
  await app.expectFigures({ "streak-days": "5", "money-saved": "€53.08", "money-spent": "€0.93" });
  const { profile, cigaretteLogs, shieldAttempts, copingPlans } = backupVersion1;
  expect(await app.exportBackup()).toMatchObject({
    version: 2,
    profile,
    cigaretteLogs,
    shieldAttempts,
    copingPlans,
    cravingEvents: [{ at: "2027-01-02T16:00:00.000Z", localDate: "2027-01-03" }, { localDate: "2027-01-03" }],
  });
});

test("the restore dialog counts cigarettes, not entries, and no deleted goal", async ({ app }) => {
  await app.launchApp();
  await app.chooseBackupFile(backupVersion2);
  await app.expectText("11 logged cigarettes, 2 cravings and 3 goals");
});
