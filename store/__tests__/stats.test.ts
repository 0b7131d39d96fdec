import {
  countUnconfirmedSmokeFreeDays,
  filterSavingWeeks,
  getGapKind,
  listRecentDays,
  listWeekTotals,
  rankTriggers,
} from "@/domain/stats";
import {
  buildBackup,
  buildCraving,
  buildCurrentBackup,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
} from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { saveLog } from "../logActions";
import { loadTriggerCounts } from "../queries";

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

const listWeeks = (app, firstWeekday = MONDAY) => listWeekTotals(app.data.history, app.summary, firstWeekday);
const listDailyValues = (app, dayCount) =>
  listRecentDays(app.data.history, app.summary, dayCount).map((day) => getGapKind(day) ?? day.count);

test.each([
  [MONDAY, { "2026-12-28": 255, "2027-01-04": 0 }],
  [SUNDAY, { "2026-12-27": 85, "2027-01-03": 170 }],
  [SATURDAY, { "2026-12-26": 0, "2027-01-02": 255 }],
])("firstWeekday %i groups Saturday's and Sunday's spending as %j", async (firstWeekday, expected) => {
  const app = await launchWithBackup(
    buildBackup({ cigaretteLogs: [...buildLogs("2027-01-02", 2), ...buildLogs("2027-01-03", 4)] })
  );
  const weeks = listWeeks(app, firstWeekday);
  expect(weeks).toHaveLength(8);
  expect(Object.fromEntries(weeks.slice(-2).map(({ days, spent }) => [days[0].date, spent]))).toEqual(expected);
});

test("the days and weeks before the first launch are untracked", async () => {
  const app = await launchWithBackup(buildBackup({ trackingPeriods: [buildPeriod("contemplate", "2027-01-04")] }));
  await app.logCigarette();
  expect(listDailyValues(app, 3)).toEqual(["untracked", "untracked", 1]);
  expect(listWeeks(app).map(({ gapKind, spent }) => gapKind ?? spent)).toEqual([...Array(7).fill("untracked"), 43]);
});

test("an unconfirmed day has no count, and a week without entries has no cost while one of its days is unconfirmed", async () => {
  const app = await launchWithBackup(
    buildReduceBackup(10, { cigaretteLogs: buildLogs("2027-01-02", 4) }),
    "2027-01-05T14:00:00Z"
  );
  expect(listDailyValues(app, 5)).toEqual(["unconfirmed", 4, "unconfirmed", "unconfirmed", 0]);
  expect(listWeeks(app).slice(-2)).toMatchObject([{ gapKind: null, spent: 170 }, { gapKind: "unconfirmed" }]);
});

test("weekly savings start with the quit date, can be negative, and sum to Saved", async () => {
  const backup = buildBackup({ cigaretteLogs: [...buildLogs("2027-01-06", 3), ...buildLogs("2027-01-18", 2)] });
  const app = await launchWithBackup(buildCurrentBackup(backup), "2027-01-18T14:00:00Z");
  const weeks = filterSavingWeeks(listWeeks(app));
  expect(weeks.map(({ smokeFreeDayCount, saved }) => [smokeFreeDayCount, saved])).toEqual([
    [3, 2550],
    [6, 5823],
    [7, 5950],
    [0, -85],
  ]);
  expect(weeks.reduce((sum, week) => sum + week.saved, 0)).toBe(app.summary.saved);
});

test("weekly savings omit a week that began today, and an absence counts as unconfirmed", async () => {
  const app = await (await launchWithBackup()).launchAt("2027-01-18T14:00:00Z");
  expect(filterSavingWeeks(listWeeks(app)).map(({ saved }) => saved)).toEqual([2550, 5950, 5950]);
  expect(countUnconfirmedSmokeFreeDays(app.summary)).toBe(13);
});

test("counts and trigger shares count cigarettes, not entries", async () => {
  const app = await launchWithBackup(buildReduceBackup(20));
  for (const [trigger, quantity] of [
    ["social", "6"],
    ["coffee", "1"],
    ["coffee", "1"],
    [null, "4"],
  ]) {
    await app.runAction(saveLog, { dateTime: null, note: "", trigger, quantity });
  }
  expect(listDailyValues(app, 1)).toEqual([12]);
  expect(listWeeks(app).at(-1).spent).toBe(510);
  expect(rankTriggers((await app.runAction(loadTriggerCounts, "2027-01-04")).logs.counts)).toEqual([
    { trigger: "social", count: 6, percent: 75 },
    { trigger: "coffee", count: 2, percent: 25 },
  ]);
});

test("triggers cover the 90 days up to the last record that is not in the future", async () => {
  const triggersByDate = {
    "2027-01-02": "stress",
    "2027-01-03": "coffee",
    "2027-04-02": "coffee",
    "2028-06-01": "social",
  };
  const app = await launchWithBackup(
    buildBackup({
      cigaretteLogs: Object.entries(triggersByDate).flatMap(([date, trigger]) => buildLogs(date, 1, { trigger })),
      cravingEvents: [
        buildCraving("2027-02-01T10:00:00Z", { trigger: "boredom" }),
        buildCraving("2027-02-03T10:00:00Z"),
      ],
    }),
    "2028-01-01T12:00:00Z"
  );
  expect(await app.runAction(loadTriggerCounts, "2028-01-01")).toEqual({
    logs: { firstDate: "2027-01-03", lastDate: "2027-04-02", counts: [{ trigger: "coffee", count: 2 }] },
    cravings: { firstDate: "2027-02-01", lastDate: "2027-02-03", counts: [{ trigger: "boredom", count: 1 }] },
  });
});
