/** Histories for Home's tests. Each begins on 1 January 2027, which is day 1, and the app was opened every day. */
import { addDays } from "@/domain/calendar";
import { buildBackup, buildContemplateBackup, buildCurrentBackup, buildLogs, buildReduceBackup } from "./builders";

const LOG_HOURS = [8, 19, 20, 13, 21, 10, 19, 16, 20, 8, 12, 21, 18, 14, 22, 9, 17, 20, 11, 15];

export function getDayDate(dayNumber) {
  return addDays("2027-01-01", dayNumber - 1);
}

export function getDayInstant(dayNumber, time = "12:00") {
  return `${getDayDate(dayNumber)}T${time}:00.000Z`;
}

/** Builds `counts[index]` entries on day `firstDayNumber + index`. Those from 19:00 have the trigger coffee. */
export function buildDailyLogs(counts, firstDayNumber = 1) {
  return counts.flatMap((count, index) =>
    LOG_HOURS.slice(0, count).flatMap((hour) =>
      buildLogs(getDayDate(firstDayNumber + index), 1, {
        at: getDayInstant(firstDayNumber + index, `${String(hour).padStart(2, "0")}:10`),
        trigger: hour >= 19 ? "coffee" : null,
      })
    )
  );
}

/** The quit time, and so the credit time, is 07:00. */
export function buildQuitHistory(overrides = {}) {
  return buildCurrentBackup(buildBackup(overrides), { creditTime: "07:00" });
}

export function buildReduceHistory(dailyTarget, counts, overrides = {}) {
  return buildCurrentBackup(buildReduceBackup(dailyTarget, { cigaretteLogs: buildDailyLogs(counts), ...overrides }));
}

export function buildContemplateHistory(counts, overrides = {}) {
  return buildCurrentBackup(buildContemplateBackup({ cigaretteLogs: buildDailyLogs(counts), ...overrides }));
}
