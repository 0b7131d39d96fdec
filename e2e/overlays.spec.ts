/** Sends each widget link and notification into each open sheet, dialog and edited form. */
import { buildBackup, buildCraving, buildGoals, buildLogs } from "@/test/builders";
import { DEVELOPMENT_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.use({ baseURL: DEVELOPMENT_URL, viewport: { width: 390, height: 1200 }, reducedMotion: "reduce" });

/** Runs through a night and a Delay timer, which delivers one notification of each kind. */
test.beforeEach(async ({ app, page, notifications }) => {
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
});

async function closeSos(app) {
  await app.getById("sos-close").click();
  await app.dismissWithEscape("Did you smoke?");
}

/** Each entry sends a link or notification, and closes whatever it opened. */
const EXTERNAL_EVENTS = {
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

async function openLogSheet(app) {
  await app.openTab("home");
  await app.getById("log-open").click();
}

async function openGoalSheet(app) {
  await app.openTab("goals");
  await app.clickButton("Add goal");
}

const EDITED_FORMS = [
  {
    name: "the Log sheet",
    openForm: openLogSheet,
    field: ["Note", "At the bus stop"],
    expectedBackup: { cigaretteLogs: [{ note: "Earlier" }, { note: null }, { note: "At the bus stop" }] },
  },
  {
    name: "the goal sheet",
    openForm: (app) => openGoalSheet(app).then(() => app.getField("Target amount").fill("900")),
    field: ["Name", "Trip"],
    expectedBackup: { savingsGoals: expect.arrayContaining([expect.objectContaining({ name: "Trip", target: 900 })]) },
  },
  {
    name: "a form screen",
    openForm: (app) => app.openSetting("In your own words"),
    field: ["Why I'm doing this", "For Sam"],
    expectedBackup: { profile: { quitReason: "For Sam" } },
  },
];

for (const { name, openForm, field, expectedBackup } of EDITED_FORMS) {
  test(`text typed in ${name} survives each link and notification, and can be saved`, async ({ app }) => {
    const [label, text] = field;
    await openForm(app);
    await app.getField(label).fill(text);
    for (const [eventName, sendEvent] of Object.entries(EXTERNAL_EVENTS)) {
      await test.step(eventName, async () => {
        await sendEvent(app);
        await app.getField(label).click();
        await expect(app.getField(label)).toHaveValue(text);
      });
    }
    await app.clickButton("Save");
    expect(await app.exportBackup()).toMatchObject(expectedBackup);
  });
}

/** Each entry starts from Home. */
const DIALOGS = {
  "Erase all data?": (app) => app.openSetting("Erase all data"),
  "Restore this backup?": (app) => app.openTab("settings").then(() => app.chooseBackupFile(buildBackup())),
  "Lung score": (app) => app.clickButton(/Lung score/),
  async "Delete Bike?"(app) {
    await app.openTab("goals");
    await app.getById("goal-row").getByText("Bike", { exact: true }).click();
    await app.clickButton("Delete");
  },
  async "Delete this cigarette?"(app) {
    await app.clickButton(/^Sat 2 /);
    await app.getById("log-row").click();
    await app.clickButton("Delete this cigarette");
  },
};

for (const [title, openDialog] of Object.entries(DIALOGS)) {
  test(`each link and notification closes "${title}"`, async ({ app, page }) => {
    for (const [eventName, sendEvent] of Object.entries(EXTERNAL_EVENTS)) {
      await test.step(eventName, async () => {
        await EXTERNAL_EVENTS["reminder notification"](app);
        await expect(page).toHaveURL("/");
        await openDialog(app);
        await expect(page.getByRole("dialog", { name: title })).toBeVisible();
        await sendEvent(app);
        await expect(app.getById("dialog-confirm")).toHaveCount(0);
      });
    }
    await expect(page).toHaveURL("/recovery");
    expect((await app.exportBackup()).cigaretteLogs).toHaveLength(2);
  });
}

test("each link and notification closes the dialogs of an edited profile form, which still works", async ({ app }) => {
  await app.openSetting("Currency");
  await app.selectCurrency("gbp", "Pound");
  await app.getField("1 EUR in GBP").fill("0,9");
  const dialogButtons = ["Back", /^Currency:/];
  for (const [index, sendEvent] of Object.values(EXTERNAL_EVENTS).entries()) {
    await app.clickButton(dialogButtons[index % dialogButtons.length]);
    await expect(app.page.getByRole("dialog")).toBeVisible();
    await sendEvent(app);
    await app.waitUntilOverlaysClose();
  }
  await app.clickButton("Back");
  await app.clickButton("Keep editing");
  await app.clickButton("Save");
  await app.confirmDialog();
  expect((await app.exportBackup()).profile.currency).toBe("GBP");
});

const UNEDITED_SHEETS = {
  "Log a cigarette": openLogSheet,
  "New goal": openGoalSheet,
  async "Yesterday, 10:00"(app) {
    await app.openTab("stats");
    await app.getById("cravings-open").click();
    await app.getById("craving-row").last().click();
  },
  "Smoke-free today?": (app) => app.tapWidgetButton("Smoke-free today"),
};

test("an unedited sheet waits beneath SOS, and closes for a link or notification to a tab", async ({ app, page }) => {
  for (const [title, openSheet] of Object.entries(UNEDITED_SHEETS)) {
    const sheet = page.getByRole("dialog", { name: title });
    for (const eventName of ["log widget", "reminder notification"]) {
      await openSheet(app);
      await expect(sheet).toBeVisible();
      await EXTERNAL_EVENTS[eventName](app);
      await app.waitUntilOverlaysClose();
      await expect(page).toHaveURL("/");
    }
    await openSheet(app);
    for (const eventName of ["SOS widget", "timer notification"]) {
      await expect(sheet).toBeVisible();
      await EXTERNAL_EVENTS[eventName](app);
    }
    await sheet.getByRole("button", { name: "Cancel" }).click();
    await app.waitUntilOverlaysClose();
  }
});

test("SOS and its question stay open for a link or notification, and a toast works above the sheet", async ({
  app,
  page,
}) => {
  await app.getById("sos-open").click();
  await app.clickButton("Still strong");
  await app.tapNotification("A moment for you");
  await app.waitUntilOverlaysClose();
  await EXTERNAL_EVENTS["smoke-free widget"](app);
  await app.getById("sos-close").click();

  await EXTERNAL_EVENTS["log widget"](app);
  await EXTERNAL_EVENTS["refused smoke-free widget"](app);
  await EXTERNAL_EVENTS["goal notification"](app);
  await EXTERNAL_EVENTS["log widget"](app);
  await app.expectFigures({ "widget-count": ["2", "2"] });
  await page.getByRole("dialog", { name: "Did you smoke?" }).getByRole("button", { name: "Undo" }).click();
  await app.expectFigures({ "widget-count": ["1", "1"] });

  await app.tapWidgetButton("SOS");
  await app.getById("sos-close").click();
  await app.clickButton("No");
  await app.expectText("You got through it");
  await EXTERNAL_EVENTS["SOS widget"](app);
  await app.waitUntilOverlaysClose();
});
