import { buildBackup, buildContemplateBackup, buildGoals, buildLogs } from "@/test/builders";
import { expect, test } from "./support/fixtures";

const REACHED_AT = "2027-01-03T08:00:00.000Z";

/** A dismissed sheet stays on screen while it slides out, so this first lets that time pass. */
async function expectSheetStaysOpen(app, name) {
  await app.page.clock.runFor(600);
  await expect(app.page.getByRole("dialog", { name })).toBeVisible();
  await app.waitUntilSheetOpens();
}

test("a double tap opens a sheet and leaves it open", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ savingsGoals: buildGoals({ Bike: 400 }) }));
  for (const intervalMs of [50, 400]) {
    await app.doubleTap(app.getById("log-open"), { intervalMs });
    await expectSheetStaysOpen(app, "Log a cigarette");
    await app.dismissWithEscape();
  }
  await app.openTab("goals");
  await app.doubleTap(app.getButton("Add goal"));
  await expectSheetStaysOpen(app, "New goal");
  await app.dismissWithEscape();
  await app.getById("goal-row").getByText("Bike").click();
  await app.doubleTap(app.getButton("Edit"));
  await expectSheetStaysOpen(app, "Edit goal");
});

test("a double tap in SOS neither stops the timer nor answers the question", async ({ app }) => {
  await app.launchWithBackup();
  await app.doubleTap(app.getById("sos-open"), { position: { x: 280, y: 25 } });
  await app.doubleTap(app.getById("delay-start"));
  await expect(app.getButton("Stop timer")).toBeVisible();
  await app.doubleTap(app.getById("sos-close"));
  await expectSheetStaysOpen(app, "Did you smoke?");
  await app.clickButton("Back to my timer");

  await app.clickButton("It has passed");
  await expect(app.getButton("No")).toBeInViewport({ ratio: 1 });
  await app.repeatTap();
  await expectSheetStaysOpen(app, "Did you smoke?");
  await app.clickButton("Yes");
  await expect(app.getById("log-save")).toBeInViewport({ ratio: 1 });
  await app.repeatTap();
  await expectSheetStaysOpen(app, "Log a cigarette");
  await app.doubleTap(app.getById("log-save"), { intervalMs: 400 });
  await app.waitUntilOverlaysClose();
  await expect(app.getById("tab-home")).toHaveAttribute("aria-selected", "true");
  expect(await app.exportBackup()).toMatchObject({ cravingEvents: [{ smoked: true }], cigaretteLogs: [{}] });
});

test("a double tap logs or undoes one cigarette", async ({ app }) => {
  await app.launchWithBackup(buildContemplateBackup({ cigaretteLogs: buildLogs("2027-01-04", 3) }));
  await app.doubleTap(app.getById("log-undo"));
  await app.expectFigures({ "today-count": "2" });
  await app.doubleTap(app.getById("toast-action"));
  await app.expectFigures({ "today-count": "3" });
  await app.doubleTap(app.getById("log-quick"));
  expect((await app.exportBackup()).cigaretteLogs).toHaveLength(4);
});

test("a double tap buys one goal, and moves a goal once", async ({ app }) => {
  const savingsGoals = buildGoals({ Coffee: 5, Book: 10, Bike: 400, Trip: 900, Car: 5000 });
  for (const goal of savingsGoals.slice(0, 2)) Object.assign(goal, { reachedAt: REACHED_AT, celebratedAt: REACHED_AT });
  await app.launchWithBackup(buildBackup({ savingsGoals }));
  await app.openTab("goals");
  await app.doubleTap(app.getButton("I bought it").first());
  await app.clickButton("Hide message");
  await app.doubleTap(app.getButton("Move up: Car"));
  const goals = (await app.exportBackup()).savingsGoals.sort((first, second) => first.sortOrder - second.sortOrder);
  expect(goals.map((goal) => goal.name)).toEqual(["Coffee", "Book", "Bike", "Car", "Trip"]);
  expect(goals.filter((goal) => goal.purchasedAt)).toMatchObject([{ name: "Coffee" }]);
});

test("a double tap toggles a checkbox, a switch or a chip once", async ({ app, page }) => {
  await app.launchWithBackup(buildBackup(), "2027-01-01T07:30:00Z");
  await app.doubleTap(app.getById("tab-recovery"));
  await app.doubleTap(page.getByRole("checkbox").first());
  await app.openTab("settings");
  await app.doubleTap(page.getByRole("switch"));
  await app.openTab("home");
  await app.getById("log-open").click();
  await app.doubleTap(page.getByRole("radio", { name: "Coffee" }));
  await app.saveLogSheet();
  expect(await app.exportBackup()).toMatchObject({
    milestoneChecks: [{}],
    profile: { remindersOn: true },
    cigaretteLogs: [{ trigger: "coffee" }],
  });
});

test("erasing takes two deliberate answers, and offers an export first", async ({ app, page }) => {
  await app.launchWithBackup();
  await app.openTab("settings");
  await app.doubleTap(app.getButton(/^Erase all data/), { position: { x: 260, y: 25 } });
  await expect(page.getByRole("dialog", { name: "Erase all data?" })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), app.clickButton("Export a backup first")]);
  expect(download.suggestedFilename()).toBe("unlit-backup-2027-01-04.json");
  await app.expectText("Check that the file is saved");

  await app.getById("dialog-confirm").focus();
  for (let pressCount = 0; pressCount < 2; pressCount++) await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog", { name: "Erase everything for good?" })).toBeVisible();
  await app.doubleTap(app.getById("dialog-cancel"));
  await app.waitUntilOverlaysClose();
  await expect(page).toHaveURL("/settings");
  await page.goto("/");
  await app.expectFigures({ "money-saved": "€25.50" });
});

test("repeatable controls, quick taps elsewhere and the keyboard all count", async ({ app, page }) => {
  await app.launchWithBackup(buildContemplateBackup());
  await app.getById("log-open").click();
  await app.doubleTap(app.getButton("One more"), { intervalMs: 50 });
  await expect(app.getById("log-quantity")).toHaveValue("3");
  await app.getById("log-save").hover();
  await app.repeatTap(50);
  await app.waitUntilOverlaysClose();

  await app.doubleTap(app.getById("log-quick"));
  await app.expectFigures({ "today-count": "4" });
  await page.keyboard.press("Enter");
  await app.expectFigures({ "today-count": "5" });
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("the second tap reaches neither a scrim, what lay beneath it, nor a text input", async ({ app, page }) => {
    const tapScreen = async ({ x, y }, intervalMs) => {
      await page.evaluate((value) => (window.tapIntervalMs = value), intervalMs);
      await page.touchscreen.tap(x + 20, y + 20);
    };
    await app.launchWithBackup();
    await app.openTab("goals");
    const addButtonBox = await app.getButton("Add goal").boundingBox();
    await tapScreen(addButtonBox, 1000);
    await app.waitUntilSheetOpens();
    await tapScreen(addButtonBox, 300);
    await expectSheetStaysOpen(app, "New goal");
    await tapScreen(addButtonBox, 1000);
    await app.waitUntilOverlaysClose();
    await tapScreen(addButtonBox, 300);

    await app.openTab("home");
    await app.getById("log-open").click();
    await app.waitUntilSheetOpens();
    const { x, y } = await app.getButton("One more").boundingBox();
    await tapScreen({ x: x - 12, y }, 1000);
    await tapScreen({ x: x - 32, y }, 300);
    await expect(app.getById("log-quantity")).toHaveValue("2");
    await expect(app.getById("log-quantity")).not.toBeFocused();
    await tapScreen({ x: x - 32, y }, 1000);
    await expect(app.getById("log-quantity")).toBeFocused();
  });
});

test("a pressed control dims, and shrinks unless motion is reduced", async ({ app, page }) => {
  await app.launchWithBackup();
  const control = app.getById("tab-home");
  await control.hover();
  await page.mouse.down();
  await expect(control).toHaveCSS("transform", /^matrix\(0\.97,/);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect(control).toHaveCSS("transform", "none");
  await expect(control).toHaveCSS("opacity", "0.75");
});

test("a restore error on the first screen scrolls into view", async ({ app }) => {
  await app.launchApp();
  await app.chooseBackupFile("A shopping list");
  await expect(app.getById("backup-error")).toBeInViewport({ ratio: 1 });
});
