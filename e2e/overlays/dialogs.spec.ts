import { buildBackup, buildLogs } from "@/test/builders";
import {
  EXTERNAL_EVENTS,
  forEachExternalEvent,
  openGoalSheet,
  openLogSheet,
  replaceData,
  test,
} from "../support/externalEvents";
import { expect } from "../support/fixtures";

async function editCurrency(app) {
  await app.openSetting("Currency");
  await app.selectCurrency("gbp", "Pound");
  await app.getField("1 EUR in GBP").fill("0,9");
}

async function clickSosButton(app, name) {
  await app.tapWidgetButton("SOS");
  await app.clickButton(name);
}

/** `openDialog` starts on Home, or on the retained screen that `prepareScreen` or an earlier call has opened. */
const DIALOGS = [
  { title: "Erase all data?", openDialog: (app) => app.openSetting("Erase all data") },
  {
    title: "Erase everything for good?",
    openDialog: (app) => app.openSetting("Erase all data").then(() => app.confirmDialog()),
  },
  {
    title: "Restore this backup?",
    openDialog: (app) => app.openTab("settings").then(() => app.chooseBackupFile(buildBackup())),
  },
  { title: "Lung score", openDialog: (app) => app.clickButton(/Lung score/) },
  {
    title: "Delete Bike?",
    async openDialog(app) {
      await app.openTab("goals");
      await app.getById("goal-row").getByText("Bike", { exact: true }).click();
      await app.clickButton("Delete");
    },
  },
  {
    title: "Delete this cigarette?",
    async openDialog(app) {
      await app.clickButton(/^Sat 2 /);
      await app.getById("log-row").click();
      await app.clickButton("Delete this cigarette");
    },
  },
  {
    title: "Is today really",
    backup: buildBackup({ cigaretteLogs: buildLogs("2028-01-04") }),
    async openDialog(app) {
      await app.getById("misdated-open").click();
      await app.clickButton("Delete all of these");
    },
  },
  {
    title: "You keep",
    prepareScreen: (app) => app.page.clock.setSystemTime("2027-01-21T12:00:00Z"),
    openDialog: (app) => app.clickButton(/^Tue 19 /).then(() => app.clickButton("I smoked again")),
  },
  {
    title: "Leave without saving?",
    screenName: "a sheet",
    prepareScreen: (app) => openLogSheet(app).then(() => app.getField("Note").fill("At the bus stop")),
    openDialog: (app) => app.clickButton("Cancel"),
  },
  {
    title: "Leave without saving?",
    screenName: "a form",
    prepareScreen: editCurrency,
    openDialog: (app) => app.clickButton("Back"),
  },
  { title: "Currency", prepareScreen: editCurrency, openDialog: (app) => app.clickButton(/^Currency:/) },
  { title: "Apply this change?", prepareScreen: editCurrency, openDialog: (app) => app.clickButton("Save") },
  {
    title: "Your device's date looks wrong",
    async prepareScreen(app) {
      await app.openSetting("Approach");
      await app.selectOption(/^Thinking about it/);
      await app.clickButton("Save");
      await app.confirmDialog();
      await app.openSetting("Cigarettes and price");
      await app.getField("Pack price").fill("9,20");
      await app.page.clock.setSystemTime("2027-01-03T12:00:00Z");
    },
    openDialog: (app) => app.clickButton("Save"),
  },
  { title: "What set it off?", openDialog: (app) => clickSosButton(app, "What set it off?") },
  { title: "How strong?", openDialog: (app) => clickSosButton(app, "How strong?") },
  { title: "Some cravings take longer", openDialog: (app) => clickSosButton(app, "Still strong") },
];

for (const { title, screenName = "its screen", backup, prepareScreen, openDialog } of DIALOGS) {
  test(`each link and notification cancels "${title}" on ${screenName}`, async ({ app, page }) => {
    const dialog = page.locator(`[aria-modal][aria-label^="${title}"]`);
    if (backup) await replaceData(app, backup);
    await prepareScreen?.(app);
    await forEachExternalEvent(app, async (sendEvent) => {
      await EXTERNAL_EVENTS["reminder notification"](app);
      await openDialog(app);
      await expect(dialog).toBeVisible();
      await sendEvent();
      await expect(dialog).toHaveCount(0);
    });
    await app.expectFigures({ "widget-count": ["1", "1"] });
  });
}

test("each link and notification closes a celebration, and its goal can still be bought", async ({ app }) => {
  const todayLogs = buildLogs("2027-01-04", 1, { at: "2027-01-04T09:00:00.000Z" });
  await forEachExternalEvent(app, async (sendEvent, eventName) => {
    await replaceData(app, buildBackup({ cigaretteLogs: eventName.startsWith("refused") ? todayLogs : [] }));
    await EXTERNAL_EVENTS["SOS widget"](app);
    await openGoalSheet(app);
    await app.saveGoalForm("Cinema", "10");
    await expect(app.getById("celebration")).toBeVisible();
    await sendEvent();
    await app.waitUntilOverlaysClose();
    await app.openTab("goals");
    await expect(app.getButton(/^I bought it/)).toBeVisible();
  });
});
