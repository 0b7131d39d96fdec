import * as fc from "fast-check";
import { buildBackup } from "@/test/builders";
import { SosDriver } from "@/test/SosDriver";
import { launchWithBackup } from "@/test/TestApp";
import { startDelayTimer, stopDelayTimer } from "../episodeActions";

const TIMER_MS = 300_000;
const TIMEOUT_MS = 600_000;

/** The records that the rules call for. It shares no code with the app. */
class ExpectedRecords {
  events = [];
  /** The unanswered craving that SOS was last opened for. */
  current = null;

  isExpired() {
    const { leftAtMs, timerEndMs } = this.current;
    return leftAtMs !== null && Date.now() >= Math.max(leftAtMs, timerEndMs) + TIMEOUT_MS;
  }

  enterSos() {
    if (this.current && !this.isExpired()) this.current.leftAtMs = null;
  }

  openSos() {
    if (!this.current || this.isExpired()) {
      this.events.push({ at: new Date().toISOString(), smoked: null, endedAt: null });
      this.current = { event: this.events.at(-1), leftAtMs: null, timerEndMs: 0 };
    }
    this.enterSos();
  }

  leaveSos() {
    if (this.current) this.current.leftAtMs ??= Date.now();
  }

  answerQuestion(smoked) {
    const endedAt = this.isExpired() ? null : new Date().toISOString();
    Object.assign(this.current.event, { smoked: Number(smoked), endedAt });
    this.current = null;
  }
}

const isOnSos = (sos) => sos.isOpen && sos.isForeground;
const isOnQuestion = (sos) => sos.isAsking && sos.isForeground;
const isTimerRunning = (expected) => expected.current?.timerEndMs > Date.now();

/** Each step is `[isPossible, applyToApp, applyToExpectedRecords]`. */
const STEPS = {
  open: [(sos) => sos.isForeground && !sos.isOpen, (sos) => sos.openSos(), (expected) => expected.openSos()],
  close: [isOnSos, (sos) => sos.closeSos(), (expected) => expected.leaveSos()],
  background: [(sos) => sos.isForeground, (sos) => sos.enterBackground(), (expected) => expected.leaveSos()],
  foreground: [
    (sos) => !sos.isForeground,
    (sos) => sos.enterForeground(),
    (expected, sos) => sos.isOpen && expected.enterSos(),
  ],
  relaunch: [() => true, (sos) => sos.relaunchApp(), (expected) => expected.leaveSos()],
  tapNotification: [() => true, (sos) => sos.tapNotification(), (expected) => expected.enterSos()],
  startTimer: [
    (sos, expected) => isOnSos(sos) && !isTimerRunning(expected),
    (sos) => sos.app.runAction(startDelayTimer),
    (expected) => (expected.current.timerEndMs = Date.now() + TIMER_MS),
  ],
  stopTimer: [
    (sos, expected) => isOnSos(sos) && isTimerRunning(expected),
    (sos) => sos.app.runAction(stopDelayTimer),
    (expected) => (expected.current.timerEndMs = 0),
  ],
  dismiss: [isOnQuestion, (sos) => sos.dismissQuestion(), () => undefined],
  answerYes: [isOnQuestion, (sos) => sos.answerQuestion(true), (expected) => expected.answerQuestion(true)],
  answerNo: [isOnQuestion, (sos) => sos.answerQuestion(false), (expected) => expected.answerQuestion(false)],
};

const delaySeconds = fc.oneof(fc.constant(1), fc.constantFrom(0, 60, 299, 300, 599, 600, 899, 900, 1860, 25_200));
const sequences = fc.array(fc.tuple(delaySeconds, fc.nat(1000)), { minLength: 10, maxLength: 40 });

test("no sequence of steps yields a false, lost or duplicate record", async () => {
  const executedNames = new Set();
  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const app = await launchWithBackup(buildBackup(), "2027-01-04T12:00:00Z");
      const { databaseFile, notifier } = app.services;
      const sos = new SosDriver(app);
      const expected = new ExpectedRecords();

      for (const [seconds, choice] of sequence) {
        await sos.advanceSeconds(seconds);
        const possibleSteps = Object.entries(STEPS).filter(([, [isPossible]]) => isPossible(sos, expected));
        const [name, [, applyToApp, applyToExpectedRecords]] = possibleSteps[choice % possibleSteps.length];
        executedNames.add(name);
        applyToExpectedRecords(expected, sos);
        await applyToApp(sos);

        expect(databaseFile.selectRows("SELECT at, smoked, endedAt FROM cravingEvents ORDER BY rowid")).toEqual(
          expected.events
        );
        expect("delayTimer" in notifier.scheduled).toBe(isTimerRunning(expected));
        if (!expected.current) expect([sos.isAsking, notifier.delivered]).toEqual([false, []]);
        else if (name === "tapNotification") expect(sos.isAsking).toBe(expected.isExpired());
      }
    }),
    { seed: 20_270_113, numRuns: 80 }
  );
  expect([...executedNames].sort()).toEqual(Object.keys(STEPS).sort());
});
