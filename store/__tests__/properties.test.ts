import * as fc from "fast-check";
import { addDays } from "@/domain/calendar";
import { allocateSavings } from "@/domain/goals";
import { buildLedger } from "@/domain/ledger";
import { summarizeHistory } from "@/domain/summary";
import {
  backupArbitrary,
  dayIndexArbitrary,
  getDateAtIndex,
  priceArbitrary,
  PROPERTY_NOW,
  PROPERTY_OPTIONS,
} from "@/test/arbitraries";
import { buildCompletedShield } from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { undoLastLog } from "../logActions";
import { changeProfile } from "../profileActions";

function checkProperty(arbitrary, check) {
  const property = fc.asyncProperty(backupArbitrary, arbitrary, async (backup, value) => {
    await check(await launchWithBackup(backup, PROPERTY_NOW), value, backup);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

async function logDates(app, dates) {
  for (const date of dates) await app.logCigarette(date);
}

const dateArbitrary = dayIndexArbitrary.map(getDateAtIndex);
const datesArbitrary = fc.array(dateArbitrary, { maxLength: 6 });
const sumBy = (items, key) => items.reduce((sum, item) => sum + item[key], 0);
const listEntries = (summary) => buildLedger(summary).flatMap((month) => month.entries);

test("log then undo restores every figure", () =>
  checkProperty(dateArbitrary, async (app, date) => {
    const { summary, goalPlan } = app.data;
    await app.logCigarette(date);
    expect(app.summary.spent).toBeGreaterThan(summary.spent);
    await app.runAction(undoLastLog);
    expect(app.summary).toEqual(summary);
    expect(app.data.goalPlan).toEqual(goalPlan);
  }));

test("Saved is never negative, and pending is what midnight adds", () =>
  checkProperty(datesArbitrary, async (app, dates) => {
    await logDates(app, dates);
    const { saved, pending, today } = app.summary;
    expect(Math.min(saved, saved + pending)).toBeGreaterThanOrEqual(0);
    expect(summarizeHistory(app.data.history, addDays(today.date, 1)).saved).toBe(saved + pending);
  }));

test("the order in which logs are entered does not matter", () =>
  checkProperty(datesArbitrary, async (app, dates, backup) => {
    const otherApp = await launchWithBackup(
      { ...backup, cigaretteLogs: [...backup.cigaretteLogs].reverse() },
      PROPERTY_NOW
    );
    await logDates(app, dates);
    await logDates(otherApp, [...dates].reverse());
    expect(otherApp.summary).toEqual(app.summary);
  }));

test("a relaunch loads exactly what was in memory", () =>
  checkProperty(datesArbitrary, async (app, dates) => {
    await logDates(app, dates);
    const { data } = app;
    expect((await app.launchAt(PROPERTY_NOW)).data).toEqual(data);
  }));

test("a summary resumed from any other equals one computed from the start", () =>
  checkProperty(fc.tuple(datesArbitrary, dateArbitrary, priceArbitrary), async (app, [dates, markDate, packPrice]) => {
    const states = [app.data];
    for (const date of dates) states.push(await app.logCigarette(date));
    const { history } = app.data;
    const today = app.summary.today.date;
    const variants = [
      ...states.map((state) => [state.history, today]),
      [history, addDays(today, 1)],
      [{ ...history, markedDates: new Set([markDate]) }, today],
      [{ ...history, shieldAttempts: dates.map(buildCompletedShield) }, today],
      [{ ...history, periods: history.periods.slice(-1) }, today],
      [{ ...history, revisions: history.revisions.map((revision) => ({ ...revision, packPrice })) }, today],
    ];
    const expected = variants.map(([variant, date]) => summarizeHistory(variant, date));
    for (const previous of expected) {
      expect(variants.map(([variant, date]) => summarizeHistory(variant, date, previous))).toEqual(expected);
    }
  }));

test("open goals never hold more than max(0, Saved − reached targets)", () =>
  checkProperty(datesArbitrary, async (app, dates) => {
    await logDates(app, dates);
    const { goals } = app.data.goalPlan;
    const reachedTargets = sumBy(
      goals.filter(({ status }) => status !== "open"),
      "target"
    );
    const openFunding = sumBy(
      goals.filter(({ status }) => status === "open"),
      "funded"
    );
    expect(openFunding).toBeLessThanOrEqual(Math.max(0, app.summary.saved - reachedTargets));
  }));

test("the daily rows and the month totals sum to Saved", () =>
  checkProperty(datesArbitrary, async (app, dates) => {
    await logDates(app, dates);
    expect(sumBy(listEntries(app.summary), "amount")).toBe(app.summary.saved);
    expect(sumBy(buildLedger(app.summary), "total")).toBe(app.summary.saved);
    expect(buildLedger(app.summary, 1)).toEqual(buildLedger(app.summary).slice(0, 1));
  }));

test("a price change from today alters no earlier day", () =>
  checkProperty(priceArbitrary, async (app, packPrice) => {
    const before = app.summary;
    // On the first day of the first revision, a change edits that revision instead.
    fc.pre(app.data.history.revisions[0].effectiveDate < before.today.date);
    await app.runAction(changeProfile, {
      type: "habit",
      scope: "fromToday",
      habit: { ...before.today.revision, packPrice },
    });
    expect(app.summary.today.revision.packPrice).toBe(packPrice);
    expect(app.summary.days.slice(0, -1)).toEqual(before.days.slice(0, -1));
  }));

test("a quitter who stays smoke-free reaches each goal exactly on its estimated date", async () => {
  let checkedGoalCount = 0;
  await checkProperty(fc.integer({ min: -10, max: 30 }), async (app, dayOffset) => {
    // A reducer's days before a future quit date depend on what they log, so those histories quit by today.
    const quitDate = addDays(
      app.summary.today.date,
      app.summary.mode === "reduce" ? Math.min(0, dayOffset) : dayOffset
    );
    await app.runAction(changeProfile, {
      type: "newPeriod",
      plan: { mode: "quit", startAt: `${quitDate}T08:00:00.000Z`, dailyTarget: null },
    });
    const { history, goals, goalPlan } = app.data;
    for (const { goal, estimate } of goalPlan.goals.filter(({ status }) => status === "open")) {
      const getStatusOn = (date) =>
        allocateSavings(goals, summarizeHistory(history, date)).find((allocation) => allocation.goal === goal).status;
      expect([addDays(estimate.date, -1), estimate.date].map(getStatusOn)).toEqual(["open", "reached"]);
      checkedGoalCount++;
    }
  });
  expect(checkedGoalCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns);
});
