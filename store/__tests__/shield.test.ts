import { findSlipRunStart } from "@/domain/checkIns";
import { buildBackup, buildCompletedShield, buildLogs, REFLECTION } from "@/test/builders";
import { launchWithBackup, setNow } from "@/test/TestApp";
import { setDayMark, undoLastLog } from "../logActions";
import { saveShieldProgress } from "../shieldActions";

const ALL_DONE = { breathingDone: true, walkDone: true, reflection: REFLECTION };

test("an attempt survives a further log, and is deleted when its date stops being a slip", async () => {
  const app = await launchWithBackup();
  await app.logCigarette();
  await app.runAction(saveShieldProgress, "2027-01-04", ALL_DONE);
  await app.logCigarette();
  expect(app.summary.today.status).toBe("shielded");
  await Promise.all([app.runAction(undoLastLog), app.runAction(undoLastLog), app.runAction(undoLastLog)]);
  expect(await app.exportJson()).toMatchObject({ shieldAttempts: [], cigaretteLogs: [] });
});

test("a shield cannot be completed after its deadline", async () => {
  const app = await launchWithBackup(buildBackup({ cigaretteLogs: buildLogs("2027-01-03") }));
  setNow("2027-01-05T00:00:00Z");
  await expect(app.runAction(saveShieldProgress, "2027-01-03", ALL_DONE)).rejects.toMatchObject({
    code: "shieldUnavailable",
  });
});

test("a slip past the limit withdraws yesterday's offer", async () => {
  const cigaretteLogs = [...buildLogs("2027-01-02"), ...buildLogs("2027-01-03")];
  const app = await launchWithBackup(
    buildBackup({ cigaretteLogs, shieldAttempts: [buildCompletedShield("2027-01-02")] })
  );
  expect(app.summary.shieldableDates).toEqual(["2027-01-03"]);
  await app.logCigarette();
  expect(app.summary.days.map((day) => day.shieldDenial)).toEqual([null, null, "monthlyLimit", "monthlyLimit"]);
});

test("each slip without an offer has a reason, and three in a row form a run", async () => {
  const app = await launchWithBackup(
    buildBackup({ cigaretteLogs: [...buildLogs("2027-01-02"), ...buildLogs("2027-01-03")] })
  );
  expect(findSlipRunStart(app.summary)).toBeNull();
  await app.logCigarette();
  expect(app.summary.days.map((day) => day.shieldDenial)).toEqual([null, "tooLongAgo", "noStreak", "noStreak"]);
  expect(findSlipRunStart(app.summary)).toBe("2027-01-02");
});

test("only logs before the quit time leave a day markable", async () => {
  const app = await launchWithBackup(buildBackup(), "2027-01-01T12:00:00Z");
  await app.logCigarette("2027-01-01", "06:59");
  expect((await app.runAction(setDayMark, true)).summary.today.status).toBe("smokeFree");
  await app.logCigarette("2027-01-01", "07:00");
  await expect(app.runAction(setDayMark, true)).rejects.toMatchObject({ code: "dayHasLogs" });
});
