import { buildBackup, buildCraving, buildGoals, buildLogs, buildReducerBackup } from "@/test/builders";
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

test("export, erase, restore and export again yields the same data", async ({ app }) => {
  await app.launchWithBackup(
    buildBackup({
      cigaretteLogs: buildLogs("2027-01-02", 3, { note: "Café ☕", pricePerCig: 8.5 / 19 }),
      savingsGoals: buildGoals({ Yacht: 1e12 }),
    })
  );
  const exported = await app.exportBackup();
  await app.openSetting("Erase all data");
  await app.confirmDialog();
  await app.expectText("Where are you right now?");
  const reordered = Object.fromEntries(Object.entries(exported).reverse());
  await app.restoreBackup(`\ufeff${JSON.stringify(reordered, null, "\t").replaceAll("\n", "\r\n")}\r\n`);
  expect(await app.exportBackup()).toEqual(exported);
});

test("Stats charts have text equivalents, and follow a log saved on another tab", async ({ app }) => {
  await app.launchWithBackup(buildReducerBackup(10, { cigaretteLogs: buildLogs("2027-01-03", 4) }));
  await app.openTab("stats");
  await app.openTab("home");
  await app.logCigarette("Social");
  await app.openTab("stats");
  await expect(app.getById("daily-chart")).toHaveAccessibleName(/3 January: 4 of 10 cigarettes. 4 January: 1 of 10/);
  await expect(app.getById("weekly-chart")).toHaveAccessibleName(/28 Dec: €1.70. 4 Jan: €0.43$/);
  await app.expectFigures({ "trigger-row": /Social\s*1 · 100%/ });
  await app.selectOption("30 days");
  await app.clickButton("Show each day");
  await app.expectText("4 of 10 cigarettes");
  await app.openTab("recovery");
  await app.expectText("Starts from your quit date.");
});

test("a user with only cravings sees those in Stats", async ({ app }) => {
  await app.launchWithBackup(
    buildBackup({ cravingEvents: [buildCraving("2027-01-02T10:00:00Z", { trigger: "boredom" })] })
  );
  await app.openTab("stats");
  await app.expectFigures({ "craving-trigger-row": /Boredom\s*1 · 100%/ });
});

test.describe("in Great Britain", () => {
  test.use({ locale: "en-GB" });

  test("Help lists all three quitlines", async ({ app }) => {
    await app.launchWithBackup();
    await app.openSetting("Help");
    await expect(app.getButton(/^Call /)).toHaveText([/England/, /Scotland/, /Wales/]);
  });
});

test("the production build disables tips and explains why", async ({ app }) => {
  await app.launchWithBackup();
  await app.openSetting("Support Development");
  await app.expectText("Tips are unavailable");
  for (const tier of ["Small", "Kind", "Generous"]) await expect(app.getButton(`${tier} tip`)).toBeDisabled();
});

test.describe("in the development build", () => {
  test.use({ baseURL: DEVELOPMENT_URL });

  test("each result of a tip is shown and stored", async ({ app }) => {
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
    await app.clickButton("Back");
    expect((await app.exportBackup()).tipPurchases.map(({ state }) => state)).toEqual(Object.keys(messagesByState));
  });
});
