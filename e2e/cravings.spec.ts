import { buildBackup, buildCraving } from "@/test/builders";
import { expect, test } from "./support/fixtures";

test("the history is current after SOS, and each craving can be added, answered, edited and deleted", async ({
  app,
  page,
  notifications,
}) => {
  const cravingEvents = [
    buildCraving("2026-12-27T19:00:00Z", { intensityBefore: 4, intensityAfter: 2 }),
    buildCraving("2027-01-02T19:00:00Z", { smoked: true }),
    buildCraving("2027-01-03T19:00:00Z", { smoked: null }),
  ];
  const rows = app.getById("craving-row");
  await app.launchWithBackup(buildBackup({ cravingEvents }));
  await app.startDelayTimer();
  await app.clickButton("Close");
  await app.dismissWithEscape();
  await page.goto("/cravings");
  await app.expectFigures({
    "craving-overall": "1 of 2",
    "craving-weeks": "3 cravings in the last 7 days, 1 in the 7 before",
    "craving-hardestTime": /in the evening.*3 of your 4 cravings/,
  });
  await expect(app.getById("craving-intensity")).toHaveCount(0);

  await page.clock.fastForward("05:00");
  await expect.poll(() => notifications.length).toBe(1);
  await page.evaluate(() => window.lastNotification.onclick());
  await app.clickButton("It has eased");
  await app.clickButton("No");
  await app.clickButton("Done");
  await app.expectFigures({ "craving-overall": "2 of 3", "craving-tools": /Delay\s*Got through 2 of 3/ });
  await expect(rows.first()).toHaveText(/Today, 14:0\d · Got through\s*Waited 5 min/);

  await app.clickButton(/Yesterday, 19:00\s*How did this one end\?/);
  await app.waitUntilSheetOpens();
  await app.selectOption("No");
  await app.selectOption("Coffee");
  await page.getByLabel("When: date").fill("2027-01-05");
  await expect(app.getButton("Save")).toBeDisabled();
  await page.getByLabel("When: date").fill("2027-01-01");
  await app.clickButton("Save");
  await expect(rows.nth(2)).toHaveText(/1 Jan, 19:00 · Got through\s*Coffee/);

  await app.clickButton("I got through one");
  await app.expectFigures({ "craving-overall": "4 of 5" });
  await app.clickButton(/Smoked/);
  await app.clickButton("Delete craving");
  await app.expectFigures({ "craving-overall": "4 of 4" });
  await app.waitUntilOverlaysClose();
  await app.getById("toast-action").click();
  await app.expectFigures({ "craving-overall": "4 of 5" });
});
