import { buildLedger } from "@/domain/ledger";
import {
  buildBackup,
  buildGoals,
  buildLogs,
  buildPeriod,
  buildReducerBackup,
  THREE_DAYS_AFTER_QUIT,
} from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { claimCelebration, moveGoal, saveGoal, setGoalPurchased } from "../goalActions";
import { savePreferences } from "../preferenceActions";
import { changeProfile } from "../profileActions";

const listStatuses = (app) => app.data.goalPlan.goals.map(({ goal, status }) => `${goal.name} ${status}`);
const launchWithGoals = (targets) => launchWithBackup(buildBackup({ savingsGoals: buildGoals(targets) }));

test("a price correction reopens reached goals, but not purchased ones", async () => {
  const app = await launchWithGoals({ Cake: 5, Book: 8, Lamp: 12 });
  await app.runAction(setGoalPurchased, "goal-Lamp", true);
  await app.runAction(changeProfile, {
    type: "habit",
    scope: "correction",
    habit: { baselinePerDay: 20, perPack: 20, packPrice: 6 },
  });
  expect(listStatuses(app)).toEqual(["Cake reached", "Lamp purchased", "Book open"]);
});

test("a log or a rename never takes a reached goal back, and a higher target does", async () => {
  const app = await launchWithGoals({ Book: 25.5 });
  await app.logCigarette();
  await app.runAction(saveGoal, { name: "Novel", target: "25,50" }, "goal-Book");
  expect(listStatuses(app)).toEqual(["Novel reached"]);
  await app.runAction(saveGoal, { name: "Novel", target: "26" }, "goal-Book");
  expect(listStatuses(app)).toEqual(["Novel open"]);
});

test("quitting today does not take a reducer's reached goal back", async () => {
  const app = await launchWithBackup(
    buildReducerBackup(10, { cigaretteLogs: buildLogs("2027-01-04", 2), savingsGoals: buildGoals({ Book: 25.5 }) })
  );
  await app.runAction(changeProfile, {
    type: "newPeriod",
    plan: { mode: "quit", startAt: THREE_DAYS_AFTER_QUIT, dailyTarget: null },
  });
  expect(listStatuses(app)).toEqual(["Book reached"]);
});

test("a goal that is moved up fills at once and is celebrated once", async () => {
  const app = await launchWithGoals({ Bike: 400, Cake: 5 });
  await app.runAction(moveGoal, "goal-Cake", -1);
  expect(await app.runAction(claimCelebration)).toMatchObject([{ name: "Cake" }]);
  expect(await (await app.launchAt()).runAction(claimCelebration)).toEqual([]);
});

test("goal 101 is refused, and a goal beyond 100 years has no date", async () => {
  const app = await launchWithGoals(Array(100).fill(1e12));
  await expect(app.runAction(saveGoal, { name: "One more", target: "1" })).rejects.toMatchObject({ code: "goalLimit" });
  expect(app.data.goalPlan.activeGoal).toMatchObject({ percent: 0, estimate: null });
});

test("the goal notification follows the estimated date and the reminders setting", async () => {
  const app = await launchWithGoals({ Book: 51 });
  const { notifier } = app.services;
  await app.runAction(savePreferences, { remindersOn: true });
  expect(notifier.scheduled).toMatchObject({
    goalDate: { fireAt: "2027-01-07T09:00:00.000Z" },
    dailyReminder: { time: "20:00" },
  });
  await app.logCigarette();
  expect(notifier.scheduled.goalDate.fireAt).toBe("2027-01-08T09:00:00.000Z");
  await app.runAction(savePreferences, { remindersOn: false });
  expect(notifier.scheduled).toEqual({});
});

test("the daily list has rows for a period's floor and a new attempt", async () => {
  const trackingPeriods = [buildPeriod("quit", "2027-01-01", "2027-01-02"), buildPeriod("quit", "2027-01-03")];
  const { summary } = await launchWithBackup(
    buildBackup({ trackingPeriods, cigaretteLogs: buildLogs("2027-01-01", 30) })
  );
  expect(buildLedger(summary)[0].entries.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual([
    "today 0",
    "day 850",
    "newAttempt 0",
    "floor 425",
    "day -425",
    "periodStart 0",
  ]);
});
