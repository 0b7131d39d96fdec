import { listDates } from "@/domain/calendar";
import {
  buildBackup,
  buildCompletedShield,
  buildContemplateBackup,
  buildCurrentBackup,
  buildGoals,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
  buildRevision,
} from "@/test/builders";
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
  await app.expectFigures({ "streak-days": "2", "money-saved": "€19.00", "lung-score": "66" });
  await app.clickButton("None");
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
  await saveAndOpenHome(app, "You keep 8 smoke-free days and €127.20");

  await app.relaunchAt("2027-01-23T10:00:00Z");
  await app.expectFigures({ "streak-days": "2", "money-saved": "€151.20", "money-spent": "€3.30" });
  await app.expectText("€24.00 since your quit date");
  await app.expectText("Longest streak 9 days · 10 smoke-free days");
  const backup = await app.exportBackup();
  expect(backup.trackingPeriods.map(({ mode, endDate }) => [mode, endDate])).toEqual([
    ["contemplate", null],
    ["reduce", null],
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
  await app.launchWithBackup(buildReduceBackup(10, { cigaretteLogs: buildLogs("2027-01-04", 4) }));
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

test("a mistyped first price can be corrected from the price list, and a later one removed", async ({ app }) => {
  await app.launchWithBackup(
    buildBackup({ profileRevisions: [buildRevision({ packPrice: 85 })] }),
    "2027-01-08T10:00:00Z"
  );
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("8,50");
  await saveAndOpenHome(app);
  await app.expectFigures({ "money-saved": "€595.00" });

  await app.openSetting("Cigarettes and price");
  await app.clickButton(/^Up to 7 January/);
  await expect(app.getButton("Remove this price")).toHaveCount(0);
  await app.getField("Pack price").fill("8,50");
  await app.clickButton("Save");
  await app.expectText("From €595.00 to €59.50");
  await app.confirmDialog();
  await app.clickButton(/^From 8 January/);
  await app.clickButton("Remove this price");
  await app.expectFigures({ "price-row": [/From the start.*€8.50/] });
});

test("a price correction reaches back past a change of target", async ({ app }) => {
  const profileRevisions = [buildRevision({ packPrice: 85, dailyTarget: 10 })];
  await app.launchWithBackup(buildReduceBackup(10, { profileRevisions }), "2027-01-03T10:00:00Z");
  await app.openSetting("Daily target");
  await app.getField("Daily target").fill("8");
  await saveAndOpenHome(app);
  await app.relaunchAt("2027-01-04T10:00:00Z");
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("8,50");
  await app.selectOption(/^Correct a mistake/);
  await saveAndOpenHome(app, "From €255.00 to €25.50");
});

test("on the first day, a new price is offered from today once earlier days have entries", async ({ app, page }) => {
  const cigaretteLogs = [...buildLogs("2026-12-30"), ...buildLogs("2026-12-31")];
  await app.launchWithBackup(buildContemplateBackup({ cigaretteLogs }), "2027-01-01T10:00:00Z");
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("12");
  await expect(page.getByRole("radio", { name: /^From today/ })).toBeChecked();
  await saveAndOpenHome(app);
  await app.expectFigures({ "money-spent": "€0.85" });
});

test("a new attempt loses nothing by default, and moving it to next week does not resume the old one", async ({
  app,
  page,
}) => {
  await app.launchWithBackup(
    buildCurrentBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-03") })),
    "2027-01-20T10:00:00Z"
  );
  await app.openSetting("Quit date");
  await app.selectOption(/^Start a new attempt/);
  await saveAndOpenHome(app, "You keep 18 smoke-free days and €161.08");
  await app.openSetting("Quit date");
  await app.selectOption("In a week");
  await expect(page.getByLabel("Quit date: time")).toHaveValue("07:00");
  await saveAndOpenHome(app);
  await app.relaunchAt("2027-01-26T10:00:00Z");
  await app.expectFigures({ "money-saved": "€161.08" });
});

test("a quit date moved over an earlier period names what it hides, and moving it back restores it", async ({
  app,
  page,
}) => {
  const trackingPeriods = [buildPeriod("reduce", "2027-01-01", "2027-02-10"), buildPeriod("quit", "2027-02-10")];
  const cigaretteLogs = listDates("2027-01-01", "2027-02-09").flatMap((date) => buildLogs(date, 8));
  await app.launchWithBackup(buildReduceBackup(10, { trackingPeriods, cigaretteLogs }), "2027-02-20T10:00:00Z");
  for (const [date, confirmation] of [
    ["2026-02-10", "This hides your time cutting down from 1 January to 9 February."],
    ["2027-02-10", "From 10 days to 50 days"],
  ]) {
    await app.openSetting("Quit date");
    await page.getByLabel("Quit date: date").fill(date);
    await saveAndOpenHome(app, confirmation);
  }
  await app.expectFigures({ "streak-days": "50", "money-saved": "€289.00" });
});

test("a change under a clock set back a year names both dates and loses nothing", async ({ app }) => {
  const backup = buildBackup({
    cigaretteLogs: buildLogs("2027-01-08"),
    shieldAttempts: [buildCompletedShield("2027-01-08")],
  });
  await app.launchWithBackup(backup, "2027-01-12T10:00:00Z");
  await app.relaunchAt("2026-01-12T10:00:00Z");
  await app.openSetting("Approach");
  await app.selectOption(/^Cutting down/);
  await app.getField("Daily target").fill("5");
  await app.clickButton("Save");
  await app.expectText("It says 12 January 2026, but you entered your current plan on 1 January 2027.");
  await app.confirmDialog();
  await app.expectText("You keep 10 smoke-free days and €93.08");
  await app.confirmDialog();
  await app.openTab("home");
  await app.relaunchAt("2027-01-12T11:00:00Z");
  await app.expectFigures({ "streak-days": "11", "money-saved": "€93.08" });
});

test("quitting at 23:55 credits the first day 24 hours later, while Home stays open", async ({ app, page }) => {
  await app.launchApp("2027-01-01T23:55:00Z");
  await app.fillOnboarding("Stopping completely");
  await app.clickButton("Save");
  await app.expectFigures({ "money-saved": "€0.00" });
  await page.clock.fastForward("23:00:00");
  await app.expectFigures({ "streak-days": "1", "money-saved": "€0.00" });
  await page.clock.fastForward("01:02:00");
  await app.expectFigures({ "streak-days": "1", "money-saved": "€8.50" });
});

test("a rate that would make a pack free is refused", async ({ app }) => {
  await app.launchWithBackup();
  await app.openSetting("Currency");
  await app.selectCurrency("jpy", "Japanese Yen");
  await app.getField("1 EUR in JPY").fill("0,0062");
  await app.expectText("At this rate a pack would cost nothing.");
  await expect(app.getButton("Save")).toBeDisabled();
});
