import { buildBackup, buildGoals, buildLogs, buildPeriod, buildRevision } from "@/test/builders";
import { expect, test } from "./support/fixtures";

const EXPECTED_BY_LOCALE = {
  "en-US": { quitTime: "January 1, 9:30 PM", lastWeek: /Jan 3: €0\.43$/ },
  "de-DE": { quitTime: "1 January, 21:30", lastWeek: /4 Jan: 0,43\s€$/ },
  "ar-EG": { quitTime: "1 January, 9:30 PM", lastWeek: /2 Jan: €0\.43$/ },
  "bn-BD": { quitTime: "1 January, 9:30 PM", lastWeek: /3 Jan: €0\.43$/ },
};

for (const [locale, expected] of Object.entries(EXPECTED_BY_LOCALE)) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test("times, weeks and amounts follow the locale, in ASCII digits", async ({ app }) => {
      const trackingPeriods = [{ ...buildPeriod("quit", "2027-01-01"), startAt: "2027-01-01T21:30:00.000Z" }];
      await app.launchWithBackup(buildBackup({ trackingPeriods, cigaretteLogs: buildLogs("2027-01-04") }));
      await app.openTab("stats");
      await expect(app.getById("weekly-chart")).toHaveAccessibleName(expected.lastWeek);
      await app.openTab("settings");
      await app.expectText(expected.quitTime);
    });
  });
}

test.describe("in a right-to-left locale", () => {
  test.use({ locale: "ar-EG" });

  test("a goal's amounts contain no character that could reorder them", async ({ app }) => {
    await app.launchWithBackup(
      buildBackup({
        profile: { currency: "EGP" },
        profileRevisions: [buildRevision({ packPrice: 252.23 })],
        savingsGoals: buildGoals({ Bike: 5000 }),
      }),
      "2027-01-02T14:00:00Z"
    );
    await app.openTab("goals");
    await expect(app.getById("goal-row")).toHaveText(/EGP\s252\.23 of EGP\s5,000/);
    await expect(app.getById("goal-row")).not.toHaveText(/[\u0600-\u06ff\u200f]/);
  });
});

test.describe("in a country without a listed quitline", () => {
  test.use({ locale: "es-ES" });

  test("a country chosen in SOS is stored, and can be changed in Help", async ({ app, page }) => {
    await app.launchWithBackup();
    await app.startDelayTimer();
    await page.clock.fastForward("05:01");
    await app.clickButton("Still strong");
    await app.clickButton(/^Choose your country/);
    await app.selectOption("France");
    await expect(app.getButton(/^Call /)).toHaveText([/39 89/]);
    await app.getById("dialog-cancel").click();
    await app.getById("sos-close").click();
    await app.waitUntilSheetOpens();
    await app.dismissWithEscape();
    await app.openSetting("Help");
    await expect(app.getButton(/^Call /)).toHaveText([/39 89/]);
    await app.clickButton(/^Change country/);
    await app.selectOption("United Kingdom");
    await expect(app.getButton(/^Call /)).toHaveText([/England/, /Scotland/, /Wales/]);
  });
});
