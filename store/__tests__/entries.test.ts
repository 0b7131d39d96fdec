import { buildContemplateBackup, buildReduceBackup } from "@/test/builders";
import { launchWithBackup } from "@/test/TestApp";
import { restoreLog, saveLog, undoLastLog } from "../logActions";

const buildInput = (overrides = {}) => ({ dateTime: null, trigger: null, note: "", ...overrides });

test("six cigarettes are one entry, which is edited and undone as one", async () => {
  const app = await launchWithBackup(buildReduceBackup(10));
  const { undoableLog } = await app.runAction(saveLog, buildInput({ quantity: " 6 " }));
  await app.runAction(saveLog, buildInput({ trigger: "social" }), undoableLog.id);
  expect(app.summary).toMatchObject({ today: { count: 6 }, spent: 255 });
  await app.runAction(undoLastLog);
  expect(app.summary).toMatchObject({ today: { count: 0 }, spent: 0 });
});

test("a re-dated entry leaves its earlier date", async () => {
  const app = await launchWithBackup();
  const { undoableLog } = await app.logCigarette();
  await app.runAction(saveLog, buildInput({ dateTime: { date: "2027-01-02", time: "10:00" } }), undoableLog.id);
  expect(app.summary.days.map((day) => day.count)).toEqual([0, 1, 0, 0]);
});

test("an estimate has no time of day or trigger", async () => {
  const app = await launchWithBackup(buildContemplateBackup());
  await app.runAction(
    saveLog,
    buildInput({ dateTime: { date: "2027-01-02", time: "10:00" }, quantity: "15", isEstimate: true, trigger: "coffee" })
  );
  expect(app.summary).toMatchObject({ lastSmokedAt: null, spent: 638 });
  expect((await app.exportJson()).cigaretteLogs).toMatchObject([{ quantity: 15, isEstimate: true, trigger: null }]);
});

test("putting an entry back twice restores it once", async () => {
  const app = await launchWithBackup();
  await app.logCigarette();
  const log = await app.runAction(undoLastLog);
  await Promise.all([app.runAction(restoreLog, log), app.runAction(restoreLog, log)]);
  expect(app.summary.today.count).toBe(1);
});

test.each([
  ["numberNotPositive", { quantity: "0" }],
  ["numberTooLarge", { quantity: "201" }],
  ["numberNotInteger", { quantity: "1,5" }],
  ["logTooEarly", { dateTime: { date: "1927-01-04", time: "10:00" } }],
  ["logInFuture", { dateTime: { date: "2027-01-04", time: "14:01" } }],
])("an entry is refused with %s", async (code, overrides) => {
  const app = await launchWithBackup();
  await expect(app.runAction(saveLog, buildInput(overrides))).rejects.toMatchObject({ code });
});
