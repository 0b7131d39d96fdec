/** Faults that users of similar apps reported and that need a screen. The rest are in store/__tests__. */
import { buildBackup, buildLogs, buildRevision } from "@/test/builders";
import { expect, test } from "./support/fixtures";

test.describe("in de-DE", () => {
  test.use({ locale: "de-DE" });

  test("an edited comma value is saved", async ({ app, page }) => {
    await app.launchApp();
    await app.fillOnboarding("Stopping completely", "8,50");
    await app.clickButton("Save");
    await app.expectText("day streak");
    await page.reload();
    await app.openSetting("Cigarettes and price");
    await app.getField("Pack price").fill("8,60");
    await app.clickButton("Save");
    expect((await app.exportBackup()).priceRevisions).toMatchObject([{ packPrice: 8.6 }]);
  });

  test("the other separator is accepted", async ({ app }) => {
    await app.launchApp();
    await app.fillOnboarding("Stopping completely", "8.50");
    await app.expectText(/8,50\s€ a pack/);
  });
});

test.describe("in zh-CN", () => {
  test.use({ locale: "zh-CN" });

  test("CNY is preselected", async ({ app }) => {
    await app.launchApp();
    await app.fillOnboarding("Stopping completely", "25");
    await app.expectText("CNY · Chinese Yuan");
    await app.selectOption("3 days ago");
    await app.clickButton("Save");
    await app.expectFigures({ "money-saved": "¥75.00" });
  });
});

test("a thousands separator in a goal is not misread", async ({ app }) => {
  await app.launchWithBackup();
  await app.page.goto("/goal-form?name=Bike");
  await app.getField("Target amount").fill("2.000");
  await app.expectText("Type 2000 without the separator");
  await expect(app.getButton("Save")).toBeDisabled();
});

test("Undo works after navigation", async ({ app }) => {
  await app.launchWithBackup(buildBackup(), "2027-01-06T14:00:00Z");
  await app.logCigarette();
  await app.openTab("stats");
  await app.openTab("home");
  await app.getById("log-undo").click();
  await app.expectFigures({ "today-count": "0", "streak-days": "5" });
  await expect(app.getById("shield-offer")).toHaveCount(0);
});

test("200% text at 320 px shows the whole amount and SOS", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.setTextSize(200);
  await app.launchWithBackup(
    buildBackup({ profileRevisions: [buildRevision({ baselinePerDay: 100, perPack: 1, packPrice: 123.4567 })] }),
    "2027-01-02T14:00:00Z"
  );
  await app.expectFigures({ "money-saved": "€12,345.67" });
  const amount = app.getById("money-saved");
  await amount.scrollIntoViewIfNeeded();
  await expect(amount).toBeInViewport({ ratio: 1 });
  const lineCount = await amount.evaluate((text) =>
    Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight))
  );
  expect(lineCount).toBe(1);
  await expect(app.getById("sos-open")).toBeInViewport({ ratio: 1 });
});

test("the goal amount and Save stay reachable in the space above a keyboard", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchWithBackup();
  await page.goto("/goal-form?name=Bike&target=400");
  await app.waitUntilSheetOpens();
  await page.setViewportSize({ width: 360, height: 360 });
  await app.getField("Target amount").click();
  await expect(app.getField("Target amount")).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("Save")).toBeInViewport({ ratio: 1 });
});

test("a wrong import names its cause and changes nothing", async ({ app }) => {
  await app.launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-02", 2) }));
  const before = await app.exportBackup();
  const invalidFiles = [
    ["{}", /isn't an Unlit backup/],
    [JSON.stringify(before).slice(0, 300), /incomplete or damaged/],
    ["[]", /isn't an Unlit backup/],
    [{ ...before, version: 3 }, /newer version/],
    ['{"habits":[]}', /isn't an Unlit backup/],
  ];
  for (const [contents, message] of invalidFiles) {
    await app.chooseBackupFile(contents);
    await app.expectFigures({ "backup-error": message });
  }
  expect(await app.exportBackup()).toEqual({ ...before, exportedAt: expect.any(String) });
});
