import { buildBackup, buildGoals, buildReduceBackup } from "@/test/builders";
import { setPageVisibility } from "./support/browser";
import { expect, test } from "./support/fixtures";

const REASON = "To run again without stopping.";

function buildSosBackup() {
  return buildBackup({
    profile: { quitReason: REASON },
    savingsGoals: buildGoals({ Headphones: 76.5 }),
    copingPlans: [{ trigger: "stress", text: "Walk to the corner" }],
  });
}

async function selectDetail(app, testId, option) {
  await app.getById(testId).click();
  await app.selectOption(option);
  await app.waitUntilOverlaysClose();
}

async function expectInViewport(app, testIds) {
  for (const testId of testIds) await expect(app.getById(testId)).toBeInViewport({ ratio: 0.99 });
}

async function runInBackground(page, duration) {
  await setPageVisibility(page, "hidden");
  await page.clock.fastForward(duration);
  await setPageVisibility(page, "visible");
}

function tapLastNotification(page) {
  return page.evaluate(() => window.lastNotification.onclick());
}

test.describe("for a user who has quit", () => {
  test.beforeEach(({ app }) => app.launchWithBackup(buildSosBackup()));

  test("with no tap, SOS shows the rise, the peak with the user's reason, and the question at 5:00", async ({
    app,
    page,
  }) => {
    await app.getById("sos-open").click();
    await app.expectFigures({ "craving-phase": "Rising", "delay-guidance": /You noticed the urge/ });
    await page.clock.fastForward("03:00");
    await app.expectFigures({
      "craving-phase": "Around the peak",
      "delay-guidance": /often the hardest part/,
      "quit-reason": REASON,
      "plan-open": /6 more smoke-free days for Headphones/,
    });
    await expectInViewport(app, ["craving-phase", "delay-guidance", "plan-open", "sos-trigger", "delay-start"]);
    await expect(page.getByText("How is it now?")).toHaveCount(0);
    await page.clock.fastForward("02:00");
    await app.expectText("How is it now?");
    await app.clickButton("Still strong");
    await app.expectText("you've just got through five minutes of it");
    await app.expectText("Call 1800 201 203");
    await app.getById("dialog-cancel").click();
    await app.getById("sos-tab-delay").click();
    await app.getById("delay-start").click();
    await app.expectFigures({ "delay-guidance": /already done five minutes/ });
  });

  test("every tab shows the phase, the timer and the user's plan, and the episode is one event", async ({
    app,
    page,
  }) => {
    await app.getById("sos-open").click();
    await selectDetail(app, "sos-intensity", "4");
    await selectDetail(app, "sos-trigger", "Stress");
    await app.expectFigures({ "delay-guidance": /what's stressing you/, "coping-plan": /Walk to the corner/ });
    await page.clock.fastForward("03:00");
    await app.getById("delay-start").click();
    for (const tool of ["delay", "breathe", "tip"]) {
      await app.getById(`sos-tab-${tool}`).click();
      await app.expectText("cravings peak at 3–5 minutes");
      await app.expectFigures({ "craving-phase": "Around the peak", "delay-remaining": /^(5:00|4:\d\d)$/ });
      await expectInViewport(app, ["craving-phase", "delay-remaining", "plan-open", "sos-trigger"]);
    }
    await page.clock.fastForward("03:00");
    await app.expectFigures({ "craving-phase": "Often easing by now" });
    await expect(page.getByText("How is it now?")).toHaveCount(0);
    await page.clock.fastForward("02:00");
    await app.clickButton("It has eased");
    await app.waitUntilSheetOpens();
    await app.selectOption("2");
    await app.clickButton("No");
    await app.expectText("That's 1 craving you got through today.");
    await expect(app.getById("plan-offer")).toHaveCount(0);
    await app.clickButton("Done");
    expect((await app.exportBackup()).cravingEvents).toMatchObject([
      { toolUsed: "delay", smoked: false, trigger: "stress", intensityBefore: 4, intensityAfter: 2 },
    ]);
  });

  test("a walk has its own guidance, and a third round says ten minutes", async ({ app, page, notifications }) => {
    await app.startDelayTimer();
    await page.clock.fastForward("05:00");
    await app.clickButton("Still strong");
    await app.clickButton(/^Take a short walk/);
    await app.expectFigures({ "delay-guidance": /Start walking/ });
    await page.clock.fastForward("01:00");
    await app.expectFigures({ "delay-guidance": /Match your breath to your steps/ });
    await page.clock.fastForward("04:00");
    await app.clickButton("Still strong");
    await app.expectText("you've just got through ten minutes of it");
    await app.clickButton("Five more minutes");
    await app.expectText("Round 3");
    await app.expectFigures({ "delay-guidance": /already done ten minutes/ });
    await expect.poll(() => notifications.length).toBe(2);
  });

  test("a reload keeps the timer, whose notification opens SOS until the craving is answered", async ({
    app,
    page,
    notifications,
  }) => {
    await app.startDelayTimer();
    await page.clock.fastForward("03:00");
    // Writes run in order, so the timer is stored once a later write is confirmed.
    await app.getById("sos-tab-tip").click();
    await app.clickButton("This helped");
    await app.expectText("Kept");
    await page.reload();
    await app.expectFigures({ "delay-remaining": /^(2:00|1:\d\d)$/ });
    await page.goto("/");
    await app.expectFigures({ "sos-open": /Back to SOS · (2:00|1:\d\d)/ });
    await page.clock.fastForward("02:00");
    await expect.poll(() => notifications.length).toBe(1);
    await tapLastNotification(page);
    await app.clickButton("It has eased");
    await app.clickButton("No");
    await app.clickButton("Done");
    await tapLastNotification(page);
    expect((await app.exportBackup()).cravingEvents).toHaveLength(1);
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

  test("returning to an expired craving asks about it, and a new one has other words", async ({ app, page }) => {
    await app.startDelayTimer();
    await runInBackground(page, "07:00:00");
    await app.expectText(/about your earlier craving: Today, 14:0\d/);
    await app.clickButton("This is a new craving");
    await app.expectFigures({ "craving-phase": "Rising", "delay-guidance": /only have this minute/ });
    await app.clickButton("It has passed");
    await app.dismissWithEscape();
    expect((await app.exportBackup()).cravingEvents).toMatchObject([
      { localHour: 14, endedAt: null },
      { localHour: 21, endedAt: null },
    ]);
  });

  test("a late Yes from the notification offers the craving's time, and can be logged later", async ({
    app,
    page,
    notifications,
  }) => {
    await app.relaunchAt("2027-01-04T23:40:00Z");
    await app.startDelayTimer();
    await app.clickButton("Close");
    await app.dismissWithEscape();
    await runInBackground(page, "08:00:00");
    await expect.poll(() => notifications.length).toBe(1);
    await tapLastNotification(page);
    await app.clickButton("Yes");
    await expect(page.getByLabel("When: time")).toHaveValue("23:40");
    await expect(page.getByLabel("When: date")).toHaveValue("2027-01-04");
    await app.clickButton("Cancel");
    await app.waitUntilOverlaysClose();

    await page.goto("/cravings");
    await app.expectFigures({ "craving-row": "Yesterday, 23:40 · Smoked" });
    await app.getById("craving-row").click();
    await app.clickButton("Log the cigarette");
    await app.saveLogSheet();
    await app.clickButton("Back");
    const { cravingEvents, cigaretteLogs } = await app.exportBackup();
    expect(cigaretteLogs).toMatchObject([{ at: expect.stringContaining("2027-01-04T23:40") }]);
    expect(cravingEvents).toMatchObject([{ smoked: true, endedAt: null, logId: cigaretteLogs[0].id }]);
  });

  test("Yes after waiting says how long the user held off, and can be changed to No", async ({ app, page }) => {
    await app.getById("sos-open").click();
    await app.expectFigures({ "craving-phase": "Rising" });
    await page.clock.fastForward("12:00");
    await app.clickButton("Close");
    await app.clickButton("Yes");
    await app.expectText("You held off for 12 minutes first.");
    await app.clickButton("Cancel");
    await app.openTab("stats");
    await app.getById("cravings-open").click();
    await app.clickButton(/Smoked\s*Held off for 12 min first/);
    await app.selectOption("No");
    await app.clickButton("Save");
    await app.expectFigures({ "craving-row": /Got through\s*Waited 12 min/ });
  });

  test("a swipe and the back action both ask, and a dismissal keeps the craving", async ({ app, page }) => {
    await app.startDelayTimer();
    await selectDetail(app, "sos-intensity", "3");
    await app.swipeDown(page.getByRole("heading", { name: "Craving SOS" }));
    await app.clickButton("Back to my timer");
    await app.expectFigures({ "delay-remaining": /^4:\d\d$/ });
    await page.goBack();
    await app.waitUntilSheetOpens();
    await app.selectOption("Coffee");
    await app.dismissWithEscape();
    await app.getById("sos-open").click();
    await app.expectFigures({ "sos-trigger": "Coffee", "sos-intensity": "Strength 3 of 5" });
  });

  test("tips follow the chosen trigger, and one that helped is there next time", async ({ app, page }) => {
    await app.getById("sos-open").click();
    await app.getById("sos-tab-tip").click();
    await selectDetail(app, "sos-trigger", "Coffee");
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

  test("a trigger without a plan is offered one, which one tap adopts and the user can edit", async ({ app }) => {
    await app.getById("sos-open").click();
    await selectDetail(app, "sos-trigger", "Coffee");
    await app.clickButton("It has passed");
    await app.clickButton("No");
    await app.clickButton("Have tea or water instead");
    await app.clickButton("Edit my plan");
    await expect(app.getField("If I'm having coffee")).toHaveValue("Have tea or water instead");
    await app.getField("If I'm having coffee").fill("x".repeat(501));
    await app.expectText("Keep this to 500 characters or fewer.");
    await app.getField("If I'm having coffee").fill("Have mint tea");
    await app.clickButton("Take a short walk");
    await app.clickButton("Save");

    await app.getById("sos-open").click();
    await selectDetail(app, "sos-trigger", "Coffee");
    await app.expectFigures({ "coping-plan": /Have mint tea/ });
    await selectDetail(app, "sos-trigger", "After meal");
    await app.expectFigures({ "coping-plan": /Take a short walk/ });
  });

  test.describe("with notifications denied", () => {
    test.use({ permissionPromptResult: "denied" });

    test("the timer runs and Settings shows how to enable them", async ({ app, page, notifications }) => {
      await app.startDelayTimer();
      await app.expectText("The timer keeps running.");
      await page.clock.fastForward("05:00");
      await app.expectText("How is it now?");
      await page.goto("/settings");
      await app.expectText("To enable them");
      expect(notifications).toEqual([]);
    });
  });

  test.describe("with the permission prompt unanswered, under reduced motion", () => {
    test.use({ permissionPromptResult: "unanswered", contextOptions: { reducedMotion: "reduce" } });

    test("the timer runs without a notice, and Breathe keeps its size and its count", async ({ app, page }) => {
      await app.getById("sos-open").click();
      await app.expectText("through pursed lips");
      await expect(app.getById("breathing-circle")).toHaveCSS("transform", "matrix(0.78, 0, 0, 0.78, 0, 0)");
      await page.clock.fastForward("01:00");
      await app.expectFigures({ "breath-count": /^1\d breaths$/ });
      await app.getById("delay-start").click();
      await page.clock.fastForward("01:00");
      await app.expectFigures({ "delay-remaining": /^3:\d\d$/ });
      await expect(page.getByText("Notifications are off")).toHaveCount(0);
      await app.getById("sos-tab-breathe").click();
      await app.expectFigures({ "breath-count": /^1\d breaths$/ });
    });
  });
});

test("a user who is cutting down is helped to put this one off", async ({ app }) => {
  await app.launchWithBackup(buildReduceBackup(10));
  await app.getById("sos-open").click();
  await app.expectFigures({ "delay-guidance": /put this one off/ });
  await app.clickButton("It has passed");
  await app.clickButton("No");
  await app.expectText("You wanted a cigarette and you put it off.");
});
