import { EXTERNAL_EVENTS, forEachExternalEvent, openGoalSheet, openLogSheet, test } from "../support/externalEvents";
import { expect } from "../support/fixtures";

const UNEDITED_SHEETS = {
  "Log a cigarette": openLogSheet,
  "New goal": openGoalSheet,
  async "Yesterday, 10:00"(app) {
    await EXTERNAL_EVENTS["reminder notification"](app);
    await app.openTab("stats");
    await app.getById("cravings-open").click();
    await app.getById("craving-row").last().click();
  },
};

const SHEET_COVERING_EVENTS = ["refused smoke-free widget", "SOS widget", "timer notification"];

for (const [title, openSheet] of Object.entries(UNEDITED_SHEETS)) {
  test(`unedited, "${title}" waits beneath SOS or a sheet, and closes for any other event`, async ({ app, page }) => {
    const sheet = page.getByRole("dialog", { name: title });
    await forEachExternalEvent(app, async (sendEvent, eventName) => {
      await openSheet(app);
      await expect(sheet).toBeVisible();
      await sendEvent();
      if (SHEET_COVERING_EVENTS.includes(eventName)) await sheet.getByRole("button", { name: "Cancel" }).click();
      await app.waitUntilOverlaysClose();
    });
    await expect(page).toHaveURL("/recovery");
  });
}

test('"Smoke-free today?" opens once, waits beneath SOS, and closes for any other event', async ({ app, page }) => {
  await EXTERNAL_EVENTS["log widget"](app);
  await forEachExternalEvent(app, async (sendEvent, eventName) => {
    // With a cigarette logged, this link is always the refused one.
    if (eventName === "smoke-free widget") return;
    await app.tapWidgetButton("Smoke-free today");
    await expect(page.getByRole("dialog", { name: "Smoke-free today?" })).toBeVisible();
    await sendEvent();
    if (/SOS|timer/.test(eventName)) await app.clickButton("Cancel");
    await app.waitUntilOverlaysClose();
  });
  await expect(page).toHaveURL("/recovery");
});

for (const [title, answer] of [
  ["Did you smoke?", null],
  ["You got through it", "No"],
]) {
  test(`"${title}" stays open for each link and notification, until SOS opens`, async ({ app, page }) => {
    await forEachExternalEvent(app, async (sendEvent, eventName) => {
      await app.getById("sos-open").click();
      await app.getById("sos-close").click();
      if (answer) await app.clickButton(answer);
      await expect(page.getByRole("dialog", { name: title })).toBeVisible();
      // The timer's notification opens nothing once its craving is answered.
      const isIgnored = answer && eventName === "timer notification";
      await (isIgnored ? app.tapNotification("Five minutes done") : sendEvent());
      if (isIgnored || !/SOS|timer/.test(eventName)) await app.dismissWithEscape(title);
      await app.waitUntilOverlaysClose();
    });
  });
}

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
