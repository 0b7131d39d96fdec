import { overwriteDatabaseBytes, USER_VERSION_OFFSET } from "./browser";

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

export async function tourFaults(app, inspect) {
  const { page } = app;
  await app.launchWithBackup();
  await page.evaluate(injectRenderError);
  await app.openTab("goals");
  await app.expectText("Something went wrong");
  await inspect("crash");

  await overwriteDatabaseBytes(page, USER_VERSION_OFFSET, [0, 0, 0, 99]);
  await page.goto("/");
  await app.expectText("Update Unlit to open it.");
  await inspect("newer-database");

  await overwriteDatabaseBytes(page, 0, Array(100).fill(7));
  await page.goto("/");
  await app.expectText("Your data couldn't be read");
  await inspect("corrupt-database");
  await app.clickButton("Set it aside and continue");
  await inspect("quarantine-dialog");
}
