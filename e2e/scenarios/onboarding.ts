import { buildBackup } from "@/test/builders";
import { NOW } from "./samples";

async function visitOnboardingScreens(app, inspectScreen) {
  await app.launchApp(NOW);
  await app.expectText("Where are you right now?");
  await inspectScreen("welcome");
  await app.chooseBackupFile(buildBackup());
  await app.expectText("Restore this backup?");
  await inspectScreen("restore-dialog");
  await app.clickButton("Cancel");
  await app.fillOnboarding("Stopping completely", "2.000");
  await inspectScreen("onboarding-form");
  await app.clickButton(/^Currency:/);
  await inspectScreen("currency-picker");
  await app.dismissWithEscape();
  await app.getField("Pack price").fill("8,50");
  await app.clickButton("Save");
  await app.expectText("day streak");
  await inspectScreen("home-first-day");
  await app.openTab("goals");
  await inspectScreen("goals-empty");
  await app.openTab("stats");
  await app.expectText("No patterns yet");
  await inspectScreen("stats-empty");
  await app.page.goto("/smokefree");
  await app.waitUntilSheetOpens();
  await inspectScreen("smoke-free-sheet");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await inspectScreen("home-marked");
  await app.page.goto("/unknown");
  await app.expectText("Nothing here");
  await inspectScreen("not-found");
}

export const ONBOARDING_SCENARIOS = { onboarding: visitOnboardingScreens };
