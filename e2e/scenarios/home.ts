import { buildBackup, buildCompletedShield, buildGoals, buildLogs, buildPeriod } from "@/test/builders";
import {
  buildContemplateHistory,
  buildDailyLogs,
  buildQuitHistory,
  buildReduceHistory,
  getDayDate,
  getDayInstant,
} from "@/test/homeBuilders";

const TOAST_TIMEOUT_MS = 10_000;
const savingsGoals = buildGoals({ Bike: 1500 });
const dayMarks = [2, 3].map((dayNumber) => ({ date: getDayDate(dayNumber) }));

function buildPlannedQuit(mode) {
  return { trackingPeriods: [buildPeriod(mode, getDayDate(1), getDayDate(12)), buildPeriod("quit", getDayDate(12))] };
}

/** Each state is a backup, then the day number and time at which it is shown. */
const QUIT_STATES = {
  countdown: [buildQuitHistory(), -3],
  "day-1": [buildQuitHistory(), 1, "19:04"],
  "quit-day": [
    buildQuitHistory({ cigaretteLogs: buildLogs(getDayDate(1), 2, { at: getDayInstant(1, "06:30") }) }),
    1,
    "07:12",
  ],
  "day-3": [
    buildQuitHistory({ savingsGoals, milestoneChecks: [{ key: "senses", checkedAt: getDayInstant(3) }] }),
    3,
    "21:32",
  ],
  "day-30": [buildQuitHistory({ savingsGoals }), 31],
  "day-100": [
    buildQuitHistory({
      savingsGoals,
      cigaretteLogs: buildDailyLogs([1], 9),
      shieldAttempts: [buildCompletedShield(getDayDate(9))],
    }),
    101,
  ],
  slip: [buildQuitHistory({ savingsGoals, cigaretteLogs: buildDailyLogs([1], 30) }), 30, "08:15"],
  "shield-expired": [buildQuitHistory({ cigaretteLogs: buildDailyLogs([1], 30) }), 32],
  "slip-run": [buildQuitHistory({ cigaretteLogs: buildDailyLogs([2, 9, 12], 30) }), 33],
  absence: [buildBackup(), 20],
};

const REDUCE_STATES = {
  "reduce-day-1": [buildReduceHistory(12, []), 1],
  "reduce-day-3": [buildReduceHistory(12, [11, 12, 6]), 3, "22:00"],
  "reduce-unconfirmed": [buildReduceHistory(12, [11, 12, 9, 10, 0, 10, 8], { savingsGoals }), 7, "22:50"],
  "reduce-lower-target": [buildReduceHistory(12, Array(30).fill(10), { savingsGoals }), 30, "22:00"],
  "reduce-day-100": [buildReduceHistory(5, Array(100).fill(4), { savingsGoals }), 101, "07:30"],
  "reduce-slip": [buildReduceHistory(12, [11, 12, 9, 13]), 4, "22:00"],
  "reduce-over-target": [buildReduceHistory(12, [11, 12, 9, 15, 18, 14]), 6, "22:15"],
  "reduce-planned-quit": [buildReduceHistory(12, [11, 12, 9, 4], buildPlannedQuit("reduce")), 4, "22:00"],
};

const ENDED_ATTEMPT = {
  trackingPeriods: [buildPeriod("quit", getDayDate(1), getDayDate(20)), buildPeriod("contemplate", getDayDate(20))],
  cigaretteLogs: buildDailyLogs([9, 14], 20),
};

const CONTEMPLATE_STATES = {
  "contemplate-day-1": [buildContemplateHistory([]), 1],
  "contemplate-day-3": [buildContemplateHistory([12, 16, 9]), 3, "22:00"],
  "contemplate-day-30": [buildContemplateHistory(Array(30).fill(14)), 30, "22:00"],
  "contemplate-day-100": [buildContemplateHistory(Array(100).fill(14), { savingsGoals }), 100, "22:00"],
  "contemplate-streak": [buildContemplateHistory([12], { dayMarks }), 3, "22:00"],
  "contemplate-after-streak": [buildContemplateHistory([12, 0, 0, 1], { dayMarks }), 4],
  "contemplate-after-relapse": [buildContemplateHistory([], ENDED_ATTEMPT), 21, "22:00"],
  "contemplate-pattern": [buildContemplateHistory([12, 16, 19, 14, 15, 13, 15, 6]), 8, "22:00"],
};

async function visitHomeStates(app, inspectScreen, states) {
  await app.launchApp();
  for (const [index, [name, [backup, ...now]]] of Object.entries(states).entries()) {
    await app.relaunchAt(getDayInstant(...now));
    if (index > 0) await app.openTab("settings");
    await app.restoreBackup(backup);
    await app.page.clock.fastForward(TOAST_TIMEOUT_MS);
    await inspectScreen(`home-${name}`);
  }
}

function visitQuitStates(app, inspectScreen) {
  return visitHomeStates(app, inspectScreen, QUIT_STATES);
}

function visitReduceStates(app, inspectScreen) {
  return visitHomeStates(app, inspectScreen, REDUCE_STATES);
}

async function visitContemplateStates(app, inspectScreen) {
  await visitHomeStates(app, inspectScreen, CONTEMPLATE_STATES);
  await app.getById("log-quick").click();
  await app.expectText("What set it off?");
  await inspectScreen("home-quick-triggers");
}

export const HOME_SCENARIOS = {
  homeQuit: visitQuitStates,
  homeReduce: visitReduceStates,
  homeContemplate: visitContemplateStates,
};
