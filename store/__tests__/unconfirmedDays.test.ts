import { listDates } from "@/domain/calendar";
import { getSuggestedEstimate } from "@/domain/unconfirmedDays";
import { buildBackup, buildCraving, buildLogs, buildReduceBackup, ONBOARDING_INPUT } from "@/test/builders";
import { launchWithBackup, TestApp } from "@/test/TestApp";
import { saveDayAnswer, undoDayAnswer } from "../dayActions";
import { completeOnboarding } from "../onboardingActions";

const listQuestionDates = (app) => app.summary.dayQuestions.map(({ dates }) => dates);
const answerFirstQuestion = (app, answer) => app.runAction(saveDayAnswer, app.summary.dayQuestions[0].dates, answer);
const buildLoggedBackup = (dates, overrides = {}) =>
  buildReduceBackup(12, { cigaretteLogs: dates.flatMap((date) => buildLogs(date, 10)), ...overrides });

describe("in a reduce period", () => {
  const GAP_DATES = ["2027-01-02", "2027-01-03"];
  const launchWithGap = () => launchWithBackup(buildLoggedBackup(["2027-01-01", "2027-01-04"]), "2027-01-05T14:00:00Z");

  test("days without a record are asked about, and stay out of the lung score", async () => {
    const app = await launchWithGap();
    expect(app.summary).toMatchObject({
      lungScore: 50,
      saved: 2550,
      unconfirmedSaved: 1700,
      dayQuestions: [{ mode: "reduce", dates: GAP_DATES }],
    });
    expect(getSuggestedEstimate(app.summary, GAP_DATES[0])).toBe(10);
  });

  test("None marks the days", async () => {
    const app = await launchWithGap();
    await answerFirstQuestion(app, { type: "smokeFree" });
    expect(app.summary).toMatchObject({
      lungScore: 60,
      saved: 2550,
      unconfirmedSaved: 0,
      smokeFreeDays: 2,
      dayQuestions: [],
    });
  });

  test("a number that is sent twice adds one untimed estimate per day, and can be undone", async () => {
    const app = await launchWithGap();
    const { summary } = app;
    await Promise.all([1, 2].map(() => app.runAction(saveDayAnswer, GAP_DATES, { type: "estimate", quantity: "10" })));
    expect(app.summary).toMatchObject({ saved: 1700, spent: 1700, streakDays: 4, dayQuestions: [] });
    expect(app.summary.days[1]).toMatchObject({ count: 10, lastAt: null, status: "onTarget" });
    await app.runAction(undoDayAnswer, GAP_DATES);
    expect(app.summary).toEqual(summary);
  });

  test("an answer about two absences leaves the logged days between them unchanged", async () => {
    const app = await launchWithBackup(
      buildLoggedBackup(["2027-01-01", ...listDates("2027-01-05", "2027-01-08")]),
      "2027-01-12T10:00:00Z"
    );
    expect(listQuestionDates(app)).toEqual([
      [...listDates("2027-01-02", "2027-01-04"), ...listDates("2027-01-09", "2027-01-11")],
    ]);
    await answerFirstQuestion(app, { type: "estimate", quantity: "20" });
    expect(app.summary).toMatchObject({ saved: 5 * 425, lastSmokedAt: "2027-01-08T09:09:00.000Z" });
  });

  test("without a logged day, the suggestion is the target", async () => {
    expect(getSuggestedEstimate((await launchWithBackup(buildReduceBackup(12))).summary, "2027-01-02")).toBe(12);
  });

  test("a restore 31 days after the export confirms none of those days", async () => {
    const exported = await (
      await launchWithBackup(buildReduceBackup(12, { cigaretteLogs: buildLogs("2027-01-01") }), "2027-01-01T12:00:00Z")
    ).exportJson();
    const app = await launchWithBackup(exported, "2027-02-01T12:00:00Z");
    expect(app.summary).toMatchObject({ saved: 26_308, unconfirmedSaved: 25_500 });
  });
});

describe("in a quit period", () => {
  test.each([
    ["2027-01-11", []],
    ["2027-01-12", [listDates("2027-01-05", "2027-01-11")]],
  ])("a return on %s is asked about only after 7 days away", async (returnDate, expected) => {
    const app = await launchWithBackup();
    expect(listQuestionDates(await app.launchAt(`${returnDate}T10:00:00Z`))).toEqual(expected);
  });

  test("the days between a backdated quit date and its entry are confirmed", async () => {
    const app = await new TestApp().launchAt();
    await app.runAction(completeOnboarding, {
      ...ONBOARDING_INPUT,
      quitDateTime: { date: "2026-06-01", time: "09:00" },
    });
    expect(app.summary).toMatchObject({ streakDays: 217, dayQuestions: [] });
  });

  test("each run has its own question, and a relapse untracks only the rest of its run", async () => {
    const app = await launchWithBackup();
    await app.launchAt("2027-01-15T10:00:00Z");
    await app.launchAt("2027-01-25T10:00:00Z");
    await expect(answerFirstQuestion(app, { type: "relapse", relapseDate: "2027-01-20" })).rejects.toThrow(
      "dateOutsideRun"
    );
    await answerFirstQuestion(app, { type: "relapse", relapseDate: "2027-01-11" });
    expect(app.summary).toMatchObject({
      smokeFreeDays: 20,
      saved: 17_000,
      streakDays: 10,
      unconfirmedSaved: 7650,
      smokeFreeSince: "2027-01-15T00:00:00.000Z",
    });
    expect(listQuestionDates(app)).toEqual([listDates("2027-01-16", "2027-01-24")]);
  });

  test("a backup keeps its open question, and the days since the export become another", async () => {
    const source = await (await launchWithBackup()).launchAt("2027-01-15T10:00:00Z");
    const app = await launchWithBackup(await source.exportJson(), "2027-01-25T10:00:00Z");
    expect(listQuestionDates(app)).toEqual([
      listDates("2027-01-05", "2027-01-14"),
      listDates("2027-01-16", "2027-01-24"),
    ]);
  });

  test("a version 1 backup confirms the days up to its newest record", async () => {
    const app = await launchWithBackup(
      buildBackup({ cravingEvents: [buildCraving("2027-01-15T10:00:00.000Z")] }),
      "2027-01-25T10:00:00Z"
    );
    expect(listQuestionDates(app)).toEqual([listDates("2027-01-16", "2027-01-24")]);
  });
});
