import { buildFundingSeries } from "@/domain/goalChart";
import { getContribution } from "@/domain/goalContribution";
import { buildLogs, buildPeriod, buildRevision } from "@/test/builders";
import {
  getGoal,
  getJanuaryInstant,
  launchWithCreditTime,
  launchWithGoals,
  listStatuses,
  logQuantity,
} from "@/test/goalSteps";
import { savePreferences } from "../preferenceActions";

function listChartPoints(app, name) {
  const { actual, projected } = buildFundingSeries(app.summary, app.data.goalFunding.projection, getGoal(app, name));
  const formatPoint = ({ date, amount }) => `${date.slice(5)} ${amount}`;
  return { actual: actual.map(formatPoint), projected: projected.map(formatPoint) };
}

async function getNotificationTime(app) {
  await app.runAction(savePreferences, { remindersOn: true });
  return app.services.notifier.scheduled.goalDate?.fireAt;
}

describe("the estimate", () => {
  test("in reduce mode uses today's count once it exceeds the average", async () => {
    const app = await launchWithGoals({ Cake: 4 }, 2, {
      trackingPeriods: [buildPeriod("reduce", "2027-01-01")],
      profileRevisions: [buildRevision({ baselinePerDay: 6, packPrice: 10, dailyTarget: 3 })],
      cigaretteLogs: buildLogs("2027-01-01", 2, { pricePerCig: 0.5 }),
    });
    await logQuantity(app, 1);
    expect(getGoal(app, "Cake").estimate).toMatchObject({ date: "2027-01-03", savingDayCount: 1 });
    await logQuantity(app, 6);
    expect(app.summary.pending).toBe(-50);
    expect(getGoal(app, "Cake").estimate).toMatchObject({ date: "2027-01-05", savingDayCount: 3 });
  });

  test("can be later today, and each goal is reached at its estimated credit", async () => {
    const app = await launchWithCreditTime({ Book: 25.5, Lamp: 8.5 }, "21:30");
    expect(app.data.goalFunding.goals.map(({ estimate }) => estimate)).toEqual([
      { date: "2027-01-04", creditTime: "21:30", savingDayCount: 1 },
      { date: "2027-01-05", creditTime: "21:30", savingDayCount: 2 },
    ]);
    expect(listStatuses(await app.launchAt(getJanuaryInstant(4, "21:29")))).toEqual(["Book open", "Lamp open"]);
    expect(listStatuses(await app.launchAt(getJanuaryInstant(5, "21:29")))).toEqual(["Book reached", "Lamp open"]);
    expect(getGoal(app, "Book").reachedDate).toBe("2027-01-04");
    expect(listStatuses(await app.launchAt(getJanuaryInstant(5, "21:30")))).toEqual(["Book reached", "Lamp reached"]);
  });
});

describe("the notification", () => {
  test("follows the estimated date and the reminders setting", async () => {
    const app = await launchWithGoals({ Book: 51 });
    expect(await getNotificationTime(app)).toBe(getJanuaryInstant(7, "09:00"));
    await app.logCigarette();
    expect(app.services.notifier.scheduled.goalDate.fireAt).toBe(getJanuaryInstant(8, "09:00"));
    await app.runAction(savePreferences, { remindersOn: false });
    expect(app.services.notifier.scheduled.goalDate).toBeUndefined();
  });

  test.each([
    ["07:00", "09:00"],
    ["21:30", "21:30"],
  ])("for a credit at %s is due at %s", async (creditTime, expectedTime) => {
    const app = await launchWithCreditTime({ Book: 51 }, creditTime);
    expect(await getNotificationTime(app)).toBe(getJanuaryInstant(7, expectedTime));
  });

  test("is not scheduled for a contemplator's hypothetical estimate", async () => {
    const app = await launchWithGoals({ Book: 51 }, 4, { trackingPeriods: [buildPeriod("contemplate", "2027-01-01")] });
    expect(getGoal(app, "Book").estimate.date).toBe("2027-01-10");
    expect(await getNotificationTime(app)).toBeUndefined();
  });
});

describe("the chart", () => {
  test("has the funding that each date showed, then the projection up to the estimated date", async () => {
    expect(listChartPoints(await launchWithGoals({ Cake: 10, Book: 30 }), "Book")).toEqual({
      actual: ["01-02 0", "01-03 700", "01-04 1550"],
      projected: ["01-04 1550", "01-05 2400", "01-06 3000"],
    });
  });

  test("of a reached goal ends on the reached date, also after a later slip", async () => {
    const app = await launchWithGoals({ Book: 17 }, 6, { cigaretteLogs: buildLogs("2027-01-03", 30) });
    expect(listChartPoints(app, "Book")).toEqual({ actual: ["01-01 0", "01-02 850", "01-03 1700"], projected: [] });
  });
});

test("a contribution counts only the goal's own days, and its cigarettes at each day's price", async () => {
  const app = await launchWithGoals({ Cake: 8.5, Book: 29.75 }, 7, {
    profileRevisions: [buildRevision(), buildRevision({ effectiveDate: "2027-01-04", packPrice: 34 })],
    cigaretteLogs: buildLogs("2027-01-03", 10),
  });
  expect(getContribution(app.summary, [getGoal(app, "Book")])).toEqual({
    smokeFreeDayCount: 2,
    reducedDayCount: 1,
    unconfirmedDayCount: 0,
    cigaretteCount: 20 + 10 + 10,
  });
});
