import { launchQuitter } from "./samples";

async function visitDialogScreens(app, inspectScreen) {
  await launchQuitter(app);
  await app.clickButton(/Lung score/);
  await inspectScreen("lung-score-dialog");
  await app.confirmDialog();
  await app.openSetting("Erase all data");
  await inspectScreen("erase-dialog");
  await app.confirmDialog();
  await inspectScreen("erase-final-dialog");
  await app.clickButton("Cancel");
  await app.openTab("home");
  await app.clickButton(/^Sat 9 Shielded/);
  await app.getById("log-row").click();
  await app.waitUntilSheetOpens();
  await inspectScreen("log-edit");
  await app.getField("Note").fill("Outside");
  await app.clickButton("Cancel");
  await app.expectText("Leave without saving?");
  await inspectScreen("discard-dialog");
  await app.clickButton("Keep editing");
  await app.clickButton("Delete this cigarette");
  await inspectScreen("log-delete");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await inspectScreen("toast-with-action");
}

export const DIALOGS_SCENARIOS = { dialogs: visitDialogScreens };
