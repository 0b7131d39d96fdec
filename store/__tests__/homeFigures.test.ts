import { selectTimedLogs } from "@/db/patternQueries";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/calendar";
import { findNextMilestone, selectHeroLayout, splitDuration } from "@/domain/homeHero";
import { getHourlyPattern, getLoggedAverage } from "@/domain/smokingPattern";
import { buildLogs, buildPeriod } from "@/test/builders";
import {
  buildContemplateHistory,
  buildQuitHistory,
  buildReduceHistory,
  getDayDate,
  getDayInstant,
} from "@/test/homeBuilders";
import { launchWithBackup } from "@/test/TestApp";
import { saveLog } from "../logActions";

function buildSlipHistory(dayNumber, time) {
  return buildQuitHistory({
    cigaretteLogs: buildLogs(getDayDate(dayNumber), 1, { at: getDayInstant(dayNumber, time) }),
  });
}

function buildPlannedQuit(mode) {
  return { trackingPeriods: [buildPeriod(mode, getDayDate(1), getDayDate(4)), buildPeriod("quit", getDayDate(4))] };
}

test.each([
  ["before the quit date", buildQuitHistory(), [0], "countdown"],
  ["before the quit time", buildQuitHistory(), [1, "06:59"], "countdown"],
  ["at the quit time", buildQuitHistory(), [1, "07:00"], "clock"],
  ["with a streak of 1 in the first 24 hours", buildQuitHistory(), [2, "06:59"], "clock"],
  ["after 24 hours", buildQuitHistory(), [2, "07:00"], "streak"],
  ["after an entry before the quit time", buildSlipHistory(1, "06:00"), [1, "07:30"], "clock"],
  ["all day after a slip with an open shield", buildSlipHistory(5, "08:00"), [5, "23:00"], "slip"],
  ["just past midnight after a slip", buildSlipHistory(5, "23:50"), [6, "00:10"], "slip"],
  ["on the morning after a slip with an open shield", buildSlipHistory(5, "23:50"), [6, "08:00"], "streak"],
  ["just after a slip without a shield", buildSlipHistory(1, "09:00"), [1, "11:59"], "slip"],
  ["three hours after a slip without a shield", buildSlipHistory(1, "09:00"), [1, "12:00"], "clock"],
  ["after a shield expired", buildSlipHistory(5, "08:00"), [7], "streak"],
  ["in reduce mode with a quit date", buildReduceHistory(12, [9, 9], buildPlannedQuit("reduce")), [3], "reduce"],
  [
    "in the first 24 hours with a carried streak",
    buildReduceHistory(12, [9, 9, 9], buildPlannedQuit("reduce")),
    [4],
    "clock",
  ],
  ["in contemplate mode", buildContemplateHistory([9]), [2], "contemplate"],
  [
    "in contemplate mode with a quit date",
    buildContemplateHistory([9], buildPlannedQuit("contemplate")),
    [2],
    "countdown",
  ],
])("the hero layout %s", async (_title, backup, now, expectedLayout) => {
  const { data } = await launchWithBackup(backup, getDayInstant(...now));
  expect(selectHeroLayout(data.history.periods, data.summary, Date.now())).toBe(expectedLayout);
});

test("the next milestone advances when its offset is reached, and is null after the last", () => {
  const periods = [buildPeriod("quit", getDayDate(1))];
  const findNextAt = (...now) => findNextMilestone(periods, Date.parse(getDayInstant(...now)));
  expect(findNextAt(1, "07:19")).toMatchObject({ milestone: { key: "pulse" }, remainingMs: MINUTE_MS, percent: 95 });
  expect(findNextAt(1, "07:20")).toMatchObject({ milestone: { key: "oxygen" }, percent: 4 });
  expect(findNextAt(3651)).toBeNull();
});

test.each([
  [59_999, false, "0 minutes"],
  [61_000, true, "1 minutes 1 seconds"],
  [HOUR_MS, false, "1 hours 0 minutes"],
  [2 * DAY_MS + 32 * MINUTE_MS, false, "2 days 0 hours 32 minutes"],
])("splitDuration(%d, %s) is %s", (durationMs, includesSeconds, expectedText) => {
  const parts = splitDuration(durationMs, includesSeconds);
  expect(parts.map(({ value, unit }) => `${value} ${unit}`).join(" ")).toBe(expectedText);
});

test.each([
  ["ignores today", [10, 20, 6], [], 3, null],
  ["has one decimal", [10, 20, 7], [], 4, 12.3],
  ["skips a day without a record", [10, 0, 20, 6], [], 5, 12],
  ["counts a marked day as 0", [10, 0, 20, 6], [{ date: getDayDate(2) }], 5, 9],
  ["uses the last 7 logged days", [20, 20, 8, 8, 8, 8, 8, 8, 8], [], 30, 8],
])("the logged average %s", async (_title, counts, dayMarks, dayNumber, expectedAverage) => {
  const app = await launchWithBackup(buildContemplateHistory(counts, { dayMarks }), getDayInstant(dayNumber, "23:00"));
  expect(getLoggedAverage(app.summary)).toBe(expectedAverage);
});

test("the logged average leaves out the days of a reduce period", async () => {
  const trackingPeriods = [
    buildPeriod("reduce", getDayDate(1), getDayDate(4)),
    buildPeriod("contemplate", getDayDate(4)),
  ];
  const app = await launchWithBackup(buildReduceHistory(5, [5, 5, 5, 18, 18], { trackingPeriods }), getDayInstant(6));
  expect(getLoggedAverage(app.summary)).toBeNull();
});

test("peak hours count quantities, leave out estimates and can span midnight", async () => {
  const app = await launchWithBackup(buildContemplateHistory([5]), getDayInstant(5));
  const saveEntry = (dayNumber, time, values) =>
    app.runAction(saveLog, { dateTime: { date: getDayDate(dayNumber), time }, trigger: null, note: "", ...values });
  await saveEntry(2, "23:30", { quantity: "6", trigger: "alcohol" });
  await saveEntry(3, "01:15", { quantity: "2", trigger: "social" });
  await saveEntry(4, "12:00", { quantity: "30", isEstimate: true });

  const logs = await selectTimedLogs(app.state.database, { firstDate: getDayDate(1), lastDate: getDayDate(4) });
  const { hourlyCounts, peakHours, peakTrigger } = getHourlyPattern(logs);
  expect([hourlyCounts[23], hourlyCounts[0], hourlyCounts[1]]).toEqual([6, 0, 2]);
  expect(peakHours).toEqual([23, 0, 1]);
  expect(peakTrigger).toBe("alcohol");
  expect(getHourlyPattern([])).toBeNull();
});
