import * as fc from "fast-check";
import { addDays } from "@/domain/calendar";
import { MODES } from "@/types/model";
import { buildBackup, buildGoals, buildLogs, buildPeriod, buildRevision } from "./builders";

export const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 80 };
const HISTORY_DAY_COUNT = 40;

export function getDateAtIndex(dayIndex) {
  return addDays("2027-01-01", dayIndex);
}

export const PROPERTY_NOW = `${getDateAtIndex(HISTORY_DAY_COUNT)}T14:00:00.000Z`;

export const dayIndexArbitrary = fc.oneof(
  fc.nat(HISTORY_DAY_COUNT),
  fc.integer({ min: HISTORY_DAY_COUNT - 2, max: HISTORY_DAY_COUNT })
);
export const priceArbitrary = fc.integer({ min: 100, max: 3000 }).map((cents) => cents / 100);

function createDatedArbitrary(fields) {
  return fc
    .uniqueArray(fc.record({ dayIndex: fc.nat(HISTORY_DAY_COUNT), ...fields }), {
      minLength: 1,
      maxLength: 4,
      selector: (entry) => entry.dayIndex,
    })
    .map((entries) => entries.sort((first, second) => first.dayIndex - second.dayIndex));
}

const periodsArbitrary = createDatedArbitrary({ mode: fc.constantFrom(...MODES), gapDays: fc.nat(2) }).map((entries) =>
  entries.map(({ dayIndex, mode, gapDays }, index) => {
    const next = entries[index + 1];
    return buildPeriod(
      mode,
      getDateAtIndex(dayIndex),
      next ? getDateAtIndex(Math.max(dayIndex + 1, next.dayIndex - gapDays)) : null
    );
  })
);

const revisionsArbitrary = createDatedArbitrary({
  baselinePerDay: fc.constantFrom(1, 7.5, 13, 20),
  perPack: fc.constantFrom(7, 19, 20, 25),
  packPrice: priceArbitrary,
  dailyTarget: fc.nat(12),
}).map((entries) =>
  entries.map(({ dayIndex, ...values }) => buildRevision({ effectiveDate: getDateAtIndex(dayIndex), ...values }))
);

/** Histories with mixed modes, gaps, price changes, overspent periods and goals. */
export const backupArbitrary = fc
  .record({
    trackingPeriods: periodsArbitrary,
    profileRevisions: revisionsArbitrary,
    cigaretteLogs: fc
      .array(fc.tuple(dayIndexArbitrary, fc.integer({ min: 1, max: 40 }), priceArbitrary), { maxLength: 8 })
      .map((days) =>
        days.flatMap(([dayIndex, count, price]) =>
          buildLogs(getDateAtIndex(dayIndex), count, { pricePerCig: price / 19 })
        )
      ),
    dayMarks: fc
      .uniqueArray(dayIndexArbitrary, { maxLength: 5 })
      .map((indexes) => indexes.map((index) => ({ date: getDateAtIndex(index) }))),
    savingsGoals: fc
      .array(fc.integer({ min: 1, max: 20_000 }), { maxLength: 5 })
      .map((cents) => buildGoals(cents.map((amount) => amount / 100))),
  })
  .map(buildBackup);
