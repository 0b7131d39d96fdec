import { buildBackup, buildGoals, buildPeriod, buildReduceBackup, THREE_DAYS_AFTER_QUIT } from "@/test/builders";
import { FakeNotifier } from "@/test/FakeNotifier";
import { launchWithBackup, setNow } from "@/test/TestApp";
import { setDayMark } from "../dayActions";
import { resumeApp } from "../lifecycleActions";
import { setMilestoneChecked } from "../milestoneActions";
import { areNotificationsBlocked } from "../notificationAccess";
import { getNotificationRoute } from "../notificationSources";
import { savePreferences } from "../preferenceActions";

const IOS_PENDING_LIMIT = 64;

async function launchWithReminders(backup = buildBackup(), now = THREE_DAYS_AFTER_QUIT) {
  const notifier = new FakeNotifier();
  const app = await launchWithBackup(backup, now, { notifier });
  await app.runAction(savePreferences, { remindersOn: true });
  return { app, notifier };
}

function buildQuitBackup(startAt) {
  return buildBackup({ trackingPeriods: [{ ...buildPeriod("quit", startAt.slice(0, 10)), startAt }] });
}

function listReminderInstants(notifier) {
  const reminders = Object.values(notifier.scheduled).filter(({ title }) => title === "A moment for you");
  return reminders.map(({ fireAt }) => fireAt).sort();
}

test("reminders cover four weeks, and leave room for the timer within iOS's limit", async () => {
  const { app, notifier } = await launchWithReminders({
    ...buildQuitBackup(THREE_DAYS_AFTER_QUIT),
    savingsGoals: buildGoals({ Bike: 400 }),
  });
  const instants = listReminderInstants(notifier);
  expect([instants.length, instants[0], instants.at(-1)]).toEqual([
    28,
    "2027-01-04T20:00:00.000Z",
    "2027-01-31T20:00:00.000Z",
  ]);
  const ids = Object.keys(notifier.scheduled);
  expect(ids.length).toBeLessThan(IOS_PENDING_LIMIT);
  expect(new Set(ids.map(getNotificationRoute))).toEqual(new Set(["/", "/goals", "/recovery"]));
  await app.runAction(savePreferences, { remindersOn: false });
  expect(notifier.scheduled).toEqual({});
});

test("a marked day has no reminder, unless its mark is removed", async () => {
  const { app, notifier } = await launchWithReminders(buildBackup(), "2027-01-04T19:00:00Z");
  await app.runAction(setDayMark, true);
  expect(listReminderInstants(notifier)[0]).toBe("2027-01-05T20:00:00.000Z");
  await app.runAction(setDayMark, false);
  expect(listReminderInstants(notifier)[0]).toBe("2027-01-04T20:00:00.000Z");
});

test("moving the reminder to a time that has passed cancels today's", async () => {
  const { app, notifier } = await launchWithReminders();
  await app.runAction(savePreferences, { reminderTime: "08:00" });
  expect(listReminderInstants(notifier)[0]).toBe("2027-01-05T08:00:00.000Z");
});

test.each([true, false])(
  "version 1.0's repeating reminder is removed on any date, with remindersOn %s",
  async (remindersOn) => {
    const { app, notifier } = await launchWithReminders();
    await app.runAction(savePreferences, { remindersOn });
    for (let dayOfMonth = 1; dayOfMonth <= 28; dayOfMonth++) {
      const repeatingReminder = { time: "20:00" };
      notifier.scheduled.dailyReminder = repeatingReminder;
      await app.launchAt(Date.UTC(2027, 1, dayOfMonth, 21));
      expect(notifier.scheduled.dailyReminder).not.toBe(repeatingReminder);
    }
  }
);

test("a write or a foreground calls the notifier only for what changed", async () => {
  const { app, notifier } = await launchWithReminders(buildReduceBackup(10));
  const spies = [jest.spyOn(notifier, "schedule"), jest.spyOn(notifier, "cancel")];
  const listCallCounts = () => spies.map((spy) => spy.mock.calls.length);
  await app.logCigarette();
  setNow("2027-01-04T20:01:00Z");
  await app.runAction(resumeApp);
  expect(listCallCounts()).toEqual([0, 0]);
  setNow("2027-01-05T08:00:00Z");
  await app.runAction(resumeApp);
  expect(listCallCounts()).toEqual([1, 0]);
});

test("a change of exact alarm access reschedules every reminder, and a failure is retried on foreground", async () => {
  const { app, notifier } = await launchWithReminders();
  Object.assign(notifier, { scheduled: {}, failsToSchedule: true, exactAlarms: { hasAccess: async () => false } });
  await app.runAction(resumeApp);
  expect(areNotificationsBlocked(app.state)).toBe(true);
  notifier.failsToSchedule = false;
  await app.runAction(resumeApp);
  expect(areNotificationsBlocked(app.state)).toBe(false);
  expect(listReminderInstants(notifier)).toHaveLength(28);
});

test.each([
  ["08:59", "2027-01-05T09:00"],
  ["14:00", "2027-01-05T14:00"],
  ["21:00", "2027-01-05T21:00"],
  ["21:01", "2027-01-06T09:00"],
])("after quitting at %s, the first milestone notification is for 24 hours, at %s", async (time, expectedTime) => {
  const { notifier } = await launchWithReminders(buildQuitBackup(`2027-01-04T${time}:00.000Z`));
  const milestones = Object.values(notifier.scheduled).filter(({ title }) => title.startsWith("Milestone"));
  expect(milestones).toHaveLength(18);
  expect(milestones[0]).toEqual({
    fireAt: `${expectedTime}:00.000Z`,
    title: "Milestone: 24 hours",
    body: "Far less carbon monoxide. Check it off in Recovery.",
  });
});

test("a cigarette removes the health claim from the early milestone notifications only", async () => {
  const { app, notifier } = await launchWithReminders();
  await app.logCigarette();
  expect(notifier.scheduled["milestone.byProducts"].body).toMatch(/^Counted from your quit date/);
  expect(notifier.scheduled["milestone.circulation"].body).toMatch(/^Circulation improves/);
});

test("a milestone that is checked off before its morning notification is not announced", async () => {
  const { app, notifier } = await launchWithReminders(buildBackup(), "2027-01-04T08:00:00Z");
  expect(notifier.scheduled["milestone.airways"].fireAt).toBe("2027-01-04T09:00:00.000Z");
  await app.runAction(setMilestoneChecked, "airways", true);
  expect(notifier.scheduled["milestone.airways"]).toBeUndefined();
});
