import { getNow } from "@/domain/calendar";
import { getAccruedSavings } from "@/domain/savings";
import { ONBOARDING_INPUT, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import { setNow, TestApp } from "@/test/TestApp";
import { setDayMark } from "../dayActions";
import { refreshDate } from "../lifecycleActions";
import { saveLog } from "../logActions";
import { completeOnboarding } from "../onboardingActions";
import { changeProfile } from "../profileActions";

async function onboardAt(now, quitDateTime = null) {
  const app = await new TestApp().launchAt(now);
  await app.runAction(completeOnboarding, { ...ONBOARDING_INPUT, quitDateTime });
  return app;
}

test.each([
  ["2027-01-02T00:00:00Z", 0, 0],
  ["2027-01-02T11:55:00Z", 0, 425],
  ["2027-01-02T23:54:59Z", 0, 808],
  ["2027-01-02T23:55:00Z", 850, 0],
  ["2027-01-04T23:55:00Z", 2550, 0],
])("after quitting at 23:55, Saved at %s is %i with %i accrued", async (now, saved, accrued) => {
  const app = await onboardAt("2027-01-01T23:55:00Z");
  setNow(now);
  await app.runAction(refreshDate);
  expect(app.summary).toMatchObject({ saved, pending: 850, cigarettesNotSmoked: saved / 42.5 });
  expect(getAccruedSavings(app.summary, Date.now())).toBe(accrued);
});

test("entries before the quit time make a quit day, which cannot be marked and costs no savings", async () => {
  const app = await onboardAt("2027-01-01T10:00:00Z", { date: "2027-01-01", time: "21:30" });
  await app.runAction(saveLog, {
    dateTime: { date: "2027-01-01", time: "09:00" },
    quantity: "4",
    trigger: null,
    note: "",
  });
  await expect(app.runAction(setDayMark, true)).rejects.toMatchObject({ code: "dayHasLogs" });
  await app.launchAt("2027-01-02T21:30:00Z");
  expect(app.summary).toMatchObject({
    days: [{ status: "quitDay", count: 4 }, {}],
    streakDays: 0,
    smokeFreeDays: 0,
    saved: 850,
    spent: 170,
  });
  await app.logCigarette("2027-01-01", "21:30");
  expect(app.summary).toMatchObject({ days: [{ status: "slip" }, {}], saved: 808 });
});

test("ending a period credits all its dates", async () => {
  const app = await (await onboardAt("2027-01-01T23:55:00Z")).launchAt("2027-01-04T10:00:00Z");
  expect(app.summary.saved).toBe(1700);
  await app.runAction(changeProfile, {
    type: "newPeriod",
    approach: { mode: "reduce", startAt: getNow(), dailyTarget: 5 },
  });
  expect(app.summary.saved).toBe(2550);
});

test.each([
  ["2027-01-04", 1700],
  ["2027-01-03", 2550],
])("a correction keeps the kind of credit time that a quit date of %s had", async (date, expected) => {
  const app = await onboardAt(THREE_DAYS_AFTER_QUIT, { date, time: "00:00" });
  await app.runAction(changeProfile, { type: "correctQuitDate", quitAt: "2027-01-01T20:00:00.000Z" });
  expect(app.summary.saved).toBe(expected);
});
