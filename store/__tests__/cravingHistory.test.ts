import { buildBackup, buildCraving } from "@/test/builders";
import { SosDriver } from "@/test/SosDriver";
import { launchWithBackup } from "@/test/TestApp";
import { addResistedCraving, deleteCraving, editCraving, restoreCraving } from "../cravingActions";
import {
  loadCraving,
  loadCravingHistory,
  loadCravingPatterns,
  loadCravingsByDate,
  loadResistedCount,
} from "../cravingQueries";
import { recordStillStrong, startDelayTimer } from "../episodeActions";
import { deleteLog } from "../logActions";

const TODAY = "2027-01-20";
const HISTORY_PAGE = { today: TODAY, limit: 3 };
const EMPTY_INPUT = { dateTime: null, smoked: null, trigger: null, intensityBefore: null, intensityAfter: null };

function launchWithCravings(cravingEvents = []) {
  return launchWithBackup(buildBackup({ cravingEvents }), `${TODAY}T12:00:00Z`);
}

function buildCravingsOn(dayNumbers, overrides) {
  return dayNumbers.map((day) => buildCraving(`2027-01-${String(day).padStart(2, "0")}T05:00:00Z`, overrides));
}

test("the history counts 14 dates, compares two weeks, and lists the newest events", async () => {
  const app = await launchWithCravings([
    ...buildCravingsOn([6, 7, 7, 13, 14]),
    ...buildCravingsOn([19], { smoked: true }),
    ...buildCravingsOn([20, 20], { smoked: null }),
  ]);
  const { totals, trend, events } = await app.runAction(loadCravingHistory, HISTORY_PAGE);
  expect(totals).toMatchObject({ eventCount: 8, answeredCount: 6, resistedCount: 5 });
  expect(trend.days.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 1, 1, 0, 0, 0, 0, 1, 2]);
  expect(trend).toMatchObject({ weekCount: 4, previousWeekCount: 3 });
  expect(events.map(({ localDate }) => localDate)).toEqual([TODAY, TODAY, "2027-01-19"]);
  expect(await app.runAction(loadResistedCount, ["2027-01-07", "2027-01-19"])).toBe(4);
});

test("dates before the first craving have no count, and give no week to compare", async () => {
  const app = await launchWithCravings(buildCravingsOn([19]));
  const { trend } = await app.runAction(loadCravingHistory, HISTORY_PAGE);
  expect(trend.days.map(({ count }) => count)).toEqual([...Array(12).fill(null), 1, 0]);
  expect(trend.previousWeekCount).toBeNull();
});

test("a pattern needs three events", async () => {
  const app = await launchWithCravings([
    ...buildCravingsOn([1, 2, 3], { intensityBefore: 4, intensityAfter: 1 }),
    ...buildCravingsOn([4, 5], { smoked: true, toolUsed: "tip", intensityBefore: 5 }),
  ]);
  expect(await app.runAction(loadCravingPatterns)).toEqual({
    eventCount: 5,
    tools: [{ tool: "delay", answeredCount: 3, resistedCount: 3 }],
    firstCheck: null,
    intensity: { sampleCount: 3, meanBefore: 4, meanAfter: 1 },
    mostFrequentDayParts: { dayParts: ["night"], sampleCount: 5 },
  });
});

test('"Eased by the first check" counts each No without "Still strong", out of the answers that were not late', async () => {
  const app = await launchWithCravings();
  const sos = new SosDriver(app);
  for (const { smoked = false, isStillStrong, delaySeconds = 1 } of [
    {},
    {},
    { isStillStrong: true },
    { smoked: true },
    { delaySeconds: 3600 },
  ]) {
    await sos.openSos();
    await sos.advanceSeconds(300);
    if (isStillStrong) await app.runAction(recordStillStrong);
    await sos.closeSos();
    await sos.advanceSeconds(delaySeconds);
    await sos.answerQuestion(smoked);
  }
  await app.runAction(addResistedCraving);
  expect((await app.runAction(loadCravingPatterns)).firstCheck).toEqual({ easedCount: 2, sampleCount: 4 });
  expect(await app.runAction(loadResistedCount, [TODAY, TODAY])).toBe(5);
});

test("an edit moves an event to another date with its length, and refuses the future", async () => {
  const event = buildCraving("2027-01-19T23:40:00Z", { endedAt: "2027-01-19T23:45:00Z" });
  const app = await launchWithCravings([event]);
  const editTime = (date, time) => app.runAction(editCraving, event.id, { ...EMPTY_INPUT, dateTime: { date, time } });
  await editTime("2027-01-18", "08:00");
  await expect(editTime(TODAY, "12:01")).rejects.toMatchObject({ code: "logInFuture" });
  expect(await app.runAction(loadCravingsByDate, "2027-01-18")).toMatchObject([
    { at: "2027-01-18T08:00:00.000Z", localHour: 8, endedAt: "2027-01-18T08:05:00.000Z" },
  ]);
});

test("a deleted event cannot be edited, and can be put back", async () => {
  const app = await launchWithCravings();
  const event = await app.runAction(addResistedCraving);
  await app.runAction(deleteCraving, event.id);
  await expect(app.runAction(editCraving, event.id, EMPTY_INPUT)).rejects.toMatchObject({ code: "recordMissing" });
  await app.runAction(restoreCraving, event);
  expect(await app.runAction(loadCravingsByDate, TODAY)).toEqual([event]);
});

test.each([
  ["answering", (id) => [editCraving, id, { ...EMPTY_INPUT, smoked: false }], [{ smoked: false }]],
  ["deleting", (id) => [deleteCraving, id], []],
])("%s the current episode's event in the history ends that episode", async (_name, getCall, expectedEvents) => {
  const app = await launchWithCravings();
  const sos = new SosDriver(app);
  await sos.openSos();
  await app.runAction(startDelayTimer);
  await app.runAction(...getCall(sos.episode.event.id));
  await sos.closeSos();
  expect([sos.isAsking, app.services.notifier.scheduled]).toEqual([false, {}]);
  await sos.relaunchApp();
  expect(sos.episode).toBeNull();
  expect(await app.runAction(loadCravingsByDate, TODAY)).toMatchObject(expectedEvents);
});

test("a craving whose entry was deleted has no entry, so that it can be logged again", async () => {
  const app = await launchWithCravings();
  const sos = new SosDriver(app);
  await sos.openSos();
  await app.logCigarette();
  const { id, logId } = await sos.answerQuestion(true);
  expect((await app.runAction(loadCraving, id)).log.id).toBe(logId);
  await app.runAction(deleteLog, logId);
  expect((await app.runAction(loadCraving, id)).log).toBeNull();
});

test("every query for SOS and the history's first screenful uses an index", async () => {
  const app = await launchWithCravings(buildCravingsOn([18, 19]));
  const { databaseFile } = app.services;
  const selectRows = jest.spyOn(databaseFile, "selectRows");
  const sos = new SosDriver(app);
  await sos.openSos();
  await sos.answerQuestion(true);
  await app.runAction(loadResistedCount, [TODAY, TODAY]);
  await app.runAction(loadCravingsByDate, TODAY);
  await app.runAction(loadCravingHistory, HISTORY_PAGE);

  const planSteps = [...selectRows.mock.calls].flatMap(([sql, parameters]) =>
    databaseFile.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters).map(({ detail }) => ({ sql, detail }))
  );
  const tableSteps = planSteps.filter(({ detail }) => /cravingEvents|cigaretteLogs/.test(detail));
  const isBounded = ({ sql, detail }) =>
    /^SEARCH|COVERING INDEX/.test(detail) || (detail.includes("USING INDEX") && sql.includes("LIMIT"));
  expect(tableSteps.length).toBeGreaterThanOrEqual(8);
  expect(tableSteps.filter((step) => !isBounded(step))).toEqual([]);
});
