import { getNow, listDates } from "@/domain/calendar";
import { getChangeEffects } from "@/domain/changeEffects";
import { findClockConflict } from "@/domain/clockConflict";
import { toDateTimeInput } from "@/domain/inputs";
import { findResumableQuitAt } from "@/domain/periods";
import { parseQuitDateChange } from "@/domain/quitDateChange";
import {
  buildBackup,
  buildCompletedShield,
  buildContemplateBackup,
  buildCurrentBackup,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
  buildRevision,
  THREE_DAYS_AFTER_QUIT,
} from "@/test/builders";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { launchWithBackup } from "@/test/TestApp";
import { changeProfile, convertCurrency, previewProfileChange } from "../profileActions";

const listPeriods = (app) =>
  app.data.history.periods.map(({ mode, startDate, endDate }) => `${mode} ${startDate} ${endDate}`);
const buildReducePeriodChange = (dailyTarget) => ({
  type: "newPeriod",
  approach: { mode: "reduce", startAt: THREE_DAYS_AFTER_QUIT, dailyTarget },
});

test.each([
  ["2027-01-03", ["reduce 2026-12-29 2027-01-03", "quit 2027-01-03 null"], ["pulse"]],
  ["2026-12-30", ["reduce 2026-12-29 2026-12-30", "quit 2026-12-30 null"], ["pulse", "airways"]],
  ["2026-12-01", ["quit 2026-12-01 null"], ["pulse", "airways"]],
])(
  "correcting the quit date to %s moves the adjoining period and clears locked checks",
  async (date, periods, checkKeys) => {
    const app = await launchWithBackup(fullBackup);
    await app.runAction(changeProfile, { type: "correctQuitDate", quitAt: `${date}T07:00:00.000Z` });
    await app.launchAt();
    expect(listPeriods(app)).toEqual(periods);
    expect(app.data.milestoneChecks.map(({ key }) => key)).toEqual(checkKeys);
  }
);

test("a target left from an earlier reduce period does not put today over target", async () => {
  const app = await launchWithBackup(
    buildBackup({ profileRevisions: [buildRevision({ dailyTarget: 1 })], cigaretteLogs: buildLogs("2027-01-04", 8) })
  );
  await app.runAction(changeProfile, buildReducePeriodChange(5));
  expect(app.summary).toMatchObject({ today: { status: "pending" }, streakDays: 3 });
});

test("dropping a future quit date reopens the reduce period", async () => {
  const trackingPeriods = [buildPeriod("reduce", "2027-01-01", "2027-01-10"), buildPeriod("quit", "2027-01-10")];
  const app = await launchWithBackup(buildReduceBackup(10, { trackingPeriods }));
  await app.runAction(changeProfile, buildReducePeriodChange(10));
  expect(listPeriods(app)).toEqual(["reduce 2027-01-01 null"]);
});

test("the quit date's range is checked only when it changes", async () => {
  const { history } = (await launchWithBackup(buildBackup({ trackingPeriods: [buildPeriod("quit", "2015-01-01")] })))
    .data;
  const parseChange = (instant) =>
    parseQuitDateChange(
      { intent: "correction", quitDateTime: toDateTimeInput(instant) },
      history,
      THREE_DAYS_AFTER_QUIT
    );
  expect(parseChange("2015-01-01T07:00:00Z").quitAt).toBe("2015-01-01T07:00:00.000Z");
  expect(() => parseChange("2015-01-02T07:00:00Z")).toThrow("quitDateTooEarly");
});

test("a conversion scales Saved exactly, stays restorable and respects the price limit", async () => {
  const app = await launchWithBackup(fullBackup);
  await expect(app.runAction(convertCurrency, { currency: "USD", rate: "101" })).rejects.toMatchObject({
    code: "conversionOutOfRange",
  });
  await app.runAction(convertCurrency, { currency: "KWD", rate: "0.3333" });
  await app.restoreJson(await app.exportJson());
  expect(app.summary).toMatchObject({ currency: "KWD", saved: 17_690, spent: 308 });
});

const buildPriceChange = (packPrice, scope, date = undefined) => ({
  type: "habit",
  scope,
  date,
  habit: { baselinePerDay: 20, perPack: 20, packPrice },
});
const startPeriod = (app, mode, startAt = getNow(), options = {}) =>
  app.runAction(changeProfile, {
    type: "newPeriod",
    approach: { mode, startAt, dailyTarget: mode === "reduce" ? 10 : null },
    ...options,
  });
const correctQuitDate = (app, quitAt) => app.runAction(changeProfile, { type: "correctQuitDate", quitAt });

async function previewEffects(app, change) {
  const { before, after } = await app.runAction(previewProfileChange, change);
  return getChangeEffects(before, after, getNow());
}

test("a rate that rounds the pack price to 0 is refused", async () => {
  const app = await launchWithBackup();
  await expect(app.runAction(convertCurrency, { currency: "JPY", rate: "0,0062" })).rejects.toMatchObject({
    code: "conversionTooSmall",
  });
});

describe("the price list", () => {
  test("a correction reaches the days before a change of target", async () => {
    const profileRevisions = [buildRevision({ packPrice: 85, dailyTarget: 10 })];
    const app = await launchWithBackup(buildReduceBackup(10, { profileRevisions }), "2027-01-03T10:00:00Z");
    await app.runAction(changeProfile, { type: "target", dailyTarget: 8 });
    await app.launchAt();
    await app.runAction(changeProfile, buildPriceChange(8.5, "correction"));
    expect(app.summary.saved).toBe(2550);
  });

  test("the first price can be corrected after a later one was added, together with its entries", async () => {
    const app = await launchWithBackup(
      buildBackup({ profileRevisions: [buildRevision({ packPrice: 85 })] }),
      "2027-01-08T10:00:00Z"
    );
    await app.runAction(changeProfile, buildPriceChange(8.5, "fromToday"));
    expect(app.summary.saved).toBe(59_500);
    await app.logCigarette("2027-01-08", "09:00");
    await app.runAction(changeProfile, buildPriceChange(8.5, "correction", "2027-01-01"));
    await app.launchAt("2027-01-08T11:00:00Z");
    expect(app.summary).toMatchObject({ saved: 5908, spent: 43 });
  });

  test("a price from the first day on leaves backdated entries unchanged", async () => {
    const app = await launchWithBackup(buildContemplateBackup(), "2027-01-01T10:00:00Z");
    await app.logCigarette("2026-12-30");
    await app.logCigarette("2026-12-31");
    await app.runAction(changeProfile, buildPriceChange(12, "fromToday"));
    expect(app.summary).toMatchObject({ spent: 85, today: { price: { packPrice: 12 } } });
  });

  test("a backdated entry has the price of its own date", async () => {
    const app = await launchWithBackup();
    await app.runAction(changeProfile, buildPriceChange(20, "fromToday"));
    expect((await app.logCigarette("2027-01-02")).summary.spent).toBe(43);
    expect((await app.logCigarette()).summary.spent).toBe(143);
  });

  test("removing a price gives its dates and entries the previous one, and the first cannot be removed", async () => {
    const app = await launchWithBackup(fullBackup);
    await app.runAction(changeProfile, { type: "removePrice", effectiveDate: "2027-01-02" });
    expect((await app.launchAt()).summary).toMatchObject({ saved: 5015, spent: 85 });
    await expect(app.runAction(changeProfile, { type: "removePrice", effectiveDate: "2026-12-29" })).rejects.toThrow(
      "recordMissing"
    );
  });

  test("a preview stores nothing", async () => {
    const app = await launchWithBackup(fullBackup);
    const tables = app.services.databaseFile.dumpTables();
    expect((await app.runAction(previewProfileChange, buildPriceChange(20, "correction"))).after.summary.spent).toBe(
      143
    );
    expect(app.services.databaseFile.dumpTables()).toEqual(tables);
  });

  test("a baseline taken from the logged average applies from the new period on", async () => {
    const app = await launchWithBackup(buildContemplateBackup());
    await startPeriod(app, "quit", "2027-01-02T08:00:00.000Z", { baselinePerDay: 10 });
    expect(app.summary.saved).toBe(850);
  });
});

describe("periods", () => {
  test("a new attempt that begins today keeps every earlier day", async () => {
    const app = await launchWithBackup(
      buildCurrentBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-03") })),
      "2027-01-20T10:00:00Z"
    );
    await startPeriod(app, "quit", getNow(), { relapseDate: "2027-01-20" });
    expect(app.summary).toMatchObject({ saved: 16_108, smokeFreeDays: 18, streakDays: 0 });
  });

  test("moving a new attempt to next week does not resume the ended one", async () => {
    const app = await launchWithBackup(buildCurrentBackup(), "2027-02-01T10:00:00Z");
    await startPeriod(app, "quit", getNow(), { relapseDate: "2027-02-01" });
    await correctQuitDate(app, "2027-02-08T07:00:00.000Z");
    expect(app.summary).toMatchObject({ streakDays: 0, saved: 26_350, pending: 0 });
    expect((await app.launchAt("2027-02-07T10:00:00Z")).summary).toMatchObject({ streakDays: 0, saved: 26_350 });
  });

  test("moving a quit date over an earlier period hides it until the date moves back", async () => {
    const trackingPeriods = [buildPeriod("reduce", "2027-01-01", "2027-02-10"), buildPeriod("quit", "2027-02-10")];
    const cigaretteLogs = listDates("2027-01-01", "2027-02-09").flatMap((date) => buildLogs(date, 8));
    const app = await launchWithBackup(
      buildReduceBackup(10, { trackingPeriods, cigaretteLogs }),
      "2027-02-20T10:00:00Z"
    );
    const quitAt = "2026-02-10T07:00:00.000Z";
    expect((await previewEffects(app, { type: "correctQuitDate", quitAt })).hiddenRanges).toEqual([
      { mode: "reduce", firstDate: "2027-01-01", lastDate: "2027-02-09" },
    ]);
    await correctQuitDate(app, quitAt);
    expect(app.summary.streakDays).toBe(10);
    await app.restoreJson(await app.exportJson());
    await correctQuitDate(app, "2027-02-10T07:00:00.000Z");
    expect(app.summary).toMatchObject({ streakDays: 50, saved: 28_900 });
  });

  test("leaving an attempt and returning to its quit date restores it", async () => {
    const app = await launchWithBackup(
      buildCurrentBackup(buildBackup(), { creditTime: "07:00" }),
      "2027-01-04T06:00:00Z"
    );
    await startPeriod(app, "reduce");
    await startPeriod(app, "quit", findResumableQuitAt(app.data.history.storedPeriods, "2027-01-04"));
    expect(app.summary).toMatchObject({ streakDays: 3, saved: 1700 });
  });

  test("a confirmation names a replaced quit date and cleared checks", async () => {
    const planned = await launchWithBackup(buildBackup({ trackingPeriods: [buildPeriod("quit", "2027-01-20")] }));
    expect(await previewEffects(planned, buildReducePeriodChange(5))).toMatchObject({
      replacedQuitDate: "2027-01-20",
      endsAttempt: false,
    });
    const app = await launchWithBackup(fullBackup);
    const change = { type: "newPeriod", approach: { mode: "quit", startAt: getNow(), dailyTarget: null } };
    expect(await previewEffects(app, change)).toMatchObject({
      endsAttempt: true,
      clearedCheckCount: 2,
      withdrawsShieldOffer: true,
    });
  });
});

describe("with the clock set back a year", () => {
  const TRUE_NOW = "2027-01-12T10:00:00.000Z";

  test.each([
    ["a change of mode", buildReducePeriodChange(5)],
    ["a change of price", buildPriceChange(12, "fromToday")],
  ])("%s conflicts with the clock, and from the last used date alters no earlier day", async (_name, change) => {
    const backup = buildBackup({
      cigaretteLogs: buildLogs("2027-01-08"),
      shieldAttempts: [buildCompletedShield("2027-01-08")],
    });
    const app = await launchWithBackup(backup, TRUE_NOW);
    expect(findClockConflict(app.data.history, "2027-01-12")).toBeNull();
    await app.launchAt("2026-01-12T10:00:00Z");
    expect(findClockConflict(app.data.history, "2026-01-12")).toEqual({
      enteredDate: "2027-01-01",
      lastUsedDate: "2027-01-12",
    });
    await app.runAction(changeProfile, change, TRUE_NOW);
    expect((await app.launchAt(TRUE_NOW)).summary).toMatchObject({
      streakDays: 11,
      shieldedDaysInStreak: 1,
      saved: 9308,
      spent: 43,
    });
  });

  test("confirming the device's date ends the conflict", async () => {
    const app = await launchWithBackup(buildReduceBackup(10), "2026-01-12T10:00:00Z");
    await startPeriod(app, "reduce");
    expect(findClockConflict(app.data.history, "2026-01-12")).toBeNull();
    expect(app.summary.today).toMatchObject({ target: 10, period: { mode: "reduce" } });
  });
});
