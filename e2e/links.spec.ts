import { DEVELOPMENT_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.use({ baseURL: DEVELOPMENT_URL });
test.beforeEach(({ app }) => app.launchWithBackup());

test("a bare link or an unknown token asks first, with Home beneath it", async ({ app, page }) => {
  for (const path of [
    "/log",
    "/log?token=unknown&token=twice&trigger=x&date=y",
    "/log?id=unknown",
    "/smokefree",
    "/smokefree?token=unknown",
  ]) {
    await page.goto(path);
    await app.clickButton("Cancel");
    await expect(app.getButton("Mark smoke-free day")).toBeVisible();
    await app.expectFigures({ "today-count": "0", "streak-days": "3" });
  }
  await page.goto("/smokefree");
  await app.confirmDialog();
  await app.waitUntilOverlaysClose();
  await app.expectFigures({ "streak-days": "4" });
});

test("a widget link writes at once on a cold start", async ({ app, page }) => {
  await app.getById("dev-panel-toggle").click();
  await page.goto((await app.getById("widget-link").first().textContent()).replace("quitapp://", "/"));
  await expect(page).toHaveURL("/");
  await app.expectFigures({ "today-count": "1" });
  await app.clickButton("Undo last log");
  await app.expectFigures({ "today-count": "0" });
});

test("the medium widget's links work on a warm start from any screen", async ({ app }) => {
  const widget = app.getById("widget-medium");
  await app.openSetting("Help");
  await app.getById("dev-panel-toggle").click();
  await widget.getByRole("button", { name: "Smoke-free today" }).click();
  await expect(app.getButton("Remove smoke-free mark")).toBeVisible();

  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await widget.getByRole("button", { name: "SOS" }).click();
    await expect(app.getById("delay-start")).toBeVisible();
  }
  await app.clickButton("Close");
  await app.clickButton("No");
  await app.clickButton("Done");
  expect((await app.exportBackup()).cravingEvents).toHaveLength(1);
});

test("an unknown path or record gets a finished screen", async ({ app, page }) => {
  const textByPath = {
    "/goal/x": "already been deleted",
    "/shield/x": "nothing to shield",
    "/day/x": "still going",
    "/x": "Nothing here",
  };
  for (const [path, text] of Object.entries(textByPath)) {
    await page.goto(path);
    await app.expectText(text);
  }
  await app.clickButton("Go to Home");
  await app.expectFigures({ "streak-days": "3" });
});
