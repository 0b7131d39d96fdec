import type { DayRecord, History, Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { listDates } from "./calendar";
import { createDayRecord } from "./dayStatus";
import { getLungScore, getRecentAverage } from "./lungScore";
import { CompensatedSum, getBaselineCost, toMinorUnits } from "./money";
import { isDateInPeriod } from "./periods";
import { getSavedAmount, SavingsAccumulator } from "./savings";
import { StreakAccumulator } from "./streak";

function getFirstDate(history: History, today: LocalDate): LocalDate {
  const dates = [history.periods[0].startDate, ...history.dayTotals.keys(), ...history.markedDates];
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), today);
}

function getSpentAmount(history: History): number {
  const spent = new CompensatedSum();
  history.dayTotals.forEach((total) => spent.addValue(total.cost));
  return spent.total;
}

/** Derives every figure in one pass over the dates up to `today`. */
export function summarizeHistory(history: History, today: LocalDate): Summary {
  const { currency, periods, revisions, shieldAttempts } = history;
  const shieldedDates = new Set(
    shieldAttempts.filter((attempt) => attempt.completedDate).map((attempt) => attempt.slipDate)
  );
  const streak = new StreakAccumulator(history, today);
  const money = new SavingsAccumulator();
  const cigarettes = new SavingsAccumulator();
  const days: DayRecord[] = [];
  let [periodIndex, revisionIndex, smokeFreeDays, shieldedDays] = [0, 0, 0, 0];

  for (const date of listDates(getFirstDate(history, today), today)) {
    while (periodIndex + 1 < periods.length && periods[periodIndex + 1].startDate <= date) periodIndex++;
    while (revisionIndex + 1 < revisions.length && revisions[revisionIndex + 1].effectiveDate <= date) revisionIndex++;
    const period = isDateInPeriod(date, periods[periodIndex]) ? periods[periodIndex] : null;
    const revision = revisions[revisionIndex];
    const isToday = date === today;

    const day = createDayRecord(history, { date, period, revision, isToday, isShielded: shieldedDates.has(date) });
    streak.addDay(day);
    money.addDay(period, isToday, getBaselineCost(revision), day.cost);
    cigarettes.addDay(period, isToday, revision.baselinePerDay, day.count);
    day.carriedAmount = money.carriedAmount;
    day.periodBalance = money.periodBalance;
    if (day.status === "smokeFree") smokeFreeDays++;
    if (day.status === "shielded") shieldedDays++;
    days.push(day);
  }

  const todayRecord = days[days.length - 1];
  const saved = toMinorUnits(getSavedAmount(money), currency);
  return {
    currency,
    days,
    today: todayRecord,
    mode: todayRecord.period?.mode ?? null,
    streakDays: streak.streakDays,
    shieldedDaysInStreak: streak.shieldedDaysInStreak,
    longestStreakDays: streak.longestStreakDays,
    smokeFreeDays,
    shieldableDates: streak.shieldableDays.map((day) => day.date),
    saved,
    periodSaved: toMinorUnits(Math.max(0, money.periodBalance), currency),
    pending: toMinorUnits(money.amountAtMidnight, currency) - saved,
    spent: toMinorUnits(getSpentAmount(history), currency),
    cigarettesNotSmoked: Math.round(getSavedAmount(cigarettes)),
    recentAverage: getRecentAverage(days, days.length - 1, todayRecord.period),
    lungScore: getLungScore(days, smokeFreeDays + shieldedDays),
  };
}
