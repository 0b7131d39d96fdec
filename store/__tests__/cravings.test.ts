import { getRemainingSeconds } from "@/domain/cravingTimer";
import { buildBackup, buildCraving } from "@/test/builders";
import { launchWithBackup, setNow } from "@/test/TestApp";
import { finishEpisode, openEpisode, recordToolUse, startDelayTimer, stopDelayTimer } from "../cravingActions";
import { resumeApp } from "../lifecycleActions";
import { areNotificationsBlocked } from "../notificationAccess";
import { loadCravingRecord } from "../queries";

async function launchWithTimer(notifierSettings = {}) {
  const app = await launchWithBackup(buildBackup(), "2027-01-04T12:00:00Z");
  const notifier = Object.assign(app.services.notifier, notifierSettings);
  await app.runAction(openEpisode);
  await app.runAction(startDelayTimer);
  return { app, notifier };
}

test("a timer does not restart on relaunch, and notifies once", async () => {
  const { app, notifier } = await launchWithTimer();
  await app.launchAt("2027-01-04T12:03:00Z");
  await app.runAction(openEpisode);
  await app.runAction(startDelayTimer);
  expect(getRemainingSeconds(app.data.device.timerEndsAt, Date.now())).toBe(120);
  expect(Object.values(notifier.scheduled)).toMatchObject([{ fireAt: "2027-01-04T12:05:00.000Z" }]);

  setNow("2027-01-04T12:05:00Z");
  notifier.fireDueNotifications();
  await app.launchAt("2027-01-04T12:06:00Z");
  notifier.fireDueNotifications();
  expect(notifier.delivered).toEqual(["delayTimer"]);
});

test.each([
  ["12:34:00", 1],
  ["12:36:00", 2],
])("reopening SOS at %s gives %i events", async (time, eventCount) => {
  const { app } = await launchWithTimer();
  await (await app.launchAt(`2027-01-04T${time}Z`)).runAction(openEpisode);
  expect((await app.exportJson()).cravingEvents).toHaveLength(eventCount);
});

test.each([
  ["11:50:00", ["2027-01-04T11:55:00.000Z"]],
  ["09:00:00", []],
])("a clock set back to %s leaves the timer ends %j", async (time, expectedEnds) => {
  const { app, notifier } = await launchWithTimer();
  setNow(`2027-01-04T${time}Z`);
  await app.runAction(resumeApp);
  expect(app.data.device.timerEndsAt).toBe(expectedEnds[0] ?? null);
  expect(Object.values(notifier.scheduled).map(({ fireAt }) => fireAt)).toEqual(expectedEnds);
});

test("a stopped round is repeated, and a finished one is followed by the next", async () => {
  const { app, notifier } = await launchWithTimer();
  await app.runAction(stopDelayTimer);
  expect(notifier.scheduled).toEqual({});
  await app.runAction(startDelayTimer);
  expect(app.data.device.timerRound).toBe(1);
  setNow("2027-01-04T12:05:00Z");
  await app.runAction(startDelayTimer);
  expect(app.data.device.timerRound).toBe(2);
});

test("a dismissal leaves a running timer, and an answer ends it", async () => {
  const { app, notifier } = await launchWithTimer();
  await app.runAction(recordToolUse, "tip");
  await app.runAction(finishEpisode, null);
  expect(notifier.scheduled).toHaveProperty("delayTimer");
  setNow("2027-01-04T12:02:00Z");
  await app.runAction(finishEpisode, false);
  expect(notifier.scheduled).toEqual({});
  expect((await app.exportJson()).cravingEvents).toMatchObject([
    { toolUsed: "delay", smoked: false, endedAt: "2027-01-04T12:02:00.000Z" },
  ]);
});

test.each([{ promptResult: "denied" }, { failsToSchedule: true }])(
  "with %o the timer runs, and is scheduled once that is fixed",
  async (settings) => {
    const { app, notifier } = await launchWithTimer(settings);
    expect(app.data.device.timerEndsAt).toBe("2027-01-04T12:05:00.000Z");
    expect(areNotificationsBlocked(app.state)).toBe(true);

    Object.assign(notifier, { permission: "granted", failsToSchedule: false });
    await app.runAction(resumeApp);
    expect(areNotificationsBlocked(app.state)).toBe(false);
    expect(notifier.scheduled).toHaveProperty("delayTimer");
  }
);

test("the record takes the median of resisted cravings and ignores unanswered ones", async () => {
  const buildEvent = (minutes, overrides) =>
    buildCraving("2027-01-02T05:00:00Z", { endedAt: `2027-01-02T05:${minutes}:00Z`, ...overrides });
  const cravingEvents = [
    ...["01", "02", "05", "25"].map((minutes) => buildEvent(minutes, { intensityBefore: 4, intensityAfter: 1 })),
    buildEvent("20", { smoked: true, toolUsed: "tip", intensityBefore: 5 }),
    buildEvent("20", { smoked: null }),
  ];
  const app = await launchWithBackup(buildBackup({ cravingEvents }));
  expect(await app.runAction(loadCravingRecord)).toEqual({
    eventCount: 6,
    overall: { answeredCount: 5, resistedCount: 4 },
    tools: [{ tool: "delay", answeredCount: 4, resistedCount: 4 }],
    duration: { sampleCount: 4, medianSeconds: 210 },
    intensity: { sampleCount: 4, meanBefore: 4, meanAfter: 1 },
    hardestTime: { dayParts: ["night"], count: 6 },
  });
});
