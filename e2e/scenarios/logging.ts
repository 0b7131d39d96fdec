import {
  buildBackup,
  buildCompletedShield,
  buildCraving,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
  REFLECTION,
} from "@/test/builders";
import { launchQuitter } from "./samples";

async function visitLoggingScreens(app, inspectScreen) {
  await launchQuitter(app);
  await app.getById("log-open").click();
  await app.selectOption("Alcohol");
  await inspectScreen("log-sheet");
  await app.saveLogSheet();
  await app.clickButton("Shield my streak");
  await inspectScreen("shield");
  await app.clickButton("I took my walk");
  await app.getField("What was happening").fill(REFLECTION);
  await app.clickButton("Save reflection");
  await app.clickButton("Start breathing");
  await inspectScreen("shield-breathing");
  await app.page.clock.fastForward("03:00");
  await app.expectText("Your streak stands");
  await inspectScreen("shield-completed");
  await app.getById("reflection-row").click();
  await inspectScreen("reflection");
}

async function visitCalendarScreens(app, inspectScreen) {
  const backup = buildBackup({
    trackingPeriods: [buildPeriod("quit", "2026-10-01", "2026-10-13"), buildPeriod("quit", "2027-01-04")],
    cigaretteLogs: buildLogs("2027-01-09", 1, { trigger: "alcohol", note: "Outside after the match" }),
    shieldAttempts: [buildCompletedShield("2027-01-09")],
    cravingEvents: [buildCraving("2027-01-09T08:10:00.000Z", { trigger: "afterMeal" })],
  });
  await app.launchWithBackup(backup, "2027-01-21T15:00:00Z");
  await app.getById("unconfirmed-prompt").scrollIntoViewIfNeeded();
  await inspectScreen("question-quit");
  await app.clickButton("I smoked again");
  await app.expectText("When did you start again?");
  await inspectScreen("question-relapse");
  await app.page.goto("/day/2027-01-09");
  await app.expectText("Outside after the match");
  await inspectScreen("day");
  await app.getById("attempt-row").scrollIntoViewIfNeeded();
  await inspectScreen("day-attempts");
}

async function visitCorrectionScreens(app, inspectScreen) {
  const cigaretteLogs = [...buildLogs("2027-01-01", 10), ...buildLogs("2027-01-03", 11), ...buildLogs("2028-01-04")];
  await app.launchWithBackup(buildReduceBackup(12, { cigaretteLogs }));
  await app.getField("Cigarettes that day").fill("15");
  await app.page.clock.fastForward(10_000);
  await app.page.getByText("restarts your streak").scrollIntoViewIfNeeded();
  await inspectScreen("question-reduce");
  await app.getById("misdated-open").click();
  await app.getById("log-row").waitFor();
  await inspectScreen("misdated");
  await app.page.goto("/day/2027-01-02");
  await app.getById("calendar-month").click();
  await inspectScreen("day-unconfirmed");
  await app.clickButton("Add cigarettes");
  await app.page.getByRole("switch").click();
  await inspectScreen("log-estimate");
}

export const LOGGING_SCENARIOS = {
  logging: visitLoggingScreens,
  calendar: visitCalendarScreens,
  correction: visitCorrectionScreens,
};
