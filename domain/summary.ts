import type { History, Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { createCheckpoint, isCheckpointValid, resumeFromCheckpoint, type Checkpoint } from "./checkpoint";
import { getLungScore, getRecentAverage } from "./lungScore";
import { CompensatedSum, toMinorUnits } from "./money";
import { getSavedAmount } from "./savings";

const checkpointsBySummary = new WeakMap<Summary, Checkpoint>();

function getSpentAmount(history: History): number {
  const spent = new CompensatedSum();
  history.dayTotals.forEach((total) => spent.addValue(total.cost));
  return spent.total;
}

/**
 * Derives every figure in one pass over the dates up to `today`. `previous` never changes the result: it lets the
 * pass skip the dates before yesterday when their facts are the same.
 */
export function summarizeHistory(history: History, today: LocalDate, previous?: Summary): Summary {
  const cached = previous && checkpointsBySummary.get(previous);
  const checkpoint = cached && isCheckpointValid(cached, history, today) ? cached : createCheckpoint(history, today);
  const { days, streak, money, cigarettes, smokeFreeDays, shieldedDays } = resumeFromCheckpoint(checkpoint, history);

  const { currency } = history;
  const todayRecord = days[days.length - 1];
  const saved = toMinorUnits(getSavedAmount(money), currency);
  const summary: Summary = {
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
  checkpointsBySummary.set(summary, checkpoint);
  return summary;
}
