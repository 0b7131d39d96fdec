/** Widget links and notification taps, for the tests that send each of them into an open sheet, dialog or form. */
import { buildBackup, buildCraving, buildGoals, buildLogs } from "@/test/builders";
import { DEVELOPMENT_URL } from "./environment";
import { expect, test as base } from "./fixtures";

/** Starts on Home after a night and a Delay timer, which have delivered one notification of each kind. */
export const test = base.extend({
  baseURL: DEVELOPMENT_URL,
  viewport: { width: 390, height: 1200 },
  reducedMotion: "reduce",
  app: async ({ app, page, notifications }, provide) => {
    await page.addInitScript(() => sessionStorage.setItem("permission", "granted"));
    const backup = buildBackup({
      profile: { remindersOn: true },
      savingsGoals: buildGoals({ Cinema: 25, Bike: 400 }),
      cigaretteLogs: buildLogs("2027-01-02", 1, { note: "Earlier" }),
      cravingEvents: [buildCraving("2027-01-03T10:00:00.000Z")],
    });
    await app.launchWithBackup(backup, "2027-01-03T19:00:00Z");
    await page.clock.fastForward("15:00:00");
    await app.getById("celebration-close").click();
    await app.startDelayTimer();
    await page.clock.fastForward("05:01");
    await expect.poll(() => notifications).toHaveLength(4);
    await closeSos(app);
    await app.getById("dev-panel-toggle").click();
    await provide(app);
  },
});

async function closeSos(app) {
  await app.getById("sos-close").click();
  await app.dismissWithEscape("Did you smoke?");
}

/** Each entry sends a link or notification, and closes whatever it opened. */
export const EXTERNAL_EVENTS = {
  async "smoke-free widget"(app) {
    await app.tapWidgetButton("Smoke-free today");
    await expect(app.getById("toast")).toContainText(/marked/i);
  },
  async "log widget"(app) {
    await app.tapWidgetButton("Log a cigarette");
    await expect(app.getById("toast")).toContainText("Cigarette logged");
  },
  async "refused smoke-free widget"(app) {
    await app.tapWidgetButton("Smoke-free today");
    await app.dismissWithEscape("Smoke-free today?");
  },
  "SOS widget": (app) => app.tapWidgetButton("SOS").then(() => closeSos(app)),
  "timer notification": (app) => app.tapNotification("Five minutes done").then(() => closeSos(app)),
  "reminder notification": (app) => app.tapNotification("A moment for you"),
  "goal notification": (app) => app.tapNotification("Your goal may be ready"),
  "milestone notification": (app) => app.tapNotification("Milestone: 72 hours"),
};

export async function openLogSheet(app) {
  await app.openTab("home");
  await app.getById("log-open").click();
}

export async function openGoalSheet(app) {
  await app.openTab("goals");
  await app.clickButton("Add goal");
}

/** Calls `checkEvent` with the sender and the name of each of `EXTERNAL_EVENTS`, as a test step. */
export async function forEachExternalEvent(app, checkEvent) {
  for (const [eventName, sendEvent] of Object.entries(EXTERNAL_EVENTS)) {
    await test.step(eventName, () => checkEvent(() => sendEvent(app), eventName));
  }
}

/** The delivered notifications can still be tapped afterwards. */
export async function replaceData(app, backup) {
  await app.openTab("settings");
  await app.restoreBackup(backup);
}
