import { buildBackup, buildGoals, buildLogs, buildReducerBackup } from "@/test/builders";
import { expect, test } from "./support/fixtures";

async function saveAndOpenHome(app, expectedConfirmation = null) {
  await app.clickButton("Save");
  if (expectedConfirmation) {
    await app.expectText(expectedConfirmation);
    await app.confirmDialog();
  }
  await app.openTab("home");
}

test("one user contemplates, cuts down, quits, meets a price rise, relapses and tries again", async ({ app }) => {
  test.slow();
  await app.launchApp("2027-01-01T10:00:00Z");
  await app.fillOnboarding("Thinking about it", "10");
  await app.clickButton("Save");
  await app.logCigarette("Coffee");

  await app.relaunchAt("2027-01-02T10:00:00Z");
  await app.openSetting("Approach");
  await app.selectOption(/^Cutting down/);
  await app.getField("Daily target").fill("5");
  await saveAndOpenHome(app);
  await app.logCigarette();
  await app.logCigarette();

  await app.relaunchAt("2027-01-04T10:00:00Z");
  await app.expectFigures({ "streak-days": "2", "money-saved": "€19.00", "lung-score": "68" });
  await app.openSetting("Approach");
  await app.selectOption(/^Stopping completely/);
  await saveAndOpenHome(app);

  await app.relaunchAt("2027-01-09T10:00:00Z");
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("12");
  await saveAndOpenHome(app);
  await app.expectFigures({ "streak-days": "7", "money-saved": "€69.00", "lung-score": "68" });

  for (const day of ["11", "12", "13"]) {
    await app.relaunchAt(`2027-01-${day}T10:00:00Z`);
    await app.logCigarette("Stress");
  }
  await app.relaunchAt("2027-01-14T10:00:00Z");
  await app.clickButton("Pick a new quit date");
  await app.selectOption("In a week");
  await saveAndOpenHome(app);

  await app.relaunchAt("2027-01-23T10:00:00Z");
  await app.expectFigures({ "streak-days": "2", "money-saved": "€151.20", "money-spent": "€3.30" });
  await app.expectText("€24.00 since your quit date");
  await app.expectText("Longest streak 9 days · 9 smoke-free days");
  const backup = await app.exportBackup();
  expect(backup.trackingPeriods.map(({ mode, endDate }) => [mode, endDate])).toEqual([
    ["contemplate", "2027-01-02"],
    ["reduce", "2027-01-04"],
    ["quit", "2027-01-14"],
    ["quit", null],
  ]);
  expect(backup.cigaretteLogs.map((log) => log.pricePerCig)).toEqual([0.5, 0.5, 0.5, 0.6, 0.6, 0.6]);
});

test("a price correction shows Saved before and after, and reprices the logs", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-02", 2) }));
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("10");
  await app.selectOption(/^Correct a mistake/);
  await saveAndOpenHome(app, "From €24.65 to €29.00");
  await app.expectFigures({ "money-saved": "€29.00", "money-spent": "€1.00" });
});

test("correcting the quit date shows the streak before and after", async ({ app }) => {
  await app.launchWithBackup();
  await app.openSetting("Quit date");
  await app.selectOption("A week ago");
  await saveAndOpenHome(app, "From 3 days to 7 days");
  await app.expectFigures({ "streak-days": "7", "money-saved": "€59.50" });
});

test("a target that today already exceeds starts tomorrow", async ({ app }) => {
  await app.launchWithBackup(buildReducerBackup(10, { cigaretteLogs: buildLogs("2027-01-04", 4) }));
  await app.openSetting("Daily target");
  await app.getField("Daily target").fill("0");
  await saveAndOpenHome(app);
  await app.expectText("4 of 10 today");
  await app.expectText("Your target of 0 starts tomorrow.");
});

test("a currency change converts every amount at the given rate", async ({ app }) => {
  await app.launchWithBackup(
    buildBackup({ cigaretteLogs: buildLogs("2027-01-02", 2), savingsGoals: buildGoals({ Bike: 400 }) })
  );
  await app.openSetting("Currency");
  await app.selectCurrency("pound brit", "British Pound");
  await app.getField("1 EUR in GBP").fill("0,8");
  await saveAndOpenHome(app, "From €24.65 to £19.72");
  await app.expectFigures({ "money-saved": "£19.72", "money-spent": "£0.68" });
  await app.openTab("goals");
  await app.expectText("£19.72 of £320.00");
});

test.describe("after an absence", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchWithBackup(buildBackup({ savingsGoals: buildGoals({ Book: 60 }) }));
    await app.relaunchAt("2027-01-12T10:00:00Z");
    await app.expectText("You were away from 5 January to 11 January.");
    await page.clock.runFor(2000);
    await expect(app.getById("celebration")).toHaveCount(0);
  });

  test("confirming the days releases the celebration, and is not asked again", async ({ app, page }) => {
    await app.clickButton("Yes, count them");
    await app.expectFigures({ celebration: /Book/ });
    await page.reload();
    await app.expectFigures({ "streak-days": "11" });
    await expect(page.getByText("Welcome back")).toHaveCount(0);
  });

  test("having smoked ends the period at the first absent date and reopens the goal", async ({ app }) => {
    await app.clickButton("I smoked as before");
    await saveAndOpenHome(app, "From €93.50 to €34.00");
    await app.expectFigures({ "streak-days": "0", "money-saved": "€34.00", "active-goal": /Book\s*56%/ });
  });
});
