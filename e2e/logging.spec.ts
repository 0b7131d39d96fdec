import { buildBackup, buildContemplatorBackup, buildGoals, buildLogs } from "@/test/builders";
import { expect, test } from "./support/fixtures";

test("a double tap on Save writes once, and Undo removes that log after a restart", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.getById("log-open").click();
  await app.waitUntilSheetOpens();
  await app.getById("log-save").dblclick();
  await app.waitUntilOverlaysClose();
  await page.goto("/");
  await app.expectFigures({ "today-count": "1" });
  await app.getById("log-undo").click();
  await app.expectText(/Removed the cigarette logged for 4 January, 14:0\d/);
  await app.expectFigures({ "today-count": "0", "money-saved": "€25.50" });
  await expect(app.getById("log-undo")).toBeDisabled();
});

test("a future time is rejected, and a backdated log warns before it ends the streak", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.getById("log-open").click();
  await page.getByLabel("When: time").fill("18:00");
  await app.expectText("That time is in the future.");
  await expect(app.getById("log-save")).toBeDisabled();
  await page.getByLabel("When: date").fill("2027-01-02");
  await app.expectText("taking it from 3 to 1");
  await app.saveLogSheet();
  await app.expectFigures({ "streak-days": "1", "today-count": "0" });
  await app.clickButton("Saturday, 2 January: Slip");
  await app.expectText("too long ago");
});

test("the logs of any earlier day can be added, edited and deleted", async ({ app, page }) => {
  const note = `<b>'); DROP TABLE cigaretteLogs; -- {{count}} $t(common.save) 🚬`;
  await app.launchWithBackup(buildContemplatorBackup());
  await app.clickButton(/Open any day/);
  await page.getByLabel("Date", { exact: true }).fill("2026-11-20");
  await app.expectText("Not tracked");
  await app.clickButton("Mark smoke-free day");
  await app.clickButton("Add a cigarette");
  await app.saveLogSheet();
  await app.expectText("can't be marked smoke-free");

  await app.getById("log-row").click();
  await page.getByLabel("When: time").fill("08:15");
  await app.selectOption("Coffee");
  await app.getField("Note").fill(note);
  await app.saveLogSheet();
  await app.expectFigures({ "log-row": `08:15 · Coffee${note}` });

  await app.getById("log-row").click();
  await app.clickButton("Delete this cigarette");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await app.expectText("A smoke-free day.");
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

test("marking today says which goals get the money, and can be taken back", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ savingsGoals: buildGoals({ Book: 30, Bike: 400 }) }));
  await app.clickButton("Mark smoke-free day");
  await app.expectText("At midnight, €4.50 goes to Book, €4.00 goes to Bike.");
  await app.expectFigures({ "streak-days": "4" });
  await app.clickButton("Remove smoke-free mark");
  await app.expectFigures({ "streak-days": "3" });
});

test("an unfinished reflection is kept when the user leaves the shield", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-04") }));
  await app.clickButton("Shield my streak");
  await app.getField("What was happening").fill("I was at");
  await app.clickButton("Back");
  expect((await app.exportBackup()).shieldAttempts).toMatchObject([{ reflection: "I was at", completedDate: null }]);
});

test("figures advance at midnight without a restart", async ({ app, page }) => {
  await app.launchWithBackup(buildBackup(), "2027-01-04T23:55:00Z");
  await app.expectFigures({ "streak-days": "3" });
  await page.clock.fastForward("05:00");
  await app.expectFigures({ "streak-days": "4", "money-saved": "€34.00" });
});
