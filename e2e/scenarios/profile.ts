import { launchQuitter } from "./samples";

async function visitProfileScreens(app, inspectScreen) {
  await launchQuitter(app);
  await app.openSetting("Cigarettes and price");
  await app.getField("Pack price").fill("9,20");
  await app.clickButton("Save");
  await app.openSetting("Cigarettes and price");
  await app.getById("price-row").last().scrollIntoViewIfNeeded();
  await inspectScreen("price-list");
  await app.getById("price-row").first().click();
  await app.expectText("Remove this price");
  await inspectScreen("price-correction");
  await app.page.goto("/profile/mode?reason=relapse");
  await app.expectText("What comes next");
  await inspectScreen("mode-after-relapse");
  await app.relaunchAt("2026-01-14T10:00:00Z");
  await app.openSetting("Approach");
  await app.selectOption(/^Thinking about it/);
  await app.clickButton("Save");
  await app.expectText("Your device's date looks wrong");
  await inspectScreen("clock-conflict");
}

export const PROFILE_SCENARIOS = { profile: visitProfileScreens };
