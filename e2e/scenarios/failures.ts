import { overwriteDatabaseBytes, USER_VERSION_OFFSET } from "../support/browser";

/** Runs in the page. Makes every money figure throw while it renders, and keeps that one error out of the console. */
function injectRenderError() {
  const error = new Error("injected render error");
  Object.defineProperty(Intl.NumberFormat.prototype, "format", {
    get() {
      throw error;
    },
  });
  const logError = console.error;
  console.error = (...args) => args.includes(error) || logError(...args);
}

async function visitFailureScreens(app, inspectScreen) {
  const { page } = app;
  await app.launchWithBackup();
  await page.addInitScript(injectRenderError);
  await page.reload();
  await app.expectText("Something went wrong");
  await inspectScreen("crash");

  await overwriteDatabaseBytes(page, USER_VERSION_OFFSET, [0, 0, 0, 99]);
  await page.goto("/");
  await app.expectText("Update Unlit to open it.");
  await inspectScreen("newer-database");

  await overwriteDatabaseBytes(page, USER_VERSION_OFFSET, [0, 0, 0, 1]);
  await page.goto("/");
  await app.expectText("The update didn't finish");
  await inspectScreen("failed-migration");
  await app.getById("sos-open").click();
  await inspectScreen("sos-without-storage");

  await overwriteDatabaseBytes(page, 0, Array(100).fill(7));
  await page.goto("/");
  await app.expectText("Your data couldn't be read");
  await inspectScreen("corrupt-database");
  await app.clickButton("Set it aside and continue");
  await inspectScreen("quarantine-dialog");
}

export const FAILURES_SCENARIOS = { failures: visitFailureScreens };
