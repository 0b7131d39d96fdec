import type { DayRecord, History } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { createDayRecord } from "./dayStatus";
import { getBaselineCost } from "./money";
import { isDateInPeriod } from "./periods";
import { SavingsAccumulator } from "./savings";
import { getShieldedDates } from "./shield";
import { StreakAccumulator } from "./streak";

/** The state of the pass over a history after the last of `days`. */
export interface RunningTotals {
  days: DayRecord[];
  streak: StreakAccumulator;
  money: SavingsAccumulator;
  cigarettes: SavingsAccumulator;
  smokeFreeDays: number;
  shieldedDays: number;
}

/** Folds consecutive `dates`. They continue from `start`, which is not modified. */
export function accumulateDates(
  history: History,
  dates: LocalDate[],
  today: LocalDate,
  start?: RunningTotals
): RunningTotals {
  const { periods, revisions } = history;
  const shieldedDates = getShieldedDates(history.shieldAttempts);
  const streak = new StreakAccumulator(history, today, start?.streak);
  const money = start?.money.clone() ?? new SavingsAccumulator();
  const cigarettes = start?.cigarettes.clone() ?? new SavingsAccumulator();
  const days = start?.days.slice() ?? [];
  let { smokeFreeDays = 0, shieldedDays = 0 } = start ?? {};
  let [periodIndex, revisionIndex] = [0, 0];

  for (const date of dates) {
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
  return { days, streak, money, cigarettes, smokeFreeDays, shieldedDays };
}
