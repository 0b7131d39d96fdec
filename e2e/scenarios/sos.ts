import { buildBackup, buildCraving, buildGoals } from "@/test/builders";
import { setPageVisibility } from "../support/browser";
import { launchSample } from "./samples";

const DAILY_CRAVING_COUNTS = [7, 12, 8, 6, 6, 5, 7, 4, 4, 0, 4, 2, 3, 1];

function buildCravingHistory() {
  const outcomes = [
    { trigger: "coffee", intensityBefore: 3, intensityAfter: 1 },
    { trigger: "stress", smoked: true },
    { smoked: null },
  ];
  return DAILY_CRAVING_COUNTS.flatMap((count, dayIndex) =>
    Array.from({ length: count }, (_, index) =>
      buildCraving(
        new Date(Date.UTC(2027, 0, dayIndex + 1, 8 + index, 12)).toISOString(),
        outcomes[index] ?? { toolUsed: "breathe" }
      )
    )
  );
}

function launchWithCravings(app) {
  return launchSample(
    app,
    buildBackup({
      profile: { quitReason: "To run again without stopping." },
      savingsGoals: buildGoals({ Headphones: 160 }),
      copingPlans: [{ trigger: "stress", text: "Take five slow breaths first" }],
      cravingEvents: buildCravingHistory(),
    })
  );
}

async function visitSosScreens(app, inspectScreen) {
  await launchWithCravings(app);
  await app.getById("sos-open").click();
  await app.expectText("Rising");
  await app.page.clock.fastForward("03:10");
  await app.expectText("Around the peak");
  await inspectScreen("sos-breathe");
  await app.getById("sos-trigger").click();
  await inspectScreen("sos-trigger");
  await app.selectOption("Stress");
  await app.getById("delay-start").click();
  await app.page.clock.fastForward("01:10");
  await app.expectFigures({ "delay-remaining": /^3:/ });
  await inspectScreen("sos-delay");
  await app.getById("sos-tab-tip").click();
  await inspectScreen("sos-tip");
  await app.getById("sos-tab-breathe").click();
  await app.page.clock.fastForward("04:00");
  await app.expectText("How is it now?");
  await inspectScreen("sos-check");
  await app.clickButton("Still strong");
  await inspectScreen("sos-next-round");
  await app.clickButton(/^Take a short walk/);
  await inspectScreen("sos-walk");
  await app.clickButton("It has passed");
  await app.waitUntilSheetOpens();
  await app.selectOption("Coffee");
  await inspectScreen("follow-up");
  await app.clickButton("No");
  await app.expectText("cravings you got through today");
  await app.waitUntilSheetOpens();
  await inspectScreen("follow-up-credit");
  await app.getById("plan-suggestion").first().click();
  await app.expectText("Your plan is saved");
  await app.waitUntilSheetOpens();
  await inspectScreen("follow-up-plan-adopted");
}

async function visitHistoryScreens(app, inspectScreen) {
  await launchWithCravings(app);
  await app.startDelayTimer();
  await setPageVisibility(app.page, "hidden");
  await app.page.clock.fastForward("02:00:00");
  await setPageVisibility(app.page, "visible");
  await app.waitUntilSheetOpens();
  await inspectScreen("follow-up-late");
  await app.clickButton("No");
  await app.getById("cravings-open").click();
  await app.expectText("Your patterns");
  await inspectScreen("craving-history");
  await app.getById("craving-tools").scrollIntoViewIfNeeded();
  await inspectScreen("craving-patterns");
  await app.getById("craving-row").filter({ hasText: "Smoked" }).first().click();
  await app.waitUntilSheetOpens();
  await inspectScreen("craving-form");
}

async function visitFirstUseScreens(app, inspectScreen) {
  await app.launchWithBackup();
  await app.page.goto("/cravings");
  await app.expectText("Your record starts here");
  await inspectScreen("craving-history-empty");
  await app.page.goto("/sos");
  await app.expectText("Add your reason");
  await inspectScreen("sos-first-use");
  await app.getById("plan-open").click();
  await app.expectText("If-then plans");
  await inspectScreen("coping-plans");
}

export const SOS_SCENARIOS = {
  sos: visitSosScreens,
  "sos history": visitHistoryScreens,
  "sos first use": visitFirstUseScreens,
};
