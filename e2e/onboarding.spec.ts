import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.launchApp());

test("each invalid field shows a message and keeps Save disabled", async ({ app, page }) => {
  await app.fillOnboarding("Stopping completely");
  const invalidInputs = [
    ["Cigarettes per day", "201", "The most you can enter is 200."],
    ["Cigarettes per pack", "0", "Enter a number above 0."],
    ["Pack price", "1000,01", "The most you can enter is 1,000."],
    ["Pack price", "abc", "Use digits only"],
    ["Quit date: date", "2027-02-04", "no more than 30 days ahead"],
    ["Quit date: date", "2017-01-03", "within the last 10 years"],
    ["Quit date: date", "", "Enter a complete date."],
  ];
  for (const [label, text, message] of invalidInputs) {
    const validText = await page.getByLabel(label).inputValue();
    await page.getByLabel(label).fill(text);
    await app.expectText(message);
    await expect(app.getButton("Save")).toBeDisabled();
    await page.getByLabel(label).fill(validText);
    await expect(app.getButton("Save")).toBeEnabled();
  }
});

test("reduce mode requires a target, and Home shows the count against it and turns reminders on", async ({ app }) => {
  await app.fillOnboarding("Thinking about it");
  await app.clickButton("Back");
  await app.clickButton(/^Cutting down/);
  await expect(app.getField("Pack price")).toHaveValue("8,50");
  await expect(app.getButton("Save")).toBeDisabled();
  await app.getField("Daily target").fill("10");
  await app.clickButton("Save");
  await app.logCigarette();
  await app.expectText("1 of 10 today");
  await app.getById("reason-offer").getByRole("button", { name: "Close" }).click();
  await app.clickButton("Turn on reminders");
  await app.openTab("settings");
  await expect(app.page.getByRole("switch")).toBeChecked();
});

test("contemplate mode shows Spent only, and leads to a future quit date", async ({ app }) => {
  await app.fillOnboarding("Cutting down");
  await app.clickButton("Back");
  await app.clickButton(/^Thinking about it/);
  await app.clickButton("Save");
  await app.logCigarette();
  await app.expectFigures({ "money-spent": "€0.43" });
  await expect(app.getById("money-saved")).toHaveCount(0);
  await app.clickButton(/Set a quit date/);
  await app.selectOption("In a week");
  await app.clickButton("Save");
  await app.expectFigures({ "quit-countdown": "7 days" });
});

test("the form shows the yearly cost, and Home then offers a reason and reminders once", async ({ app, page }) => {
  await app.fillOnboarding("Stopping completely");
  await app.expectFigures({ "yearly-cost": "€3,102.50" });
  await app.getField("Cigarettes per day").fill("");
  await expect(app.getById("yearly-cost")).toHaveCount(0);
  await app.getField("Cigarettes per day").fill("10");
  await app.expectFigures({ "yearly-cost": "€1,551.25" });
  await app.clickButton("Save");

  await app.selectOption("Health");
  await app.getById("reminder-offer").getByRole("button", { name: "Close" }).click();
  await app.getById("achievement").getByRole("button", { name: "Close" }).click();
  await expect(app.getById("daily-note")).toBeVisible();
  await page.reload();
  await app.expectFigures({ "daily-note": /^Day 1:/ });
  await expect(app.getById(/^(reason|reminder)-offer$/)).toHaveCount(0);
  expect((await app.exportBackup()).profile).toMatchObject({ quitReason: "For my health.", remindersOn: false });
});

test.describe("with notification permission denied", () => {
  test.use({ permissionPromptResult: "denied" });

  test("the reminder offer reports that notifications are off", async ({ app }) => {
    await app.fillOnboarding("Thinking about it");
    await app.clickButton("Save");
    await app.selectOption("Money");
    await app.clickButton("Turn on reminders");
    await app.expectFigures({ toast: /Notifications are off/ });
  });
});

test("choosing a high-denomination currency accepts a grouped price", async ({ app }) => {
  await app.fillOnboarding("Stopping completely", "35.000");
  await app.expectText("can be read two ways");
  await app.selectCurrency(" RUPIAH ", "Indonesian Rupiah");
  await app.selectOption("3 days ago");
  await app.clickButton("Save");
  await app.expectFigures({ "money-saved": /IDR\s105,000$/ });
});

test("links lead to Onboarding when there is no profile", async ({ app, page }) => {
  for (const path of ["/log", "/log?token=abc", "/smokefree", "/sos", "/goals", "/day/2027-01-01"]) {
    await page.goto(path);
    await app.expectText("Where are you right now?");
  }
  await page.goto("/unknown");
  await app.clickButton("Go to Home");
  await app.expectText("Where are you right now?");
  await expect(page).toHaveTitle("Unlit");
});
