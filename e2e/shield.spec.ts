import { buildBackup, buildCompletedShield, buildCurrentBackup, buildLogs, REFLECTION } from "@/test/builders";
import { expect, test } from "./support/fixtures";

async function completeActivities(app) {
  await app.clickButton("I took my walk");
  await app.getField("What was happening").fill(REFLECTION);
  await app.clickButton("Save reflection");
  await app.expectText("2 of 3 done");
  await app.clickButton("Start breathing");
  await app.getById("breath-count").waitFor();
  await app.page.clock.fastForward("03:00");
}

function buildShieldedBackup(slipDate) {
  return buildCurrentBackup(
    buildBackup({ cigaretteLogs: buildLogs(slipDate), shieldAttempts: [buildCompletedShield(slipDate)] })
  );
}

test("a night across midnight takes the month's last shield, and ends with a coping plan offer", async ({
  app,
  page,
}) => {
  await app.launchWithBackup(buildShieldedBackup("2027-01-05"), "2027-01-15T23:30:00Z");
  await app.logCigarette();
  await app.relaunchAt("2027-01-16T00:20:00Z");
  await app.logCigarette("Alcohol");
  await expect(app.getById("shield-offer")).toContainText(
    "three short activities. Open until midnight tonight, 16 Jan"
  );
  await app.clickButton("Shield my streak");
  await completeActivities(app);
  await app.expectText("Your streak stands at 16 days.");
  await expect(app.getById("plan-offer")).toBeVisible();
  await page.goto("/day/2027-01-16");
  await app.expectFigures({ "month-summary": "13 smoke-free · 3 shielded" });
});

test.describe("slips at noon on two days", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ app }) => {
    await app.launchWithBackup(buildCurrentBackup(), "2027-01-31T12:00:00Z");
    await app.logCigarette();
    await app.relaunchAt("2027-02-01T12:00:00Z");
    await app.getById("log-open").click();
    await app.expectText("Your 30-day streak will then need two shields, the first by midnight tonight.");
    await app.saveLogSheet();
    await expect(app.getById("shield-offer")).toContainText("both need a shield. Open until midnight tonight, 1 Feb");
  });

  test("are shielded one after the other", async ({ app }) => {
    await expect(app.getButton("Shield my streak")).toBeInViewport({ ratio: 1 });
    await app.clickButton("Shield my streak");
    await completeActivities(app);
    await app.expectText("One more slip needs a shield to keep your streak. Open until the end of tomorrow, 2 Feb.");
    await app.clickButton("Start the next shield");
    await completeActivities(app);
    await app.clickButton("Done");
    await app.expectFigures({ "streak-days": "32" });
  });

  test("each have a true reason once the first deadline has passed", async ({ app, page }) => {
    await page.clock.setSystemTime("2027-02-02T12:00:00Z");
    await page.goto("/day/2027-02-01");
    await expect(app.getById("day-details")).toContainText("Your streak ended with an earlier slip");
    await app.clickButton("Previous month");
    await app.selectOption("Sunday, 31 January: Slip");
    await expect(app.getById("day-details")).toContainText("until the end of the day after a slip");
  });
});

test("a shield and its reflection return when the deleted entry is put back", async ({ app, page }) => {
  await app.launchWithBackup(buildShieldedBackup("2027-01-31"), "2027-02-04T12:00:00Z");
  await page.goto("/day/2027-01-31");
  await app.getById("log-row").click();
  await app.clickButton("Delete this cigarette");
  await app.confirmDialog();
  await expect(app.getById("day-details")).toContainText("Smoke-free");
  await app.waitUntilOverlaysClose();
  await app.clickButton("Put it back");
  await expect(app.getById("day-details")).toContainText("Shielded");
  await expect(app.getById("reflection-row")).toContainText(REFLECTION);
  await app.clickButton("Back");
  await app.expectFigures({ "streak-days": "34" });
});

test("a draft and breathing time survive leaving, and a reflection can be edited afterwards", async ({ app, page }) => {
  const draft = "I was at the pub, and then my";
  await app.launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-04") }));
  await app.clickButton("Shield my streak");
  await app.clickButton("Start breathing");
  await app.getById("breath-count").waitFor();
  await page.clock.fastForward("01:01");
  await app.expectText(/1:\d\d/);
  await app.getField("What was happening").fill(draft);
  await app.clickButton("Back");

  await app.clickButton("Shield my streak");
  await app.expectText("0 of 3 done");
  await app.expectText("Your draft is kept.");
  await expect(app.getField("What was happening")).toHaveValue(draft);
  await expect(app.getButton(/^Continue breathing · 1:\d\d left/)).toBeVisible();

  await page.clock.setSystemTime("2027-01-06T09:00:00Z");
  await app.expectText("No shield for this day");
  await app.expectFigures({ "reflection-row": `Your reflection (draft)${draft}` });
  await page.goto("/day/2027-01-04");
  for (const text of [REFLECTION, `${REFLECTION} Then tea.`]) {
    await app.getById("reflection-row").click();
    await app.getField("What was happening").fill(text);
    await app.clickButton("Save");
    await app.expectFigures({ "reflection-row": `Your reflection${text}` });
  }
});
