import { listDates } from "@/domain/calendar";
import { previewEstimates } from "@/domain/logPreview";
import { findMisdatedRecords } from "@/domain/misdatedRecords";
import { listPendingShares } from "@/domain/pendingShares";
import { isRunCurrent, listAnswerDates, listEndedAttempts } from "@/domain/quitAttempts";
import {
  buildBackup,
  buildContemplateBackup,
  buildCurrentBackup,
  buildGoals,
  buildLogs,
  buildPeriod,
  buildReduceBackup,
} from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { saveDayAnswer, setDayMark } from "../dayActions";

describe("a run of 2 to 20 January in an attempt", () => {
  const NOW = "2027-01-21T12:00:00Z";
  const RUN = listDates("2027-01-02", "2027-01-20");
  const RELAPSE = { type: "relapse", relapseDate: "2027-01-11" };

  test("shortens the ended attempt to the days before the relapse", async () => {
    const trackingPeriods = [buildPeriod("quit", "2027-01-01", "2027-01-21"), buildPeriod("reduce", "2027-01-21")];
    const backup = buildCurrentBackup(buildBackup({ trackingPeriods }), { openedRanges: [] });
    const app = await launchWithBackup(backup, NOW);
    expect(isRunCurrent(app.summary, RUN)).toBe(false);
    await app.runAction(saveDayAnswer, RUN, RELAPSE);
    await app.logCigarette("2027-01-05");
    expect(listEndedAttempts(app.data.history.periods, app.summary)).toEqual([
      { firstDate: "2027-01-01", lastDate: "2027-01-10", dayCount: 10, smokeFreeDayCount: 9 },
    ]);
  });

  test("is one answer, without today's mark and the dates with entries", async () => {
    const app = await launchWithBackup(buildBackup(), NOW);
    expect(isRunCurrent(app.summary, RUN)).toBe(true);
    await app.runAction(saveDayAnswer, RUN, RELAPSE);
    await app.runAction(setDayMark, true);
    await app.logCigarette("2027-01-15");
    expect(listAnswerDates(app.data.history, "2027-01-12")).toEqual(RUN.filter((date) => date !== "2027-01-15"));
  });
});

test.each([
  ["within the target", ["2027-01-02", "2027-01-09"], 12, null],
  ["over the target yesterday", ["2027-01-09"], 13, { kind: "shieldable", deadline: "2027-01-10" }],
  ["over the target on two dates", ["2027-01-02", "2027-01-09"], 13, { kind: "endsStreak", remainingStreakDays: 6 }],
])("the preview of an estimate %s", async (_name, dates, count, expected) => {
  const now = "2027-01-10T12:00:00.000Z";
  const { history, summary } = (await launchWithBackup(buildReduceBackup(12), now)).data;
  expect(previewEstimates(history, summary, now, dates, count)).toEqual(expected && expect.objectContaining(expected));
});

test.each([
  ["a year ahead", "2027-01-04", ["2028-01-04"], true],
  ["in 2001", "2027-01-04", ["2001-01-01"], true],
  ["tomorrow, as after a flight west", "2027-01-04", ["2027-01-05"], false],
  ["on 32 later dates", "2027-01-04", listDates("2027-03-01", "2027-04-01"), false],
  ["after a date that precedes the approach", "2026-01-04", ["2027-01-04"], false],
])("deleting all is decided for entries %s", async (_name, today, entryDates, canDeleteAll) => {
  const cigaretteLogs = entryDates.flatMap((date) => buildLogs(date));
  const { history } = (await launchWithBackup(buildContemplateBackup({ cigaretteLogs }))).data;
  expect(findMisdatedRecords(history, today)).toMatchObject({ entryDates, canDeleteAll });
});

test("the next credit names at most two open goals", async () => {
  const savingsGoals = buildGoals({ Book: 25, Pen: 2, Mug: 3, Bike: 400 });
  const { summary, goalFunding } = (await launchWithBackup(buildBackup({ savingsGoals }))).data;
  expect(listPendingShares(summary, goalFunding)).toEqual([
    { goalName: "Pen", amount: 150 },
    { goalName: "Mug", amount: 300 },
    { goalName: null, amount: 400 },
  ]);
});
