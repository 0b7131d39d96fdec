/** Faults that users of similar apps reported. Those that need a screen are in e2e/reportedFaults.spec.ts. */
import { getMinutesSinceQuit, listMilestones } from "@/domain/milestones";
import { buildBackup, buildLogs, buildRevision } from "@/test/builders";
import { launchWithBackup, setNow, TestApp } from "@/test/TestApp";
import { completeOnboarding } from "../onboardingActions";
import { redeemWidgetToken } from "../widgetLinkActions";

test("a large amount is accepted", async () => {
  const app = await new TestApp().launchAt();
  const habit = { baselinePerDay: "20", perPack: "20", packPrice: "35.000", currency: "IDR" };
  await app.runAction(completeOnboarding, {
    ...habit,
    mode: "quit",
    quitDateTime: { date: "2027-01-01", time: "14:00" },
  });
  expect(app.summary.saved).toBe(105_000);
});

test("the counter starts at 0", async () => {
  const { summary } = await launchWithBackup(buildBackup(), "2027-01-01T07:05:00Z");
  expect(summary).toMatchObject({ streakDays: 0, saved: 0, pending: 850 });
});

test.each([
  ["2027-01-02T06:59:59.999Z", "locked"],
  ["2027-01-02T07:00:00.000Z", "ready"],
])("at %s the 24-hour milestone is %s", (now, expected) => {
  const milestones = listMilestones(getMinutesSinceQuit(buildBackup().trackingPeriods, Date.parse(now)), []);
  expect(milestones.find(({ milestone }) => milestone.offsetLabel === "24 hours").status).toBe(expected);
});

test("one slip does not erase progress", async () => {
  const app = await launchWithBackup(
    buildBackup({ profileRevisions: [buildRevision({ packPrice: 10 })] }),
    "2027-01-31T12:00:00Z"
  );
  await app.logCigarette();
  expect((await app.launchAt("2027-02-01T00:00:00Z")).summary).toMatchObject({ saved: 30_950, smokeFreeDays: 30 });
});

test("a tap after midnight is saved to the new date", async () => {
  const app = await launchWithBackup(buildBackup(), "2027-01-04T23:58:00Z");
  setNow("2027-01-05T00:04:00Z");
  expect((await app.logCigarette()).undoableLog.localDate).toBe("2027-01-05");
});

test("a widget tap after midnight starts a new count", async () => {
  const app = await launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-04", 3) }));
  setNow("2027-01-05T00:01:00Z");
  await app.runAction(redeemWidgetToken, "log", app.data.device.widgetToken);
  expect(app.summary.days.slice(-2).map((day) => day.count)).toEqual([3, 1]);
  expect(app.services.widgetPublisher.published.getState().snapshot).toMatchObject({ date: "2027-01-05", count: 1 });
});
