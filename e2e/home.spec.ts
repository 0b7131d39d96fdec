import { buildCompletedShield, buildPeriod } from "@/test/builders";
import {
  buildContemplateHistory,
  buildDailyLogs,
  buildQuitHistory,
  buildReduceHistory,
  getDayDate,
  getDayInstant,
} from "@/test/homeBuilders";
import { expect, test } from "./support/fixtures";

async function expectAbsent(app, ...testIds) {
  await expect(app.getById("today-count")).toBeVisible();
  for (const testId of testIds) await expect(app.getById(testId)).toHaveCount(0);
}

async function closeCard(app, testId) {
  await app.getById(testId).getByRole("button", { name: "Close" }).click();
}

test("quit mode on days 1, 3, 30 and 100", async ({ app, page }) => {
  await app.launchWithBackup(buildQuitHistory({ profile: { createdAt: getDayInstant(0) } }), getDayInstant(1, "06:30"));
  await app.expectFigures({ "quit-countdown": "30 minutes", preparation: /0 of 4 done/ });
  await page.clock.fastForward("30:00");
  await app.expectFigures({
    "hero-clock": /In progress/,
    "elapsed-time": /^0\smin \d+\ss$/,
    achievement: /You've started/,
  });
  await closeCard(app, "achievement");
  await app.expectFigures({ "daily-note": /^Day 1:/ });

  await app.relaunchAt(getDayInstant(1, "19:00"));
  await app.expectFigures({
    "elapsed-time": "12 h 0 min",
    "streak-days": "0",
    "money-saved": "€0.00",
    "money-pending": "+€4.25 so far · adds at 07:00",
    achievement: /12 hours: Nicotine is clearing/,
    "ready-count": "3",
  });

  await app.relaunchAt(getDayInstant(3, "21:32"));
  await app.expectFigures({
    "hero-streak": /2 day\sstreak/,
    "elapsed-time": "2 d 14 h 32 min",
    "next-milestone": "Next, in 9 hours: Breathing may feel easier",
    "money-saved": "€17.00",
    achievement: /48 hours/,
  });
  await app.clickButton("Mark smoke-free day");
  await app.expectFigures({ "streak-days": "3", achievement: /3 days in a row/ });
  await closeCard(app, "achievement");
  await app.expectFigures({ "daily-note": /^Day 3 is often the hardest/ });

  await app.relaunchAt(getDayInstant(30));
  await app.expectFigures({ "streak-days": "29", "money-saved": "€246.50", achievement: /4 weeks/ });
  await app.relaunchAt(`${getDayDate(100)}T23:58:00+01:00`);
  await app.expectFigures({ "streak-days": "99" });
  await expectAbsent(app, "achievement", "daily-note", "log-quick");
  await page.clock.fastForward("02:00");
  await app.expectFigures({ "streak-days": "100", achievement: /100 days in a row.*1,980 cigarettes not smoked/ });
});

test.describe("at 360×640", () => {
  test.use({ viewport: { width: 360, height: 640 } });
  const shieldedSlip = { cigaretteLogs: buildDailyLogs([1], 5), shieldAttempts: [buildCompletedShield(getDayDate(5))] };
  const cases = [
    ["quit", buildQuitHistory(shieldedSlip), "You keep 15 smoke-free days and €135.15."],
    ["reduce", buildReduceHistory(3, Array(17).fill(3)), "You keep the €115.60 you've saved."],
  ];
  for (const [mode, backup, expectedText] of cases) {
    test(`a slip in ${mode} mode shows the retained progress and the shield offer without scrolling`, async ({
      app,
    }) => {
      await app.launchWithBackup(backup, getDayInstant(17, "22:00"));
      await (mode === "quit" ? app.logCigarette() : app.getById("log-quick").click());
      await expect(app.getById("slip-message")).toContainText(expectedText);
      expect(await app.getById("log-quick-triggers").count()).toBe(0);
      await expect(app.getById("slip-message")).toBeInViewport({ ratio: 1 });
      await expect(app.getById("shield-offer")).toBeInViewport({ ratio: 1 });
    });
  }
});

test("an expired shield is reported once, and three slip days lead to a choice", async ({ app }) => {
  await app.launchWithBackup(buildQuitHistory({ cigaretteLogs: buildDailyLogs([1], 40) }), getDayInstant(41));
  await app.expectFigures({ "streak-days": "39", "elapsed-time": "1 d 3 h 50 min" });
  await app.relaunchAt(getDayInstant(42));
  await app.expectFigures({ "streak-days": "1", "shield-expired": /The days and money you earned are still yours/ });
  await app.expectText("Longest streak 39 days · 40 smoke-free days");
  await app.clickButton("Mark smoke-free day");
  await app.expectFigures({ "streak-days": "2" });
  await app.relaunchAt(getDayInstant(43));
  await expectAbsent(app, "shield-expired");

  for (const dayNumber of [43, 44, 45]) {
    await app.relaunchAt(getDayInstant(dayNumber, "13:00"));
    await app.logCigarette();
  }
  await app.expectFigures({
    "streak-days": "0",
    "slip-message": /You keep 41 smoke-free days/,
    "slip-run": /A hard few days/,
  });
  await app.clickButton("Keep going as I am");
  await expectAbsent(app, "slip-run", "shield-expired", "shield-denial");
  await app.relaunchAt(getDayInstant(46, "12:30"));
  await app.expectFigures({ "hero-clock": /Smoke-free for\s*23\sh/ });
});

test("one tap logs, a second sets the trigger, and an undone entry can be put back", async ({ app, page }) => {
  await app.launchWithBackup(buildReduceHistory(12, []), getDayInstant(1));
  await app.expectFigures({ "streak-days": "0" });
  await expect(app.getButton("Mark smoke-free day")).toBeVisible();
  await page.clock.pauseAt(getDayInstant(1, "12:05"));
  await app.doubleTap(app.getById("log-quick"));
  await app.clickButton("Coffee");
  await app.expectFigures({ "today-count": "1", "elapsed-time": "Just now", "log-quick-triggers": "Logged · Coffee" });
  await expect(app.getButton("Mark smoke-free day")).toHaveCount(0);
  await page.clock.fastForward("01:40:00");
  await app.expectFigures({ "elapsed-time": "1 h 40 min" });
  await expectAbsent(app, "log-quick-triggers");

  await app.getById("log-quick").click();
  await app.expectText("2 of 12 today");
  await app.getById("log-undo").click();
  await app.expectFigures({ "today-count": "1" });
  await expectAbsent(app, "log-quick-triggers");
  await app.getById("toast-action").click();
  await page.clock.resume();
  await app.clickButton("Fri 1 In progress, 2 cigarettes");
  await expect(app.getById("log-row")).toHaveText([/Coffee/, /13:45/]);
});

test("reduce mode on days 3, 30 and 100", async ({ app }) => {
  await app.launchWithBackup(buildReduceHistory(6, [5, 0]), getDayInstant(3));
  await expect(app.getButton("Fri 1 On target, 5 cigarettes")).toBeVisible();
  await expect(app.getButton("Sat 2 Unconfirmed")).toBeVisible();
  await expect(app.getById("unconfirmed-prompt")).toBeVisible();
  await app.expectText("€8.50 unconfirmed");
  await app.expectText("Since your last log");

  await app.relaunchAt(getDayInstant(30, "23:00"));
  await app.openTab("settings");
  await app.restoreBackup(buildReduceHistory(6, Array(100).fill(5)));
  await app.expectFigures({ "streak-days": "29" });
  await app.clickButton("Lower to 5");
  await app.expectText("5 of 5 today");
  await expectAbsent(app, "target-offer");

  await app.relaunchAt(getDayInstant(100, "22:00"));
  await app.expectFigures({ "streak-days": "99", "target-offer": /Set a quit date/ });
  await app.clickButton("Not now");
  await expectAbsent(app, "target-offer");
});

test("contemplate mode shows a streak only when there is one, and the pattern after 3 logged days", async ({ app }) => {
  await app.launchWithBackup(buildContemplateHistory([16, 14, 15]), getDayInstant(3, "23:00"));
  await app.expectFigures({ "today-count": "15", "money-spent": "€19.13" });
  await app.expectText("2 of 3 full days logged");
  await expectAbsent(app, "streak-days", "money-saved", "lung-score", "pattern-card");

  await app.relaunchAt(getDayInstant(30));
  await app.expectFigures({ "daily-average": "15", "yearly-cost": "€2,327", "money-spent": "€19.13" });
  await app.expectText("Most between 19:00 and 22:00, often with coffee.");
  await app.relaunchAt(getDayInstant(100));
  await app.clickButton("Mark smoke-free day");
  await app.expectFigures({ "streak-days": "1" });
  await app.getById("log-quick").click();
  await app.expectFigures({ "today-count": "1", "daily-average": "15" });
  await expectAbsent(app, "streak-days", "shield-offer", "shield-denial");
});

test("each step of the preparation list is checked off when it is done", async ({ app, page }) => {
  const trackingPeriods = [buildPeriod("reduce", getDayDate(1), getDayDate(10)), buildPeriod("quit", getDayDate(10))];
  await app.launchWithBackup(buildReduceHistory(12, [9, 9], { trackingPeriods }), getDayInstant(3));
  await app.expectFigures({ "quit-countdown": "7 days", preparation: /You often smoke with coffee/ });
  await app.expectText("0 of 12 today");
  await app.clickButton(/^Choose your reason/);
  await app.selectOption("Family");
  await app.expectFigures({ preparation: /1 of 4 done/ });
  await app.clickButton(/^Plan for your top trigger/);
  await app.getField(/coffee/).fill("take it outside");
  await app.clickButton("Save");
  await app.clickButton(/^Set a first goal/);
  await app.saveGoalForm("Bike", "600");
  await app.clickButton(/^Read about medicines/);
  await app.expectText("If you take other medicines");
  await page.goBack();
  await app.expectFigures({ preparation: /You're ready.*4 of 4 done/ });
});
