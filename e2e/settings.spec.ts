import { buildBackup, buildGoals, buildLogs } from "@/test/builders";
import { DEVELOPMENT_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("the daily reminder is off by default and fires once a day at the chosen time", async ({
  app,
  page,
  notifications,
}) => {
  await app.launchWithBackup();
  await app.openTab("settings");
  await expect(page.getByRole("switch")).not.toBeChecked();
  await page.getByRole("switch").press("Space");
  await page.getByLabel("Reminder time").fill("15:30");
  expect((await app.exportBackup()).profile).toMatchObject({ remindersOn: true, reminderTime: "15:30" });
  await page.clock.fastForward("01:30:00");
  await expect.poll(() => notifications.length).toBe(1);
  await page.clock.fastForward("24:00:00");
  await expect.poll(() => notifications.length).toBe(2);
});

test("a marked day has no reminder, and a milestone's notification opens Recovery", async ({
  app,
  page,
  notifications,
}) => {
  await app.launchWithBackup(buildBackup(), "2027-01-01T19:00:00Z");
  await app.openTab("settings");
  await page.getByRole("switch").click();
  await expect(app.getButton("Allow notifications")).toHaveCount(0);
  await app.openTab("home");
  await app.clickButton("Mark smoke-free day");
  await app.expectFigures({ "streak-days": "1" });
  await page.clock.fastForward("02:00:00");
  await page.clock.fastForward("12:00:00");
  await expect.poll(() => notifications.map(({ title }) => title)).toEqual(["Milestone: 24 hours"]);
  await page.evaluate(() => window.lastNotification.onclick());
  await expect(page).toHaveURL("/recovery");
});

test("export, erase, restore and export again yields the same data", async ({ app }) => {
  await app.launchWithBackup(
    buildBackup({
      cigaretteLogs: buildLogs("2027-01-02", 3, { note: "Café ☕", pricePerCig: 8.5 / 19 }),
      savingsGoals: buildGoals({ Yacht: 1e12 }),
    })
  );
  await app.openTab("settings");
  await app.expectText("only on this device");
  await app.expectText("Not exported yet");
  const exported = await app.exportBackup();
  await app.expectText("Last export: 4 January");
  await app.openSetting("Erase all data");
  await app.confirmDialog();
  await app.confirmDialog();
  await app.expectText("Where are you right now?");
  const reordered = Object.fromEntries(Object.entries(exported).reverse());
  await app.restoreBackup(`\ufeff${JSON.stringify(reordered, null, "\t").replaceAll("\n", "\r\n")}\r\n`);
  expect(await app.exportBackup()).toEqual({ ...exported, exportedAt: expect.any(String) });
});

test("the production build disables tips and explains why", async ({ app }) => {
  await app.launchWithBackup();
  await app.openSetting("Support Development");
  await app.expectText("Tips are unavailable");
  for (const tier of ["Small", "Kind", "Generous"]) await expect(app.getButton(`${tier} tip`)).toBeDisabled();
});

test.describe("in the development build", () => {
  test.use({ baseURL: DEVELOPMENT_URL });

  test("each result of a tip is shown, also after leaving the screen", async ({ app, page }) => {
    await app.launchApp();
    await app.getById("dev-panel-toggle").click();
    await app.clickButton("Contemplator");
    await app.confirmDialog();
    await app.openSetting("Support Development");
    const messagesByState = { done: "Your tip helps", pending: "pending with the store", failed: "didn't go through" };
    for (const [state, message] of Object.entries(messagesByState)) {
      await app.selectOption(state);
      await app.clickButton(/^Small tip/);
      await app.expectText(message);
    }
    await app.selectOption("unresponsive");
    await app.clickButton(/^Small tip/);
    await page.clock.fastForward(30_000);
    await app.expectText("hasn't answered yet");

    await app.selectOption("delayed");
    await app.clickButton(/^Small tip/);
    await app.clickButton("Back");
    await page.clock.fastForward(20_000);
    await app.expectFigures({ toast: /Your tip helps/ });
    expect((await app.exportBackup()).tipPurchases.map(({ state }) => state)).toEqual([
      ...Object.keys(messagesByState),
      "done",
    ]);
  });
});
