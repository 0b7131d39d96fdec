import { toDateTimeInput } from "@/domain/inputs";
import { getDefaultRelapseDate, parseQuitDateChange } from "@/domain/quitDateChange";
import {
  buildBackup,
  buildLogs,
  buildPeriod,
  buildReducerBackup,
  buildRevision,
  THREE_DAYS_AFTER_QUIT,
} from "@/test/builders";
import fullBackup from "@/test/fixtures/backup-v1.json";
import { launchWithBackup } from "@/test/TestApp";
import { changeProfile, convertCurrency } from "../profileActions";

const listPeriods = (app) =>
  app.data.history.periods.map(({ mode, startDate, endDate }) => `${mode} ${startDate} ${endDate}`);
const buildReducePeriodChange = (dailyTarget) => ({
  type: "newPeriod",
  plan: { mode: "reduce", startAt: THREE_DAYS_AFTER_QUIT, dailyTarget },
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

test("a changed price is also written to a later revision", async () => {
  const app = await launchWithBackup(buildReducerBackup(10, { cigaretteLogs: buildLogs("2027-01-04", 4) }));
  await app.runAction(changeProfile, { type: "target", dailyTarget: 3 });
  await app.runAction(changeProfile, { type: "habit", scope: "fromToday", habit: buildRevision({ packPrice: 10 }) });
  expect(app.data.history.revisions).toMatchObject([
    { effectiveDate: "2027-01-01", packPrice: 8.5, dailyTarget: 10 },
    { effectiveDate: "2027-01-04", packPrice: 10, dailyTarget: 10 },
    { effectiveDate: "2027-01-05", packPrice: 10, dailyTarget: 3 },
  ]);
});

test("a target left from an earlier reduce period does not put today over target", async () => {
  const app = await launchWithBackup(
    buildBackup({ profileRevisions: [buildRevision({ dailyTarget: 1 })], cigaretteLogs: buildLogs("2027-01-04", 8) })
  );
  await app.runAction(changeProfile, buildReducePeriodChange(5));
  expect(app.summary).toMatchObject({ today: { status: "pending" }, streakDays: 3 });
});

test("dropping a future quit date reopens the reduce period", async () => {
  const trackingPeriods = [buildPeriod("reduce", "2027-01-01", "2027-01-10"), buildPeriod("quit", "2027-01-10")];
  const app = await launchWithBackup(buildReducerBackup(10, { trackingPeriods }));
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

test.each([
  [[], "2027-01-04"],
  [buildLogs("2027-01-01"), "2027-01-02"],
  [buildLogs("2027-01-04"), "2027-01-04"],
])("the default relapse date, case %#", async (cigaretteLogs, expected) => {
  const { history } = (await launchWithBackup(buildBackup({ cigaretteLogs }))).data;
  expect(getDefaultRelapseDate(history, "2027-01-04")).toBe(expected);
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
