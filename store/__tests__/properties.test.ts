import * as fc from "fast-check";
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
import { launchWithBackup } from "@/test/TestApp";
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

test("Saved is never negative, and pending is what the next credit adds", () =>
  checkProperty(datesArbitrary, async (app, dates) => {
    await logDates(app, dates);
    const { saved, pending, nextCreditAt } = app.summary;
    expect(Math.min(saved, saved + pending)).toBeGreaterThanOrEqual(0);
    expect(summarizeHistory(app.data.history, nextCreditAt).saved).toBe(saved + pending);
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
    await app.runAction(changeProfile, {
      type: "habit",
      scope: "fromToday",
      habit: { ...before.today.price, packPrice },
    });
    expect(app.summary.today.price.packPrice).toBe(packPrice);
    const listEarlierDays = ({ days }) => days.slice(0, -1).map((day) => ({ ...day, price: day.price.packPrice }));
    expect(listEarlierDays(app.summary)).toEqual(listEarlierDays(before));
  }));
