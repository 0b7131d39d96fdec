import { buildBackup, buildContemplateBackup, buildCurrentBackup, buildGoals, buildLogs } from "@/test/builders";
import { expect, test } from "./support/fixtures";

test("a double tap on Save writes once, and Undo removes that log after a restart", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.getById("log-open").click();
  await app.waitUntilSheetOpens();
  await app.doubleTap(app.getById("log-save"));
  await app.waitUntilOverlaysClose();
  await page.goto("/");
  await app.expectFigures({ "today-count": "1" });
  await app.getById("log-undo").click();
  await app.expectText(/Removed the cigarette logged for 4 January, 14:0\d/);
  await app.expectFigures({ "today-count": "0", "money-saved": "€25.50" });
  await expect(app.getById("log-undo")).toBeDisabled();
});

test("one entry holds a quantity of 1 to 200, and is undone and put back as one", async ({ app }) => {
  await app.launchWithBackup(buildContemplateBackup());
  await app.getById("log-open").click();
  await expect(app.getButton("One fewer")).toBeDisabled();
  for (const [text, message] of [
    ["0", "above 0"],
    ["201", "The most you can enter is 200"],
    ["1,5", "whole number"],
    ["", "Enter a number."],
  ]) {
    await app.getById("log-quantity").fill(text);
    await app.expectText(message);
    await expect(app.getById("log-save")).toBeDisabled();
  }
  await app.getById("log-quantity").fill("4");
  await app.doubleTap(app.getButton("One more"));
  await app.saveLogSheet();
  await app.expectFigures({ "today-count": "6", "money-spent": "€2.55" });
  await app.getById("log-undo").click();
  await app.expectText("Removed the 6 cigarettes logged for 4 January");
  await app.clickButton("Put it back");
  await app.expectFigures({ "today-count": "6" });
});

test("a date in 1927 is refused, and a time one minute ahead is accepted once it has passed", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.getById("log-open").click();
  await page.getByLabel("When: date").fill("1927-01-04");
  await app.expectText("Choose a date within the last 10 years.");
  await expect(app.getById("log-save")).toBeDisabled();

  await page.getByLabel("When: date").fill("2027-01-04");
  await page.clock.setSystemTime("2027-01-04T15:00:00Z");
  await page.getByLabel("When: time").fill("15:01");
  await app.expectText("That time is in the future.");
  await expect(app.getById("log-save")).toBeDisabled();
  await page.clock.fastForward("02:00");
  await expect(page.getByText("That time is in the future.")).toHaveCount(0);
  await app.expectText("You can shield it until the end of tomorrow.");
  await app.saveLogSheet();
  await app.expectFigures({ "today-count": "1" });
});

test("the sheet says whether a backdated entry can be shielded or restarts the streak", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchWithBackup(buildCurrentBackup(), "2027-01-15T14:00:00Z");
  await app.getById("log-open").click();
  await app.waitUntilSheetOpens();
  await page.getByLabel("When: date").fill("2027-01-14");
  await app.expectText("This puts your 14-day streak on hold. You can shield it until midnight tonight.");
  await expect(app.getById("log-save")).toBeInViewport({ ratio: 1 });
  await page.getByLabel("When: date").fill("2027-01-10");
  await app.expectText("taking it from 14 to 4. It's too long ago for a shield.");
  await app.saveLogSheet();
  await app.expectFigures({ "streak-days": "4", "today-count": "0" });
  await page.goto("/day/2027-01-10");
  await expect(app.getById("day-details")).toContainText(/Slip.*too long ago/);
});

test("a link prefills a valid time and trigger, and ignores invalid ones", async ({ app, page }) => {
  await app.launchWithBackup();
  await page.goto("/log?at=2099-01-01T10:00:00Z&date=2027-02-30&trigger=coffee&trigger=stress&craving=unknown");
  await expect(page.getByLabel("When: date")).toHaveValue("2027-01-04");
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await page.goto("/log?at=2027-01-03T23:40:12.000Z&trigger=alcohol");
  await app.saveLogSheet();
  await page.goto("/day/2027-01-03");
  await app.expectFigures({ "log-row": "23:40 · 1 cigaretteAlcohol" });
});

test("an entry of any earlier day can be estimated, edited and deleted", async ({ app, page }) => {
  const note = `<b>'); DROP TABLE cigaretteLogs; -- {{count}} $t(common.save) 🚬`;
  await app.launchWithBackup(buildContemplateBackup());
  await app.getById("calendar-open").click();
  await app.clickButton("January 2027");
  await page.getByLabel("Date", { exact: true }).fill("2026-11-20");
  await expect(app.getById("day-details")).toContainText("Friday, 20 November 2026Not tracked");
  await app.getById("day-details").getByRole("button", { name: "Mark smoke-free day" }).click();
  await app.clickButton("Add cigarettes");
  await app.getById("log-quantity").fill("15");
  await page.getByRole("switch", { name: "Estimate for the whole day" }).click();
  await expect(page.getByLabel("When: time")).toHaveCount(0);
  await app.saveLogSheet();
  await app.expectFigures({ "log-row": "Estimate · 15 cigarettes", "month-summary": "15 cigarettes" });

  await app.getById("log-row").click();
  await page.getByRole("switch").click();
  await page.getByLabel("When: time").fill("08:15");
  await app.clickButton("One fewer");
  await app.selectOption("Coffee");
  await app.getField("Note").fill(note);
  await app.saveLogSheet();
  await app.expectFigures({ "log-row": `08:15 · 14 cigarettesCoffee · ${note}` });

  await app.getById("log-row").click();
  await app.clickButton("Delete these 14 cigarettes");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await app.expectText("A smoke-free day");
});

test("an entry made with the clock a year ahead can be seen, edited and deleted", async ({ app }) => {
  await app.launchWithBackup();
  await app.relaunchAt("2028-01-04T14:00:00Z");
  await app.clickButton("All smoke-free");
  await app.logCigarette();
  await app.relaunchAt("2027-01-04T15:00:00Z");
  await app.expectFigures({ "streak-days": "3", "money-spent": "€0.43" });
  await app.getById("misdated-open").click();
  await app.expectText("Your device says it's 4 January 2027");
  await app.expectText("Tuesday, 4 January 2028");
  await app.getById("log-row").click();
  await app.clickButton("One more");
  await app.saveLogSheet();
  await expect(app.getById("log-row")).toContainText("2 cigarettes");
  await app.clickButton("Delete all of these");
  await app.expectText("The marks on 364 days");
  await app.confirmDialog();
  await app.clickButton("Done");
  await app.expectFigures({ "money-spent": "€0.00" });
  await expect(app.getById("misdated-open")).toHaveCount(0);
});

test("with the clock set back, true history is not offered for deletion", async ({ app }) => {
  const cigaretteLogs = [...buildLogs("2027-01-03", 2), ...buildLogs("2027-01-04", 2)];
  await app.launchWithBackup(buildContemplateBackup({ cigaretteLogs }));
  await app.relaunchAt("2027-01-02T14:00:00Z");
  await app.getById("misdated-open").click();
  await app.expectText("If that's wrong, correct the clock");
  await expect(app.getById("log-row")).toHaveCount(4);
  await expect(app.getButton("Delete all of these")).toHaveCount(0);
});

test("the sheet closes on a swipe, and asks first when a note was typed", async ({ app }) => {
  await app.launchWithBackup();
  await app.getById("log-open").click();
  await app.waitUntilSheetOpens();
  await app.swipeDown(app.getById("sheet-handle"));
  await app.waitUntilOverlaysClose();

  await app.getById("log-open").click();
  await app.waitUntilSheetOpens();
  await app.getField("Note").fill("On the balcony");
  await app.swipeDown(app.getById("sheet-handle"));
  await app.clickButton("Keep editing");
  await expect(app.getField("Note")).toHaveValue("On the balcony");
  await app.clickButton("Cancel");
  await app.clickButton("Discard");
  await app.waitUntilOverlaysClose();
  await app.expectFigures({ "today-count": "0" });
});

test("sheets and dialogs hold focus and return it", async ({ app, page }) => {
  await app.launchWithBackup();
  for (const opener of [app.getById("log-open"), app.getButton(/^Lung score/)]) {
    await opener.press("Enter");
    await expect(page.getByRole("dialog")).toBeVisible();
    for (const key of [...Array(25).fill("Tab"), ...Array(25).fill("Shift+Tab")]) {
      await page.keyboard.press(key);
      await expect(page.locator("[role=dialog]:focus-within")).toHaveCount(1);
    }
    await app.dismissWithEscape();
    await expect(opener).toBeFocused();
  }
});

test("marking today says which goals get the money, and the mark can be removed", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ savingsGoals: buildGoals({ Book: 30, Bike: 400 }) }));
  await app.clickButton("Mark smoke-free day");
  await app.expectText("At midnight, €4.50 goes to Book, €4.00 goes to Bike.");
  await app.expectFigures({ "streak-days": "4" });
  await app.clickButton("Remove smoke-free mark");
  await app.expectFigures({ "streak-days": "3" });
});

test("figures advance at midnight without a restart", async ({ app, page }) => {
  await app.launchWithBackup(buildBackup(), "2027-01-04T23:55:00Z");
  await app.expectFigures({ "streak-days": "3" });
  await page.clock.fastForward("05:00");
  await app.expectFigures({ "streak-days": "4", "money-saved": "€34.00" });
});
