/** Each tour visits screens and calls `inspect` with the name of each state. Together they cover every screen. */
import { generateSampleBackup, SAMPLE_PRESETS } from "@/dev/sampleData";
import { buildBackup, buildCompletedShield, buildGoals, buildLogs, buildPeriod, REFLECTION } from "@/test/builders";
import { tourFaults } from "./faultTour";

const NOW = "2027-01-14T15:04:00.000Z";

function buildSample(presetName, overrides = {}) {
  const sample = generateSampleBackup(SAMPLE_PRESETS[presetName], NOW);
  const reachedAt = presetName === "Contemplator" ? null : "2027-01-05T08:00:00.000Z";
  Object.assign(sample.savingsGoals[0], { reachedAt, celebratedAt: reachedAt });
  return buildBackup({ ...sample, ...overrides });
}

async function launchTour(app, backup) {
  await app.launchWithBackup(backup, NOW);
  await app.page.clock.fastForward(5000);
}

function launchQuitter(app) {
  return launchTour(
    app,
    buildSample("Quitter", {
      cigaretteLogs: buildLogs("2027-01-09", 1, { trigger: "social", note: "Outside after the match" }),
      shieldAttempts: [buildCompletedShield("2027-01-09")],
    })
  );
}

async function tourOnboarding(app, inspect) {
  await app.launchApp(NOW);
  await app.expectText("Where are you right now?");
  await inspect("welcome");
  await app.chooseBackupFile(buildBackup());
  await app.expectText("Restore this backup?");
  await inspect("restore-dialog");
  await app.clickButton("Cancel");
  await app.fillOnboarding("Stopping completely", "2.000");
  await inspect("onboarding-form");
  await app.clickButton(/^Currency:/);
  await inspect("currency-picker");
  await app.dismissWithEscape();
  await app.getField("Pack price").fill("8,50");
  await app.clickButton("Save");
  await app.expectText("day streak");
  await inspect("home-first-day");
  await app.openTab("goals");
  await inspect("goals-empty");
  await app.openTab("stats");
  await app.expectText("No patterns yet");
  await inspect("stats-empty");
  await app.page.goto("/smokefree");
  await app.waitUntilSheetOpens();
  await inspect("smoke-free-sheet");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await inspect("home-marked");
  await app.page.goto("/unknown");
  await app.expectText("Nothing here");
  await inspect("not-found");
}

async function tourLogging(app, inspect) {
  await launchQuitter(app);
  await inspect("home");
  await app.clickButton(/9 January: Shielded/);
  await app.expectText("Outside after the match");
  await inspect("day");
  await app.clickButton("Back");
  await app.getById("log-open").click();
  await app.selectOption("Coffee");
  await inspect("log-sheet");
  await app.saveLogSheet();
  await inspect("home-slip");
  await app.clickButton("Shield my streak");
  await inspect("shield");
  await app.clickButton("I took my walk");
  await app.getField("What was happening").fill(REFLECTION);
  await app.clickButton("Save reflection");
  await app.clickButton("Start breathing");
  await inspect("shield-breathing");
  await app.page.clock.fastForward("03:00");
  await app.expectText("Your streak stands");
  await inspect("shield-completed");
}

async function tourSos(app, inspect) {
  await launchQuitter(app);
  await app.getById("sos-open").click();
  await inspect("sos-breathe");
  await app.getById("delay-start").click();
  await app.expectText("Stop timer");
  await app.page.clock.fastForward("03:10");
  await app.expectText("Around the peak");
  await inspect("sos-delay");
  await app.getById("sos-tab-tip").click();
  await inspect("sos-tip");
  await app.getById("cravings-open").click();
  await app.expectText("Hardest time of day");
  await inspect("craving-history");
  await app.clickButton("Back");
  await app.page.clock.fastForward("02:00");
  await app.clickButton("Still strong");
  await inspect("sos-still-strong");
  await app.getById("dialog-cancel").click();
  await app.clickButton("It has eased");
  await app.waitUntilSheetOpens();
  await inspect("follow-up");
  await app.clickButton("No");
  await app.expectText("You got through it");
  await app.waitUntilSheetOpens();
  await inspect("follow-up-credit");
}

async function tourGoals(app, inspect) {
  await launchQuitter(app);
  await app.openTab("goals");
  await inspect("goals");
  await app.getById("ledger-open").click();
  await inspect("daily-savings");
  await app.clickButton("Back");
  await app.getById("goal-percent").first().click();
  await inspect("goal");
  await app.clickButton("Delete");
  await inspect("goal-delete");
  await app.clickButton("Cancel");
  await app.clickButton("Edit");
  await app.waitUntilSheetOpens();
  await inspect("goal-form");
  await app.saveGoalForm("Headphones", "60");
  await app.clickButton("Back");
  await app.expectText("Goal reached");
  await inspect("celebration");
}

async function tourSettings(app, inspect) {
  await launchQuitter(app);
  await app.openTab("recovery");
  await app.page.getByRole("checkbox").first().click();
  await app.expectText("Checked");
  await inspect("recovery");
  await app.openTab("settings");
  await inspect("settings");
  await app.page.getByRole("switch").click();
  await app.getById("backup-restore").scrollIntoViewIfNeeded();
  await inspect("settings-reminder");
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
    await inspect(name);
    await app.clickButton("Back");
  }
  await app.openSetting("Quit date");
  await app.selectOption(/^Start a new attempt/);
  await inspect("quit-date");
  await app.clickButton("Save");
  await app.expectText("Apply this change?");
  await inspect("change-dialog");
}

async function tourModes(app, inspect) {
  await launchTour(app, buildSample("Reducer", { savingsGoals: buildGoals({ Bicycle: 900 }) }));
  await inspect("home-reducer");
  await app.openTab("stats");
  await app.expectText("Top triggers");
  await inspect("stats");
  await app.selectOption("30 days");
  await inspect("stats-month");
  await app.getById("trigger-row").last().scrollIntoViewIfNeeded();
  await inspect("stats-triggers");
  await app.openTab("recovery");
  await inspect("recovery-inactive");
  await app.openSetting("Daily target");
  await inspect("target");
  await app.relaunchAt("2027-01-20T10:00:00.000Z");
  await app.expectText("Welcome back");
  await inspect("home-absence");

  const backups = {
    "home-contemplator": buildSample("Contemplator"),
    "home-countdown": buildBackup({ trackingPeriods: [buildPeriod("quit", "2027-01-27")] }),
    "home-slip-run": buildBackup({ cigaretteLogs: ["18", "19", "20"].flatMap((day) => buildLogs(`2027-01-${day}`)) }),
  };
  for (const [name, backup] of Object.entries(backups)) {
    await app.openTab("settings");
    await app.restoreBackup(backup);
    await app.page.clock.fastForward(5000);
    await inspect(name);
  }
}

async function tourDialogs(app, inspect) {
  await launchQuitter(app);
  await app.clickButton(/^Lung score/);
  await inspect("lung-score-dialog");
  await app.confirmDialog();
  await app.openSetting("Erase all data");
  await inspect("erase-dialog");
  await app.clickButton("Cancel");
  await app.openTab("home");
  await app.clickButton(/9 January: Shielded/);
  await app.getById("log-row").click();
  await app.waitUntilSheetOpens();
  await inspect("log-edit");
  await app.clickButton("Delete this cigarette");
  await inspect("log-delete");
  await app.getById("dialog-cancel").click();
  await app.getField("Note").fill("Outside");
  await app.clickButton("Cancel");
  await app.expectText("Leave without saving?");
  await inspect("discard-dialog");
}

export const SCREEN_TOURS = {
  onboarding: tourOnboarding,
  logging: tourLogging,
  sos: tourSos,
  goals: tourGoals,
  settings: tourSettings,
  modes: tourModes,
  dialogs: tourDialogs,
  faults: tourFaults,
};
