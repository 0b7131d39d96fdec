import { buildBackup, buildCurrentBackup, buildGoals, buildLogs, buildReduceBackup } from "@/test/builders";
import { launchSample } from "./samples";

const CELEBRATED_AT = "2027-01-12T08:00:00.000Z";

function buildGoalBackup(overrides = {}) {
  const savingsGoals = buildGoals({ "Cinema night": 20, Headphones: 60, "Weekend away": 100, Bike: 600 });
  Object.assign(savingsGoals[0], { reachedAt: "2027-01-04T08:00:00.000Z", purchasedAt: "2027-01-06T19:00:00.000Z" });
  Object.assign(savingsGoals[1], { reachedAt: CELEBRATED_AT, celebratedAt: CELEBRATED_AT });
  return buildCurrentBackup(buildBackup({ savingsGoals, ...overrides }));
}

async function visitGoalScreens(app, inspectScreen) {
  await launchSample(app, buildGoalBackup());
  await app.getById("active-goal").scrollIntoViewIfNeeded();
  await inspectScreen("goal-card");
  await app.openTab("goals");
  await inspectScreen("goals");
  await app.getById("goal-row").last().scrollIntoViewIfNeeded();
  await inspectScreen("goals-end");
  await app.getById("ledger-open").click();
  await inspectScreen("daily-savings");
  await app.clickButton("Back");
  await app.getById("goal-percent").first().click();
  await inspectScreen("goal-reached");
  await app.clickButton("Back");
  await app.getById("goal-percent").nth(1).click();
  await inspectScreen("goal");
  await app.clickButton("Delete");
  await inspectScreen("goal-delete");
  await app.clickButton("Cancel");
  await app.clickButton("Edit");
  await app.waitUntilSheetOpens();
  await inspectScreen("goal-form");
  await app.saveGoalForm("Weekend away", "30");
  await app.clickButton("Back");
  await app.expectText("Goal reached");
  await app.page.clock.fastForward(5000);
  await inspectScreen("celebration");
  await app.getById("celebration").getByRole("button", { name: "I bought it" }).click();
  await app.expectText("Your next goal");
  await app.page.clock.fastForward(5000);
  await inspectScreen("celebration-next");
}

async function visitShortfall(app, inspectScreen) {
  await launchSample(app, buildGoalBackup({ cigaretteLogs: buildLogs("2027-01-14", 80) }));
  await app.getById("active-goal").scrollIntoViewIfNeeded();
  await inspectScreen("goal-card-slip");
  await app.openTab("goals");
  await inspectScreen("goals-shortfall");
}

async function visitUnconfirmedGoals(app, inspectScreen) {
  const savingsGoals = buildGoals({ "Dinner for two at the place by the river": 60, Trainers: 45 });
  await launchSample(app, buildReduceBackup(10, { savingsGoals, cigaretteLogs: buildLogs("2027-01-02", 8) }));
  await app.openTab("goals");
  await inspectScreen("goals-unconfirmed");
  await app.getById("goal-row").getByRole("button", { name: "None" }).click();
  await app.expectText("I bought it");
  await app.page.clock.fastForward(20_000);
  await app.expectText("2 goals reached");
  await app.page.clock.fastForward(5000);
  await inspectScreen("celebration-shared");
}

export const GOALS_SCENARIOS = {
  goals: visitGoalScreens,
  "goals after a slip": visitShortfall,
  "goals on unconfirmed days": visitUnconfirmedGoals,
};
