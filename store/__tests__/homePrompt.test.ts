import { EARLY_DAY_COUNT } from "@/domain/achievements";
import { selectHomePrompt } from "@/domain/homePrompt";
import { findSetupOffer } from "@/domain/setupOffers";
import { TARGET_OFFER_KEY } from "@/domain/targetOffer";
import { dailyNotes } from "@/i18n/en/dailyNotes";
import { buildBackup, buildCompletedShield, buildPeriod } from "@/test/builders";
import {
  buildContemplateHistory,
  buildDailyLogs,
  buildQuitHistory,
  buildReduceHistory,
  getDayDate,
  getDayInstant,
} from "@/test/homeBuilders";
import { launchWithBackup } from "@/test/TestApp";
import { setDayMark } from "../dayActions";
import { dismissPrompts, savePreferences } from "../preferenceActions";
import { changeProfile } from "../profileActions";

const WEEK_ON_TARGET = [12, 10, 11, 9, 12, 8, 10];

function getPrompt(app) {
  return selectHomePrompt(app.data, Date.now());
}

/** Dismisses prompts until one has no key, and returns the type of each. */
async function drainPrompts(app) {
  const prompt = getPrompt(app);
  if (!prompt?.key) return prompt ? [prompt.type] : [];
  await app.runAction(dismissPrompts, [prompt.key]);
  return [prompt.type, ...(await drainPrompts(app))];
}

function buildSlips(dayNumbers, shieldedDayNumbers = []) {
  return {
    cigaretteLogs: [...shieldedDayNumbers, ...dayNumbers].flatMap((dayNumber) => buildDailyLogs([1], dayNumber)),
    shieldAttempts: shieldedDayNumbers.map((dayNumber) => buildCompletedShield(getDayDate(dayNumber))),
  };
}

describe("priority", () => {
  const plannedQuit = {
    trackingPeriods: [buildPeriod("reduce", getDayDate(1), getDayDate(20)), buildPeriod("quit", getDayDate(20))],
  };
  const checkedMilestone = { milestoneChecks: [{ key: "senses", checkedAt: getDayInstant(3, "08:00") }] };

  test.each([
    ["one minute before the quit time", buildQuitHistory(), [1, "06:59"], ["preparation"]],
    [
      "at a planned quit time",
      buildQuitHistory({ profile: { createdAt: getDayInstant(0) } }),
      [1, "07:00"],
      ["quitStart", "dailyNote"],
    ],
    ["after three milestones on day 1", buildQuitHistory(), [1, "20:00"], ["quitStart", "milestone", "dailyNote"]],
    ["with a streak threshold and a milestone", buildQuitHistory(), [4], ["streak", "milestone", "dailyNote"]],
    ["with the milestone already checked", buildQuitHistory(checkedMilestone), [3], ["dailyNote"]],
    ["two days after an early achievement", buildQuitHistory(), [10], ["dailyNote"]],
    ["on day 28", buildQuitHistory(), [28], ["dailyNote"]],
    ["on day 29", buildQuitHistory(), [29], ["milestone"]],
    ["five days after a streak of 100", buildQuitHistory(), [105], ["streak"]],
    ["ten days after a streak of 100", buildQuitHistory(), [110], []],
    ["with an open shield and unconfirmed days", buildBackup(buildSlips([15])), [15], ["shieldOffer"]],
    ["with unconfirmed days and an achievement", buildBackup(), [15], ["dayQuestion"]],
    ["after a slip on day 1", buildQuitHistory(buildSlips([1])), [1, "20:00"], ["shieldDenial", "dailyNote"]],
    ["with a milestone that a slip made untrue", buildQuitHistory(buildSlips([], [2])), [3], ["dailyNote"]],
    ["after a shield expired", buildQuitHistory(buildSlips([10])), [12], ["shieldExpired", "dailyNote"]],
    ["after three slip days", buildQuitHistory(buildSlips([10, 11, 12])), [12], ["slipRun", "dailyNote"]],
    ["after a week on target", buildReduceHistory(12, WEEK_ON_TARGET), [8], ["streak", "lowerTarget"]],
    [
      "after a week on target with a quit date",
      buildReduceHistory(12, WEEK_ON_TARGET, plannedQuit),
      [8],
      ["streak", "preparation"],
    ],
    ["in contemplate mode", buildContemplateHistory([15, 16, 14]), [4], []],
  ])("%s", async (_title, backup, now, expectedTypes) => {
    const app = await launchWithBackup(backup, getDayInstant(...now));
    expect(await drainPrompts(app)).toEqual(expectedTypes);
  });

  test("the monthly limit is explained ahead of an unconfirmed-day question", async () => {
    const app = await launchWithBackup(buildBackup(buildSlips([], [3, 5])), getDayInstant(20));
    await app.logCigarette();
    expect(getPrompt(app)).toMatchObject({ denial: "monthlyLimit" });
    expect(await drainPrompts(app)).toEqual(["shieldDenial", "dayQuestion"]);
  });
});

describe("streak achievements", () => {
  test("one that a mark reached does not return after midnight, and returns for a later streak", async () => {
    const app = await launchWithBackup(buildQuitHistory(), getDayInstant(3));
    await app.runAction(setDayMark, true);
    expect(getPrompt(app)).toMatchObject({ type: "streak", dayCount: 3 });
    await drainPrompts(app);
    await app.launchAt(getDayInstant(4, "06:00"));
    expect(getPrompt(app).type).toBe("dailyNote");
    await app.logCigarette();
    await app.launchAt(getDayInstant(8, "06:00"));
    expect(await drainPrompts(app)).toEqual(["shieldExpired", "streak", "dailyNote"]);
  });

  test("a dismissal stored under a clock that ran ahead does not hide one", async () => {
    const app = await launchWithBackup(buildQuitHistory(), getDayInstant(36));
    expect(await drainPrompts(app)).toEqual(["streak"]);
    await app.launchAt(getDayInstant(31));
    expect(getPrompt(app)).toMatchObject({ type: "streak", dayCount: 30 });
  });
});

describe("the target offer", () => {
  test.each([
    [20, { type: "lowerTarget", suggestedTarget: 16 }],
    [12, { type: "lowerTarget", suggestedTarget: 10 }],
    [6, { type: "lowerTarget", suggestedTarget: 5 }],
    [5, { type: "quitInvitation" }],
  ])("follows a week at a target of %d", async (target, expectedOffer) => {
    const app = await launchWithBackup(buildReduceHistory(target, Array(9).fill(5)), getDayInstant(10));
    expect(getPrompt(app)).toMatchObject(expectedOffer);
  });

  test.each([
    ["six days on target", [13, 13, 13, 9, 9, 9, 9, 9, 9], []],
    ["an unconfirmed day", [9, 9, 9, 9, 0, 9, 9, 9, 9], ["dayQuestion"]],
    ["going over today", [9, 9, 9, 9, 9, 9, 9, 9, 9, 13], ["shieldOffer"]],
  ])("does not follow %s", async (_title, counts, expectedTypes) => {
    const app = await launchWithBackup(buildReduceHistory(12, counts), getDayInstant(10, "23:00"));
    expect(await drainPrompts(app)).toEqual(expectedTypes);
  });

  test.each([
    ["declined", (app) => app.runAction(dismissPrompts, [TARGET_OFFER_KEY]), 10],
    ["accepted", (app) => app.runAction(changeProfile, { type: "target", dailyTarget: 10 }), 8],
  ])("returns a week after it was %s", async (_title, answerOffer, suggestedTarget) => {
    const app = await launchWithBackup(buildReduceHistory(12, Array(16).fill(8)), getDayInstant(10, "23:00"));
    await answerOffer(app);
    expect(getPrompt(app)).toBeNull();
    expect(getPrompt(await app.launchAt(getDayInstant(16)))).toBeNull();
    expect(getPrompt(await app.launchAt(getDayInstant(17)))).toMatchObject({ suggestedTarget });
  });
});

test("a setup offer is the prompt for an hour, and ends when it is set, dismissed or 2 days old", async () => {
  const app = await launchWithBackup(buildQuitHistory(), getDayInstant(1, "07:00"));
  const findOfferAt = (...now) => findSetupOffer(app.data, Date.parse(getDayInstant(...now)));
  expect(getPrompt(app).type).toBe("setup");
  expect(findOfferAt(1, "08:00")).toEqual({ name: "reasonOffer", hasPriority: false });
  expect(findOfferAt(3, "07:00")).toBeNull();
  await app.runAction(savePreferences, { quitReason: "For my health." });
  expect(findOfferAt(1, "07:59")).toEqual({ name: "reminderOffer", hasPriority: true });
  await app.runAction(dismissPrompts, ["reminderOffer"]);
  expect(await drainPrompts(app)).toEqual(["quitStart", "dailyNote"]);
});

test("each early day has a numbered note of two sentences", () => {
  expect(dailyNotes).toHaveLength(EARLY_DAY_COUNT);
  dailyNotes.forEach(({ title, body }, index) => {
    expect(title).toMatch(new RegExp(`^Day ${index + 1}\\b`));
    expect(body.match(/\./g)).toHaveLength(2);
  });
});
