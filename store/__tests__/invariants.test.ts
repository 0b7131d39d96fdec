import * as fc from "fast-check";
import { addDays, DAY_MS, getNow } from "@/domain/calendar";
import { toDateTimeInput } from "@/domain/inputs";
import { getQuitAt } from "@/domain/periods";
import { summarizeHistory } from "@/domain/summary";
import { actionSequenceArbitrary, pickQuitAt, runActionSequence, seedArbitrary } from "@/test/actionSequences";
import { backupArbitrary, PROPERTY_NOW, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { launchWithBackup } from "@/test/TestApp";
import { deleteLog, restoreLog, saveLog } from "../logActions";
import { changeProfile } from "../profileActions";

function checkAfterActions(check) {
  const property = fc.asyncProperty(
    backupArbitrary,
    actionSequenceArbitrary,
    seedArbitrary,
    async (backup, sequence, seed) => {
      // The entries come from the actions, so that each has the price that the app gave it.
      const app = await launchWithBackup({ ...backup, cigaretteLogs: [] }, PROPERTY_NOW);
      await runActionSequence(app, sequence);
      await check(app, seed);
    }
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** The streak, Saved, Spent, and every entry, mark, period and shield. */
function getReversibleState(app) {
  const { streakDays, saved, spent, days } = app.summary;
  const { marks, periods, shieldAttempts } = app.data.history;
  const logs = app.services.databaseFile.selectRows(
    "SELECT *, round(pricePerCig, 9) AS pricePerCig FROM cigaretteLogs ORDER BY id"
  );
  return { streakDays, saved, spent, statuses: days.map((day) => day.status), marks, periods, shieldAttempts, logs };
}

function pickLog(app, seed) {
  const logs = app.services.databaseFile.selectRows("SELECT * FROM cigaretteLogs ORDER BY rowid");
  fc.pre(logs.length > 0);
  return logs[seed % logs.length];
}

/** Each returns a correction and its reverse, as arguments of `runAction`. */
const CORRECTIONS = {
  "the quit date": (app, seed) => {
    const quitAt = getQuitAt(app.data.history.periods);
    fc.pre(quitAt !== null);
    return [pickQuitAt(app, seed), quitAt].map((value) => [changeProfile, { type: "correctQuitDate", quitAt: value }]);
  },
  "a price": (app, seed) => {
    const price = app.data.history.prices[seed % app.data.history.prices.length];
    return [{ baselinePerDay: 3, perPack: 7, packPrice: 85 }, price].map((habit) => [
      changeProfile,
      { type: "habit", scope: "correction", date: price.effectiveDate, habit },
    ]);
  },
  "an entry": (app, seed) => {
    const log = pickLog(app, seed);
    const original = {
      dateTime: toDateTimeInput(log.at),
      quantity: String(log.quantity),
      trigger: log.trigger,
      note: "",
    };
    const moved = {
      ...original,
      quantity: "99",
      dateTime: { date: addDays(log.localDate, -1 - (seed % 30)), time: "23:50" },
    };
    return [moved, original].map((input) => [saveLog, input, log.id]);
  },
  "a deletion": (app, seed) => {
    const log = pickLog(app, seed);
    return [
      [deleteLog, log.id],
      [restoreLog, log],
    ];
  },
};

test.each(Object.keys(CORRECTIONS))("changing %s and reversing that restores the totals and every record", (name) =>
  checkAfterActions(async (app, seed) => {
    const expected = getReversibleState(app);
    const [correction, reverse] = CORRECTIONS[name](app, seed);
    await app.runAction(...correction);
    await app.launchAt(getNow());
    await app.runAction(...reverse);
    expect(getReversibleState(app)).toEqual(expected);
  })
);

test("launches under a wrong clock change nothing", () =>
  checkAfterActions(async (app, seed) => {
    const getState = () => ({
      ...getReversibleState(app),
      milestoneChecks: app.data.milestoneChecks,
      goals: app.data.goalFunding.goals.map(({ goal, status, funded }) => [goal.id, status, funded]),
    });
    const [now, summary, expected] = [Date.now(), app.summary, getState()];
    for (const dayOffset of [-1 - (seed % 30), 0, -9500, 365, -800, -1 - (seed % 9), 0, 1 + (seed % 9), 0])
      await app.launchAt(now + dayOffset * DAY_MS);
    expect(app.summary).toEqual(summary);
    expect(getState()).toEqual(expected);
  }));

test("a relaunch loads what was in memory", () =>
  checkAfterActions(async (app) => {
    const { data } = app;
    expect((await app.launchAt(getNow())).data).toEqual(data);
  }));

test("an export restores on another installation to what was in memory", () =>
  checkAfterActions(async (app) => {
    const expected = { ...app.data, device: null };
    const restored = await launchWithBackup(await app.exportJson(), getNow());
    expect({ ...restored.data, device: null }).toEqual(expected);
  }));

test("pending is what the next credit adds, and unconfirmed savings are part of Saved", () =>
  checkAfterActions(({ data: { history, summary } }) => {
    expect(summarizeHistory(history, summary.nextCreditAt).saved).toBe(summary.saved + summary.pending);
    expect(summary.unconfirmedSaved).toBeGreaterThanOrEqual(0);
    expect(summary.unconfirmedSaved).toBeLessThanOrEqual(summary.saved);
  }));
