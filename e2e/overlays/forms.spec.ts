import { buildBackup, buildCompletedShield, buildLogs, buildReduceBackup, REFLECTION } from "@/test/builders";
import { forEachExternalEvent, openGoalSheet, openLogSheet, replaceData, test } from "../support/externalEvents";
import { expect } from "../support/fixtures";

const NEW_REFLECTION = `${REFLECTION} Next time I will stay inside.`;
const SLIP_LOGS = buildLogs("2027-01-03");

const EDITED_FORMS = {
  "the Log sheet": {
    openForm: openLogSheet,
    field: ["Note", "At the bus stop"],
    expectedBackup: { cigaretteLogs: [{ note: "Earlier" }, { note: null }, { note: "At the bus stop" }] },
  },
  "the goal sheet": {
    openForm: (app) => openGoalSheet(app).then(() => app.getField("Target amount").fill("900")),
    field: ["Name", "Trip"],
    expectedBackup: { savingsGoals: expect.arrayContaining([expect.objectContaining({ name: "Trip", target: 900 })]) },
  },
  "the reason and plans": {
    openForm: (app) => app.openSetting("In your own words"),
    field: ["Why I'm doing this", "For Sam"],
    expectedBackup: { profile: { quitReason: "For Sam" } },
  },
  "a new price": {
    openForm: (app) => app.openSetting("Cigarettes and price"),
    field: ["Pack price", "9,20"],
    expectedBackup: { priceRevisions: [{ packPrice: 8.5 }, { packPrice: 9.2 }] },
  },
  "a price correction": {
    openForm: (app) => app.openSetting("Cigarettes and price").then(() => app.getById("price-row").click()),
    field: ["Pack price", "9,20"],
    needsConfirmation: true,
    needsBack: true,
    expectedBackup: { priceRevisions: [{ packPrice: 9.2 }] },
  },
  "the currency form": {
    openForm: (app) => app.openSetting("Currency").then(() => app.selectCurrency("gbp", "Pound")),
    field: ["1 EUR in GBP", "0,9"],
    needsConfirmation: true,
    expectedBackup: { profile: { currency: "GBP" } },
  },
  "the quit date form": {
    openForm: (app) => app.openSetting("Quit date"),
    field: [/^Quit date.*: date/, "2026-12-31"],
    needsConfirmation: true,
    expectedBackup: { trackingPeriods: [{ startDate: "2026-12-31" }] },
  },
  "the approach form": {
    openForm: (app) => app.openSetting("Approach").then(() => app.selectOption(/^Cutting down/)),
    field: ["Daily target", "8"],
    needsConfirmation: true,
    expectedBackup: { trackingPeriods: [{ mode: "quit" }, { mode: "reduce" }] },
  },
  "the daily target form": {
    backup: buildReduceBackup(12),
    openForm: (app) => app.openSetting("Daily target"),
    field: ["Daily target", "8"],
    expectedBackup: { targetRevisions: [{ dailyTarget: 12 }, { dailyTarget: 8 }] },
  },
  "an open shield": {
    backup: buildBackup({ cigaretteLogs: SLIP_LOGS }),
    openForm: (app) => app.clickButton("Shield my streak"),
    field: ["What was happening", NEW_REFLECTION],
    needsBack: true,
    expectedBackup: { shieldAttempts: [{ reflection: NEW_REFLECTION }] },
  },
  "a saved reflection": {
    backup: buildBackup({ cigaretteLogs: SLIP_LOGS, shieldAttempts: [buildCompletedShield("2027-01-03")] }),
    openForm: (app) => app.clickButton(/^Sun 3 /).then(() => app.getById("reflection-row").click()),
    field: ["What was happening", NEW_REFLECTION],
    needsBack: true,
    expectedBackup: { shieldAttempts: [{ reflection: NEW_REFLECTION }] },
  },
};

for (const [name, form] of Object.entries(EDITED_FORMS)) {
  test(`text typed in ${name} survives each link and notification, and can be saved`, async ({ app }) => {
    const [label, text] = form.field;
    if (form.backup) await replaceData(app, form.backup);
    await form.openForm(app);
    await app.getField(label).fill(text);
    await forEachExternalEvent(app, async (sendEvent) => {
      await sendEvent();
      await app.getField(label).click({ trial: true });
      await expect(app.getField(label)).toHaveValue(text);
    });
    const field = await app.getField(label).elementHandle();
    await app.clickButton(/^Save( reflection)?$/);
    if (form.needsConfirmation) await app.confirmDialog();
    await field.waitForElementState("hidden");
    if (form.needsBack) await app.clickButton("Back");
    expect(await app.exportBackup()).toMatchObject(form.expectedBackup);
  });
}
