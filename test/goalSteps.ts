/** Steps and readings that the goal tests share. */
import { saveDayAnswer } from "@/store/dayActions";
import { claimCelebration } from "@/store/goalActions";
import { saveLog } from "@/store/logActions";
import { changeProfile } from "@/store/profileActions";
import { buildBackup, buildCurrentBackup, buildGoals, buildPeriod } from "./builders";
import { launchWithBackup } from "./TestApp";

/** Returns an instant on a day of January 2027. With the default profile, Saved is then `(day - 1) × €8.50`. */
export function getJanuaryInstant(day, time = "14:00") {
  return `2027-01-${String(day).padStart(2, "0")}T${time}:00.000Z`;
}

export function launchWithGoals(targetsByName, day = 4, overrides = {}) {
  return launchWithBackup(
    buildBackup({ savingsGoals: buildGoals(targetsByName), ...overrides }),
    getJanuaryInstant(day)
  );
}

/** Launches on 4 January at 14:00, for a user who quit on 1 January at `creditTime`. */
export function launchWithCreditTime(targetsByName, creditTime, overrides = {}) {
  const trackingPeriods = [{ ...buildPeriod("quit", "2027-01-01"), startAt: getJanuaryInstant(1, creditTime) }];
  const backup = buildBackup({ trackingPeriods, savingsGoals: buildGoals(targetsByName), ...overrides });
  return launchWithBackup(buildCurrentBackup(backup, { creditTime }));
}

export function getGoal(app, name) {
  return app.data.goalFunding.goals.find(({ goal }) => goal.name === name);
}

export function listStatuses(app) {
  return app.data.goalFunding.goals.map(({ goal, status }) => `${goal.name} ${status}`);
}

export async function claimGoalNames(app) {
  return (await app.runAction(claimCelebration)).map(({ name }) => name);
}

export function logQuantity(app, quantity, date = null) {
  const dateTime = date && { date, time: "10:00" };
  return app.runAction(saveLog, { dateTime, trigger: null, note: "", quantity: String(quantity) });
}

export function correctPackPrice(app, packPrice) {
  return app.runAction(changeProfile, {
    type: "habit",
    scope: "correction",
    habit: { ...app.summary.today.price, packPrice },
  });
}

export async function answerDayQuestions(app, answer = { type: "smokeFree" }) {
  for (const { dates } of app.summary.dayQuestions) await app.runAction(saveDayAnswer, dates, answer);
}
