import type { History } from "@/types/history";
import type { CigaretteLog, Instant, LocalDate } from "@/types/model";
import { toLocalDate } from "./calendar";
import { summarizeHistory } from "./summary";

/** Returns the streak that a log at `at` would leave. `movedLog` is the existing log that it would replace. */
export function previewStreakWithLog(history: History, today: LocalDate, at: Instant, movedLog?: CigaretteLog): number {
  const dayTotals = new Map(history.dayTotals);
  const source = movedLog && dayTotals.get(movedLog.localDate);
  if (source?.count === 1) dayTotals.delete(source.date);
  else if (source) dayTotals.set(source.date, { ...source, count: source.count - 1 });

  const date = toLocalDate(at);
  const { count = 0, cost = 0, lastAt = at } = dayTotals.get(date) ?? {};
  dayTotals.set(date, { date, count: count + 1, cost, lastAt: at > lastAt ? at : lastAt });
  return summarizeHistory({ ...history, dayTotals }, today).streakDays;
}
