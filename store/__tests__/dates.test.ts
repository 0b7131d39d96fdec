import { combineDateAndTime } from "@/domain/calendar";
import { buildBackup } from "@/test/builders";
import { launchWithBackup, setNow, TestApp } from "@/test/TestApp";
import { resumeApp } from "../lifecycleActions";
import { saveLog, undoLastLog } from "../logActions";
import { completeOnboarding } from "../onboardingActions";
import { saveShieldProgress } from "../shieldActions";

describe.each([
  ["Europe/Berlin", "2027-03-26", "2027-03-29", -120],
  ["America/St_Johns", "2027-11-05", "2027-11-08", 210],
  ["Asia/Kolkata", "2028-02-27", "2028-03-01", -330],
  ["America/Santiago", "2027-09-02", "2027-09-05", 180],
  ["Pacific/Kiritimati", "2026-12-30", "2027-01-02", -840],
])("in %s, quit on %s", (timeZone, quitDate, today, offsetMinutes) => {
  test.each(["00:00", "12:00", "23:59"])("three calendar days count at %s, and a log takes that date", async (time) => {
    globalThis.setTimeZone(timeZone);
    const app = await new TestApp().launchAt(combineDateAndTime(today, time));
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
    const habit = { baselinePerDay: "20", perPack: "20", packPrice: "8,50", currency: "EUR" };
    await app.runAction(completeOnboarding, {
      ...habit,
      mode: "quit",
      quitDateTime: { date: quitDate, time: "23:30" },
    });
    expect(app.summary).toMatchObject({ streakDays: 3, saved: 2550 });
    await app.logCigarette();
    expect(app.data.undoableLog.localDate).toBe(today);
  });
});

test("after a flight west, a log and its shield wait for their date, even if the note is edited", async () => {
  globalThis.setTimeZone("Asia/Tokyo");
  const timeZoneMonitor = { syncTimeZone: async () => globalThis.setTimeZone("America/Los_Angeles") };
  const app = await launchWithBackup(buildBackup(), "2027-01-05T01:00:00Z", { timeZoneMonitor });
  const { undoableLog } = await app.logCigarette();
  await app.runAction(saveShieldProgress, "2027-01-05", { walkDone: true });
  await app.runAction(resumeApp);
  await app.runAction(saveLog, { dateTime: null, trigger: null, note: "Airport" }, undoableLog.id);
  expect(app.summary).toMatchObject({ today: { date: "2027-01-04", count: 0 }, saved: 2550, spent: 43 });

  await app.launchAt("2027-01-05T09:00:00Z");
  expect(app.summary).toMatchObject({ today: { status: "slip" }, shieldableDates: ["2027-01-05"] });
  expect(app.data.history.shieldAttempts).toMatchObject([{ walkDone: true }]);
});

test("Undo follows the order of entry when the clock is set backward", async () => {
  const app = await launchWithBackup();
  await app.logCigarette();
  setNow("2027-01-04T11:00:00Z");
  await app.logCigarette();
  expect(await app.runAction(undoLastLog)).toMatchObject({ at: "2027-01-04T11:00:00.000Z" });
});

test("Undo does not remove a log that was entered yesterday", async () => {
  const app = await launchWithBackup();
  await app.logCigarette();
  setNow("2027-01-05T00:00:01Z");
  expect(await app.runAction(undoLastLog)).toBeNull();
  expect(app.summary.spent).toBe(43);
});

test("Undo removes the last entry dated today, not a backdated one", async () => {
  const app = await launchWithBackup();
  await app.logCigarette();
  await app.logCigarette("2027-01-02");
  expect(await app.runAction(undoLastLog)).toMatchObject({ localDate: "2027-01-04" });
  expect(await app.runAction(undoLastLog)).toBeNull();
});
