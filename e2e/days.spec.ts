import {
  buildBackup,
  buildCompletedShield,
  buildCraving,
  buildCurrentBackup,
  buildGoals,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
} from "@/test/builders";
import { expect, test } from "./support/fixtures";

function buildJanuaryLogs(daysOfMonth, count) {
  return daysOfMonth.flatMap((day) => buildLogs(`2027-01-${String(day).padStart(2, "0")}`, count));
}

test.describe("in reduce mode", () => {
  test("days without entries are unconfirmed until they are answered, singly or together", async ({ app, page }) => {
    const backup = buildReduceBackup(12, { cigaretteLogs: buildJanuaryLogs([1, 4], 10) });
    await app.launchWithBackup(backup, "2027-01-05T12:00:00Z");
    await expect(app.getById("unconfirmed-prompt")).toContainText("Nothing logged on 2 days");
    await app.expectFigures({ "lung-score": "50" });

    await app.getById("calendar-open").click();
    await app.selectOption("Saturday, 2 January: Unconfirmed");
    await expect(app.getById("day-details")).toContainText("Nothing logged on Saturday");
    await expect(app.getById("day-details")).not.toContainText(/kept to your target|0 of 12/);
    await app.getById("day-question").getByRole("button", { name: "Save" }).click();
    await app.expectFigures({
      "log-row": "Estimate · 10 cigarettes",
      "month-summary": "3 on target · 1 unconfirmed · 30 cigarettes",
    });

    await page.goto("/");
    await expect(app.getById("unconfirmed-prompt")).toContainText("Nothing logged on Sunday");
    await app.getField("Cigarettes that day").fill("0");
    await app.clickButton("Save");
    await app.expectText("That day is marked smoke-free.");
    await app.expectFigures({ "money-saved": "€21.25", "lung-score": "55" });
  });

  test("an estimate changes only the empty days, warns about the streak first and can be undone", async ({ app }) => {
    const backup = buildReduceBackup(12, { cigaretteLogs: buildJanuaryLogs([1, 5, 6, 7, 8], 10) });
    await app.launchWithBackup(backup, "2027-01-12T12:00:00Z");
    await expect(app.getField("Cigarettes a day")).toHaveValue("10");
    await expect(app.getById("unconfirmed-prompt")).not.toContainText("streak");
    await app.getField("Cigarettes a day").fill("20");
    await app.expectText("Saving this ends your 11-day streak.");
    await app.doubleTap(app.getButton("Save"));
    await app.expectFigures({ "money-saved": "€21.25", "money-spent": "€72.25" });
    await app.getById("toast-action").click();
    await app.expectFigures({ "money-saved": "€72.25", "streak-days": "11" });
    await expect(app.getById("unconfirmed-prompt")).toContainText("Nothing logged on 6 days");
  });

  test("a backup restored 31 days later asks before a goal is celebrated", async ({ app }) => {
    const backup = buildReduceBackup(12, {
      cigaretteLogs: buildLogs("2027-01-01"),
      savingsGoals: buildGoals({ Bike: 200 }),
    });
    await app.launchWithBackup(backup, "2027-02-01T12:00:00Z");
    await expect(app.getById("unconfirmed-prompt")).toContainText("Nothing logged on 30 days");
    await app.expectText("€255.00 unconfirmed");
    await expect(app.getById("celebration-close")).toHaveCount(0);
    await app.clickButton("None");
    await expect(app.getById("celebration-close")).toBeVisible();
  });
});

test.describe("in quit mode", () => {
  test("each run away is answered by itself, and a relapse leads with what the user keeps", async ({ app, page }) => {
    await app.launchWithBackup();
    await app.relaunchAt("2027-01-12T12:00:00Z");
    await expect(app.getById("unconfirmed-prompt")).toContainText("5 Jan to 11 Jan");
    await app.relaunchAt("2027-01-25T12:00:00Z");
    await app.doubleTap(app.getButton("All smoke-free"));
    await expect(app.getById("unconfirmed-prompt")).toContainText("13 Jan to 24 Jan");

    await app.clickButton("I smoked again");
    await page.getByLabel("When did you start again?").fill("2027-01-03");
    await app.expectText("Choose one of the days that you were away.");
    await page.getByLabel("When did you start again?").fill("2027-01-17");
    await app.expectText("You keep 16 smoke-free days and €136.00");
    await app.expectText("The days from then to 24 January simply aren't counted.");
    await app.confirmDialog();
    await app.expectText("How would you like to carry on?");
    await app.clickButton("Back");
    await app.expectFigures({ "money-saved": "€136.00", "streak-days": "0" });

    await page.goto("/day/2027-01-20");
    await expect(app.getById("day-details")).toContainText("Not tracked");
    await app.clickButton("Change my answer about these days");
    await app.getById("day-question").getByRole("button", { name: "All smoke-free" }).click();
    await app.expectFigures({ "month-summary": "24 smoke-free" });
  });

  test("entries before the quit time make a quit day, which cannot be marked", async ({ app, page }) => {
    const period = { ...buildPeriod("quit", "2027-01-04"), startAt: "2027-01-04T21:30:00.000Z" };
    await app.launchWithBackup(buildBackup({ trackingPeriods: [period] }), "2027-01-04T22:00:00Z");
    await app.getById("calendar-open").click();
    await app.clickButton("Add cigarettes");
    await app.getById("log-quantity").fill("4");
    await page.getByLabel("When: time").fill("09:00");
    await app.saveLogSheet();
    await expect(app.getById("day-details")).toContainText("Quit day");
    await app.expectFigures({ "log-row": "09:00 · 4 cigarettesBefore your quit time" });
    await expect(app.getButton("Mark smoke-free day")).toHaveCount(0);
  });
});

test("the calendar shows each day, its records in time order, and earlier attempts", async ({ app, page }) => {
  const cravingTimes = ["09T08:10", "09T18:00", "12T10:00", "12T11:00", "12T12:00", "12T13:00"];
  const backup = buildBackup({
    trackingPeriods: [buildPeriod("quit", "2026-10-01", "2026-10-13"), buildPeriod("quit", "2027-01-04")],
    cigaretteLogs: buildLogs("2027-01-09"),
    shieldAttempts: [buildCompletedShield("2027-01-09")],
    cravingEvents: cravingTimes.map((time) => buildCraving(`2027-01-${time}:00.000Z`)),
  });
  await app.launchWithBackup(buildCurrentBackup(backup), "2027-01-21T15:00:00Z");
  await page.goto("/day/not-a-date");
  await expect(page.getByRole("radio", { name: "Today, Thursday, 21 January: In progress" })).toBeChecked();
  await expect(app.getById("calendar-day")).toHaveCount(31);
  await expect(app.getButton("Next month")).toBeDisabled();
  await app.expectFigures({
    "calendar-weekdays": /^Mon/,
    "month-summary": "16 smoke-free · 1 shielded · 6 cravings got through",
  });

  await app.selectOption("Saturday, 9 January: Shielded");
  await expect(app.getById("day-timeline").getByRole("button")).toHaveText([
    /^08:10/,
    /^09:00 · 1 cigarette/,
    /^Your reflection/,
    /^18:00/,
  ]);
  await app.selectOption("Tuesday, 12 January: Smoke-free");
  await expect(app.getById("craving-row")).toHaveCount(4);
  await expect(app.getById("day-details")).not.toContainText("Nothing");

  await app.expectFigures({ "attempt-row": "12 days smoke-free1 Oct 2026 to 12 Oct 2026" });
  await app.getById("attempt-row").click();
  await expect(app.getButton("October 2026")).toBeInViewport();
  await app.doubleTap(app.getButton("Next month"));
  await app.clickButton("December 2026");
  await page.getByLabel("Date", { exact: true }).fill("1927-01-01");
  await app.expectText("Choose a date within the last 10 years.");
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("the calendar's weeks start on Sunday", async ({ app, page }) => {
    await app.launchWithBackup();
    await page.goto("/day/2027-01-03");
    await app.expectFigures({ "calendar-weekdays": /^Sun/ });
    const firstColumn = await app.getById("calendar-weekdays").boundingBox();
    const sunday = await page.getByRole("radio", { name: "Sunday, January 3" }).boundingBox();
    expect(sunday.x).toBeCloseTo(firstColumn.x);
  });
});
