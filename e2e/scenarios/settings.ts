import { buildSample, launchQuitter, launchSample } from "./samples";

async function visitSettingsScreens(app, inspectScreen) {
  await launchQuitter(app);
  await app.openTab("settings");
  await inspectScreen("settings");
  await app.page.getByRole("switch").click();
  await app.getById("backup-restore").scrollIntoViewIfNeeded();
  await inspectScreen("settings-reminder");
  const screens = {
    mode: "Approach",
    habit: "Cigarettes and price",
    currency: "Currency",
    plan: "In your own words",
    help: "Help",
    support: "Support",
  };
  for (const [name, rowTitle] of Object.entries(screens)) {
    await app.openSetting(rowTitle);
    await inspectScreen(name);
    await app.clickButton("Back");
  }
  await app.openSetting("Help");
  await app.clickButton(/^Change country/);
  await inspectScreen("help-country");
  await app.clickButton("Back");
  await app.openSetting("Quit date");
  await app.selectOption(/^Start a new attempt/);
  await inspectScreen("quit-date");
  await app.clickButton("Save");
  await app.expectText(/^You keep \d+ smoke-free days/);
  await inspectScreen("change-dialog");
}

async function visitQuitProgressScreens(app, inspectScreen) {
  await launchQuitter(app);
  await app.openTab("stats");
  await app.expectText("Craving triggers");
  await inspectScreen("stats-quit");
  await app.openTab("recovery");
  await app.page.getByRole("checkbox").last().click();
  await app.expectText("Checked");
  await inspectScreen("recovery");
  await app.openTab("home");
  await app.logCigarette();
  await app.openTab("recovery");
  await inspectScreen("recovery-after-slip");
}

async function visitReduceProgressScreens(app, inspectScreen) {
  const sample = buildSample("Cutting down");
  const cigaretteLogs = sample.cigaretteLogs.filter(({ localDate }) => localDate !== "2027-01-12");
  await launchSample(app, { ...sample, cigaretteLogs, savingsGoals: [] });
  await app.openTab("stats");
  await app.expectText("Craving triggers");
  await inspectScreen("stats-week");
  await app.selectOption("30 days");
  await inspectScreen("stats-month");
  await app.getById("trigger-row").last().scrollIntoViewIfNeeded();
  await inspectScreen("stats-triggers");
  await app.openTab("recovery");
  await inspectScreen("recovery-inactive");
  await app.openSetting("Daily target");
  await inspectScreen("target");
}

export const SETTINGS_SCENARIOS = {
  settings: visitSettingsScreens,
  "quit progress": visitQuitProgressScreens,
  "reduce progress": visitReduceProgressScreens,
};
