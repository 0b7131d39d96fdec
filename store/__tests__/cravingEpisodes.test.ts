import { getElapsedSeconds } from "@/domain/cravingEpisode";
import { getRemainingSeconds } from "@/domain/cravingTimer";
import { buildBackup } from "@/test/builders";
import { SosDriver } from "@/test/SosDriver";
import { launchWithBackup, setNow } from "@/test/TestApp";
import { eraseAllData } from "../backupActions";
import { answerEpisode, recordToolUse, setEpisodeDetails, startDelayTimer, stopDelayTimer } from "../episodeActions";
import { resumeApp } from "../lifecycleActions";
import { areNotificationsBlocked } from "../notificationAccess";
import { redeemWidgetToken } from "../widgetLinkActions";

const MINUTE = 60;
const HOUR = 60 * MINUTE;

async function launchSos(notifierSettings = {}) {
  const app = await launchWithBackup(buildBackup(), "2027-01-04T12:00:00Z");
  const notifier = Object.assign(app.services.notifier, notifierSettings);
  const sos = new SosDriver(app);
  await sos.openSos();
  return { app, notifier, sos };
}

async function launchWithTimer(notifierSettings) {
  const launched = await launchSos(notifierSettings);
  await launched.app.runAction(startDelayTimer);
  return launched;
}

async function listEvents(app) {
  return (await app.exportJson()).cravingEvents;
}

describe("the timer", () => {
  test("survives a relaunch, and notifies once", async () => {
    const { app, notifier, sos } = await launchWithTimer();
    await sos.advanceSeconds(3 * MINUTE);
    await sos.relaunchApp();
    await sos.openSos();
    await app.runAction(startDelayTimer);
    expect(getRemainingSeconds(sos.episode.timerEndsAt, Date.now())).toBe(120);
    expect(Object.values(notifier.scheduled)).toMatchObject([{ fireAt: "2027-01-04T12:05:00.000Z" }]);

    await sos.advanceSeconds(3 * MINUTE);
    await sos.relaunchApp();
    await sos.advanceSeconds(MINUTE);
    expect(notifier.delivered).toEqual(["delayTimer"]);
  });

  test("does not restart the episode's clock", async () => {
    const { app, sos } = await launchSos();
    await sos.advanceSeconds(2 * MINUTE);
    await app.runAction(startDelayTimer);
    expect(getElapsedSeconds(sos.episode, Date.now())).toBe(120);
    expect(getRemainingSeconds(sos.episode.timerEndsAt, Date.now())).toBe(300);
  });

  test("repeats a stopped round, and follows a finished one with the next", async () => {
    const { app, notifier, sos } = await launchWithTimer();
    await app.runAction(stopDelayTimer);
    expect(notifier.scheduled).toEqual({});
    await app.runAction(startDelayTimer);
    expect(sos.episode.timerRound).toBe(1);
    await sos.advanceSeconds(5 * MINUTE);
    await app.runAction(startDelayTimer);
    expect(sos.episode.timerRound).toBe(2);
  });

  test("runs on after a dismissal, and ends with an answer", async () => {
    const { app, notifier, sos } = await launchWithTimer();
    await app.runAction(recordToolUse, "tip");
    await sos.closeSos();
    sos.dismissQuestion();
    await sos.advanceSeconds(2 * MINUTE);
    expect(notifier.scheduled).toHaveProperty("delayTimer");
    await sos.answerQuestion(false);
    expect(notifier.scheduled).toEqual({});
    expect(await listEvents(app)).toMatchObject([
      { toolUsed: "delay", smoked: false, endedAt: "2027-01-04T12:02:00.000Z", waitedSeconds: 120 },
    ]);
  });

  test.each([
    ["11:50:00", ["2027-01-04T11:55:00.000Z"]],
    ["09:00:00", []],
  ])("after the clock is set back to %s, ends at %j", async (time, expectedEnds) => {
    const { app, notifier, sos } = await launchWithTimer();
    await sos.closeSos();
    setNow(`2027-01-04T${time}Z`);
    await app.runAction(resumeApp);
    expect(sos.episode?.timerEndsAt).toBe(expectedEnds[0]);
    expect(Object.values(notifier.scheduled).map(({ fireAt }) => fireAt)).toEqual(expectedEnds);
    expect(await listEvents(app)).toMatchObject([{ smoked: null }]);
  });

  test.each([{ promptResult: "denied" }, { failsToSchedule: true }])(
    "runs with %o, and is scheduled once that is fixed",
    async (settings) => {
      const { app, notifier, sos } = await launchWithTimer(settings);
      expect(sos.episode.timerEndsAt).toBe("2027-01-04T12:05:00.000Z");
      expect(areNotificationsBlocked(app.state)).toBe(true);

      Object.assign(notifier, { permission: "granted", failsToSchedule: false });
      await app.runAction(resumeApp);
      expect(areNotificationsBlocked(app.state)).toBe(false);
      expect(notifier.scheduled).toHaveProperty("delayTimer");
    }
  );
});

describe("expiry", () => {
  test.each(
    [
      ["without a timer", launchSos, 10 * MINUTE - 1, 1],
      ["without a timer", launchSos, 10 * MINUTE, 2],
      ["with a timer", launchWithTimer, 15 * MINUTE - 1, 1],
      ["with a timer", launchWithTimer, 15 * MINUTE, 2],
    ].map(([name, launch, seconds, expectedCount]) => ({ name, launch, seconds, expectedCount }))
  )(
    "reopening SOS $seconds s after leaving $name gives $expectedCount events",
    async ({ launch, seconds, expectedCount }) => {
      const { app, sos } = await launch();
      await sos.closeSos();
      await sos.advanceSeconds(seconds);
      await sos.relaunchApp();
      await sos.openSos();
      expect(await listEvents(app)).toHaveLength(expectedCount);
    }
  );

  test("an episode does not expire in the foreground", async () => {
    const { sos } = await launchSos();
    setNow("2027-01-04T12:40:00Z");
    await sos.closeSos();
    expect(await sos.answerQuestion(false)).toMatchObject({ waitedSeconds: 40 * MINUTE });
  });

  test("reopening SOS after a dismissal keeps the craving, its trigger and its rating", async () => {
    const { app, sos } = await launchSos();
    await app.runAction(setEpisodeDetails, { trigger: "coffee", intensityBefore: 4 });
    await sos.closeSos();
    sos.dismissQuestion();
    await sos.openSos();
    expect(await listEvents(app)).toMatchObject([{ id: sos.episode.event.id, trigger: "coffee", intensityBefore: 4 }]);
  });

  test("returning after 7 hours asks about the old craving, and only a new craving adds an event", async () => {
    const { app, sos } = await launchSos();
    await sos.enterBackground();
    await sos.advanceSeconds(7 * HOUR);
    await sos.enterForeground();
    expect(sos.isAsking).toBe(true);
    expect(await listEvents(app)).toHaveLength(1);
    await sos.openSos();
    expect(await listEvents(app)).toMatchObject([
      { at: "2027-01-04T12:00:00.000Z", smoked: null, endedAt: null },
      { at: "2027-01-04T19:00:00.000Z" },
    ]);
  });

  test.each([
    ["returning hours later", 7 * HOUR, "enterForeground"],
    ["tapping the notification 31 minutes late", 36 * MINUTE, "tapNotification"],
  ])("three answers after %s give three events without a length", async (_name, seconds, returnMethod) => {
    const { app, sos } = await launchSos();
    for (let index = 0; index < 3; index++) {
      await sos.openSos();
      await app.runAction(startDelayTimer);
      await sos.enterBackground();
      await sos.advanceSeconds(seconds);
      await sos[returnMethod]();
      expect(sos.isAsking).toBe(true);
      await sos.answerQuestion(false);
    }
    expect(await listEvents(app)).toMatchObject(Array(3).fill({ smoked: false, endedAt: null, waitedSeconds: 0 }));
  });

  test("an answer removes the delivered notification, and a later tap on it records nothing", async () => {
    const { app, notifier, sos } = await launchWithTimer();
    await sos.advanceSeconds(5 * MINUTE);
    await sos.closeSos();
    expect(notifier.delivered).toEqual(["delayTimer"]);
    await sos.answerQuestion(false);
    expect(notifier.delivered).toEqual([]);
    await sos.tapNotification();
    expect([sos.isOpen, sos.isAsking]).toEqual([false, false]);
    expect(await listEvents(app)).toHaveLength(1);
  });

  test.each([
    ["a restore", (app) => app.restoreJson(buildBackup())],
    ["erasing all data", (app) => app.runAction(eraseAllData)],
  ])("%s ends the episode and its timer", async (_name, replaceData) => {
    const { app, notifier, sos } = await launchWithTimer();
    await replaceData(app);
    expect(sos.episode).toBeNull();
    expect(notifier.scheduled).toEqual({});
  });
});

describe("Yes", () => {
  const logFromWidget = (app) => app.runAction(redeemWidgetToken, "log", app.data.device.widgetToken);

  test("links the entry that was made during the episode, and counts the wait up to it", async () => {
    const { app, sos } = await launchWithTimer();
    await sos.advanceSeconds(2 * MINUTE);
    await logFromWidget(app);
    await sos.advanceSeconds(4 * MINUTE);
    await sos.closeSos();
    const event = await sos.answerQuestion(true);
    expect(event).toMatchObject({ logId: (await app.exportJson()).cigaretteLogs[0].id, waitedSeconds: 120 });
  });

  test("links neither an entry from before the episode nor a backdated one", async () => {
    const { app, sos } = await launchSos();
    await logFromWidget(app);
    await sos.answerQuestion(false);
    await sos.advanceSeconds(20);
    await sos.openSos();
    await app.logCigarette("2027-01-04", "09:00");
    expect(await sos.answerQuestion(true)).toMatchObject({ logId: null });
  });

  test("does not count the time after leaving SOS as waiting", async () => {
    const { sos } = await launchSos();
    await sos.advanceSeconds(10);
    await sos.closeSos();
    await sos.advanceSeconds(8 * MINUTE);
    expect(await sos.answerQuestion(true)).toMatchObject({ waitedSeconds: 10 });
  });

  test("given twice at once is applied once", async () => {
    const { app } = await launchSos();
    const events = await Promise.all([app.runAction(answerEpisode, true), app.runAction(answerEpisode, true)]);
    expect(events).toMatchObject([{ smoked: true }, null]);
  });
});

test("with storage full, the timer runs and notifies, and the cravings are stored once there is space", async () => {
  const app = await launchWithBackup(buildBackup(), "2027-01-04T12:00:00Z");
  const { databaseFile, notifier } = app.services;
  const sos = new SosDriver(app);
  databaseFile.shouldFail = () => true;
  for (const smoked of [false, true]) {
    await sos.openSos();
    await app.runAction(startDelayTimer);
    expect(app.state.craving.hasSaveError).toBe(true);
    await sos.advanceSeconds(5 * MINUTE);
    expect(notifier.delivered).toEqual(["delayTimer"]);
    await sos.closeSos();
    await sos.answerQuestion(smoked);
  }

  databaseFile.shouldFail = () => false;
  expect(databaseFile.dumpTables().cravingEvents).toEqual([]);
  await app.runAction(resumeApp);
  expect(app.state.craving.hasSaveError).toBe(false);
  expect(await listEvents(app)).toMatchObject([{ smoked: false }, { smoked: true }]);
});

test("the count of episodes survives a relaunch, so that the scripts keep taking turns", async () => {
  const { sos } = await launchSos();
  await sos.answerQuestion(false);
  await sos.relaunchApp();
  await sos.openSos();
  expect(sos.episode.sequenceNumber).toBe(2);
});
