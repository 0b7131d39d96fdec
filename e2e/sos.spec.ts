import { buildBackup, buildCraving, buildGoals } from "@/test/builders";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.launchWithBackup(buildBackup({ savingsGoals: buildGoals({ Headphones: 76.5 }) })));

test("a whole episode passes through each phase and is stored as one event", async ({ app, page }) => {
  await app.startDelayTimer();
  await app.selectOption("4");
  await app.expectText("cravings peak at 3–5 minutes");
  await app.expectText("6 more smoke-free days for Headphones");
  await app.expectFigures({ "delay-guidance": /You noticed the urge/ });
  await page.clock.fastForward("00:30");
  await app.expectFigures({ "delay-guidance": /Where do you feel it/ });
  await page.clock.fastForward("02:30");
  for (const tool of ["delay", "breathe", "tip"]) {
    await app.getById(`sos-tab-${tool}`).click();
    await app.expectText("Around the peak");
    await app.expectFigures({ "delay-remaining": /^(2:00|1:\d\d)$/ });
  }
  await page.clock.fastForward("02:00");
  await app.expectText("Five minutes done. How is the craving now?");
  await app.clickButton("It has eased");
  await app.waitUntilSheetOpens();
  await app.selectOption("2");
  await app.clickButton("No");
  await app.expectText("You got through it");
  await app.clickButton("Done");
  expect((await app.exportBackup()).cravingEvents).toMatchObject([
    { toolUsed: "delay", smoked: false, intensityBefore: 4, intensityAfter: 2 },
  ]);
});

test("a craving that is still strong offers a walk, the quitline and a second round", async ({
  app,
  page,
  notifications,
}) => {
  await app.startDelayTimer();
  await page.clock.fastForward("05:00");
  await app.clickButton("Still strong");
  await app.expectText("Take a short walk");
  await app.expectText("Call 1800 201 203");
  await app.clickButton("Five more minutes");
  await app.expectText("Round 2");
  await app.expectText("Often easing by now");
  await app.expectFigures({ "delay-guidance": /already done five minutes/ });
  await page.clock.fastForward("05:00");
  await expect.poll(() => notifications.length).toBe(2);
});

test("a reload at 3:00 keeps the timer, the event and one notification, which opens SOS", async ({
  app,
  page,
  notifications,
}) => {
  await app.startDelayTimer();
  await page.clock.fastForward("03:00");
  await page.reload();
  await app.expectFigures({ "delay-remaining": /^(2:00|1:\d\d)$/ });
  await page.goto("/");
  await app.expectFigures({ "sos-open": /Back to SOS · (2:00|1:\d\d)/ });
  await page.clock.fastForward("02:00");
  await expect.poll(() => notifications.length).toBe(1);
  await page.evaluate(() => window.lastNotification.onclick());
  await app.expectText("How is the craving now?");
  await page.goto("/");
  expect((await app.exportBackup()).cravingEvents).toHaveLength(1);
  expect(notifications).toHaveLength(1);
});

for (const [buttonName, nextText] of [
  ["It has passed", "Did you smoke?"],
  ["Stop timer", "Ready when you are"],
]) {
  test(`"${buttonName}" before the end cancels the notification`, async ({ app, page, notifications }) => {
    await app.startDelayTimer();
    await page.clock.fastForward("01:00");
    await app.clickButton(buttonName);
    await app.expectText(nextText);
    await page.clock.fastForward("10:00");
    await app.expectText(nextText);
    expect(notifications).toEqual([]);
  });
}

test.describe("with notifications denied", () => {
  test.use({ permissionPromptResult: "denied" });

  test("the timer runs and Settings shows how to enable them", async ({ app, page, notifications }) => {
    await app.startDelayTimer();
    await app.expectText("The timer keeps running.");
    await page.clock.fastForward("05:00");
    await app.expectText("How is the craving now?");
    await page.goto("/settings");
    await app.expectText("To enable them");
    expect(notifications).toEqual([]);
  });
});

test.describe("with the permission prompt unanswered", () => {
  test.use({ permissionPromptResult: "unanswered" });

  test("the timer does not wait for it", async ({ app, page }) => {
    await app.startDelayTimer();
    await page.clock.fastForward("01:00");
    await app.expectFigures({ "delay-remaining": /^3:\d\d$/ });
  });
});

test("a swipe and the back action both ask, and a dismissal stores null", async ({ app, page }) => {
  const closeActions = [() => app.swipeDown(page.getByRole("heading", { name: "Craving SOS" })), () => page.goBack()];
  for (const closeSos of closeActions) {
    await app.getById("sos-open").click();
    await app.expectText("If you feel dizzy");
    await closeSos();
    await app.expectText("Did you smoke?");
    await app.dismissWithEscape();
  }
  expect((await app.exportBackup()).cravingEvents).toMatchObject([{ smoked: null }, { smoked: null }]);
});

test("closing by accident leads back to the running timer", async ({ app }) => {
  await app.startDelayTimer();
  await app.clickButton("Close");
  await app.clickButton("Back to my timer");
  await app.waitUntilOverlaysClose();
  await app.expectFigures({ "delay-remaining": /^4:\d\d$/ });
});

test("Breathe counts cycles, and holds still under reduced motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.getById("sos-open").click();
  await app.expectText("Slowly, through pursed lips");
  await expect(app.getById("breathing-circle")).toHaveCSS("transform", "matrix(0.6, 0, 0, 0.6, 0, 0)");
  await app.expectText("1 breath");
});

test("tips follow the chosen trigger, and one that helped is there next time", async ({ app, page }) => {
  await app.getById("sos-open").click();
  await app.getById("sos-tab-tip").click();
  await app.selectOption("Coffee");
  await app.expectFigures({ "tip-text": /coffee|cup/ });
  const helpfulText = await app.getById("tip-text").textContent();
  await app.clickButton("This helped");
  await app.expectText("Kept");
  await app.clickButton("Another");
  await expect(app.getById("tip-text")).not.toHaveText(helpfulText);
  await page.reload();
  await app.getById("sos-tab-tip").click();
  await expect(app.getById("tip-text")).not.toHaveText(helpfulText);
  await app.expectText(helpfulText);
});

test("the user's reason and plan are editable from SOS and shown there", async ({ app }) => {
  await app.getById("sos-open").click();
  await app.clickButton(/^In your own words/);
  await app.getField("Why I'm doing this").fill("To run again");
  await app.getField("If I'm stressed").fill("x".repeat(501));
  await app.expectText("Keep this to 500 characters or fewer.");
  await app.getField("If I'm stressed").fill("Walk to the corner");
  await app.clickButton("Back");
  await app.clickButton("Keep editing");
  await app.clickButton("Save");
  await app.expectText("Edit my words");
  await app.expectText("To run again");
  await app.expectText("Walk to the corner");
});

test("the record shows only the figures that three events support", async ({ app }) => {
  const cravingEvents = [2, 4, 9].map((minutes, index) =>
    buildCraving(`2027-01-0${index + 1}T19:00:00Z`, {
      endedAt: `2027-01-0${index + 1}T19:0${minutes}:00Z`,
      intensityBefore: 4,
      intensityAfter: index === 0 ? null : 2,
    })
  );
  await app.openTab("settings");
  await app.restoreBackup(buildBackup({ cravingEvents }));
  await app.getById("sos-open").click();
  await app.expectText("You got through 3 of your last 3");
  await app.getById("cravings-open").click();
  await app.expectFigures({
    "craving-duration": /4 min 0 s.*3 cravings.*3–5 minutes/,
    "craving-intensity": /Appears once/,
    "craving-tools": /Delay\s*Got through 3 of 3/,
    "craving-hardestTime": /Evening.*3 of your 4 cravings/,
  });
});
