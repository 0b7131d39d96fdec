import {
  buildBackup,
  buildCraving,
  buildCurrentBackup,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
} from "@/test/builders";
import { expect, test } from "./support/fixtures";

test("Stats labels unconfirmed days, and follows a log saved on another tab", async ({ app }) => {
  await app.launchWithBackup(buildReduceBackup(10, { cigaretteLogs: buildLogs("2027-01-03", 4) }));
  await app.openTab("stats");
  await app.openTab("home");
  await app.logCigarette("Social");
  await app.openTab("stats");
  await expect(app.getById("daily-chart")).toHaveAccessibleName(
    /2 January: Unconfirmed. 3 January: 4 of 10 cigarettes. 4 January: 1 of 10/
  );
  await expect(app.getById("weekly-chart")).toHaveAccessibleName(
    /28 Dec · 2 days unconfirmed · 4 days not tracked: €1.70. 4 Jan: €0.43$/
  );
  await app.expectText("5 cigarettes over 2 recorded days");
  await app.expectFigures({ "daily-chart": /–\sThu\?\sFri\?\sSat4\sSun1\sMon$/, "trigger-row": /Social\s*1 · 100%/ });
  await app.expectText(/3 Jan\D+4 Jan\. Of the cigarettes/);
  await app.selectOption("30 days");
  await app.clickButton("Show each day");
  await app.expectText("4 of 10 cigarettes");
  await app.openTab("recovery");
  await app.expectText("Starts from your quit date.");
});

test("Stats shows the days and weeks before the first launch as not tracked", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ trackingPeriods: [buildPeriod("contemplate", "2027-01-04")] }));
  await app.openTab("stats");
  await app.expectText("Log a cigarette or a craving to see patterns.");
  await app.openTab("home");
  await app.logCigarette();
  await app.openTab("stats");
  await expect(app.getById("daily-chart")).toHaveAccessibleName(/^([^:]+: Not tracked\. ){6}4 January: 1 cigarette$/);
  await expect(app.getById("weekly-chart")).toHaveAccessibleName(/^([^:]+: Not tracked\. ){7}4 Jan: €0.43$/);
});

test("Stats opens on a quitter's smoke-free days and weekly savings", async ({ app }) => {
  const cravingEvents = [buildCraving("2027-01-02T10:00:00Z", { trigger: "boredom" })];
  await app.launchWithBackup(buildBackup({ cravingEvents }), "2027-01-13T14:00:00Z");
  await app.openTab("stats");
  await app.expectFigures({ "smoke-free-total": "12", "craving-trigger-row": /Boredom\s*1 · 100%/ });
  await app.expectText("10 days and €85.00 of this are unconfirmed.");
  await expect(app.getById("weekly-savings-chart")).toBeInViewport({ ratio: 1 });
  await expect(app.getById("weekly-savings-chart")).toHaveAccessibleName(
    / 4 Jan · 7 smoke-free days · 7 days unconfirmed: €59.50/
  );
});

test("Recovery opens with the next milestone in view, and a double tap checks off one milestone", async ({ app }) => {
  await app.launchWithBackup(buildCurrentBackup(), "2028-03-01T14:00:00Z");
  await app.openTab("recovery");
  const rows = app.getById("milestone-row");
  const nextRow = rows.filter({ hasText: "Next, in" });
  await expect(rows).toHaveCount(21);
  await expect(nextRow).toContainText("2 years");
  await expect(nextRow).toBeInViewport({ ratio: 1 });
  await app.doubleTap(rows.first().getByRole("checkbox"));
  await expect(rows.filter({ hasText: "Checked" })).toHaveText([/20 minutes/]);
  await expect(rows.first()).toBeInViewport();
  await app.openTab("home");
  await app.openTab("recovery");
  await expect(nextRow).toBeInViewport({ ratio: 1 });
  await expect(rows.filter({ hasText: "Checked" })).toHaveCount(1);
});

test("after a cigarette, Recovery says that the first milestones start again", async ({ app, page }) => {
  await app.launchWithBackup(buildBackup(), "2027-01-01T19:00:00Z");
  await app.openTab("recovery");
  await app.openTab("home");
  await app.logCigarette();
  await app.openTab("recovery");
  await expect(
    page.getByText("These times count from your quit date. The first ones start again after a cigarette.")
  ).toBeInViewport({ ratio: 1 });
  await expect(app.getById("milestone-row").filter({ hasText: "Next, in" })).toBeInViewport({ ratio: 1 });
  const restartedRows = app.getById("milestone-row").filter({ hasText: "started again" });
  await expect(restartedRows).toHaveText([/20 minutes/, /8 hours/, /12 hours/]);
  await page.clock.fastForward("00:25:00");
  await expect(restartedRows).toHaveText([/8 hours/, /12 hours/]);
});
