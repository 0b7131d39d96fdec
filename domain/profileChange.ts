import type { History } from "@/types/history";
import type { Approach, Instant, LocalDate, SmokingHabit } from "@/types/model";
import { toLocalDate } from "./calendar";
import { getFirstDate } from "./dayStatus";
import { appendPeriod, createPeriod, moveLatestPeriod, resolvePeriods } from "./periods";
import { correctPrice, removePrice, setBaselineFrom, startPrice, type PriceListChange, type Repricing } from "./prices";
import { changeTarget } from "./targets";

export type HabitChangeScope = "fromToday" | "correction";

export type ProfileChange =
  /** A correction edits the price that applies on `date`, which defaults to today. */
  | { type: "habit"; habit: SmokingHabit; scope: HabitChangeScope; date?: LocalDate }
  | { type: "removePrice"; effectiveDate: LocalDate }
  | { type: "target"; dailyTarget: number }
  | { type: "correctQuitDate"; quitAt: Instant }
  /** With `relapseDate`, the current attempt ends there: the user smoked from that date without logging. */
  | { type: "newPeriod"; approach: Approach; relapseDate?: LocalDate; baselinePerDay?: number };

/** The lists that a change replaces. */
type ListChanges = Partial<Pick<History, "storedPeriods" | "targets"> & PriceListChange>;

function getListChanges(history: History, change: ProfileChange, now: Instant, periodId: string): ListChanges {
  const { prices, storedPeriods } = history;
  const today = toLocalDate(now);
  switch (change.type) {
    case "habit":
      return change.scope === "fromToday" && getFirstDate(history, today) < today
        ? startPrice(prices, now, change.habit)
        : correctPrice(prices, change.date ?? today, change.habit);
    case "removePrice":
      return removePrice(prices, change.effectiveDate);
    case "target":
      return { targets: changeTarget(history, change.dailyTarget, today) };
    case "correctQuitDate":
      return { storedPeriods: moveLatestPeriod(storedPeriods, change.quitAt) };
    case "newPeriod": {
      const { approach, relapseDate, baselinePerDay } = change;
      const period = createPeriod(periodId, approach, today);
      return {
        storedPeriods: appendPeriod(storedPeriods, period, relapseDate),
        targets: approach.dailyTarget === null ? history.targets : changeTarget(history, approach.dailyTarget, today),
        prices: baselinePerDay === undefined ? prices : setBaselineFrom(prices, period.startDate, baselinePerDay),
      };
    }
  }
}

/**
 * `periodId` identifies the period that a "newPeriod" change adds. The caller applies `repricing` to the stored
 * entries, and loads `dayTotals` and `quitDateLogs` again.
 */
export function applyProfileChange(
  history: History,
  change: ProfileChange,
  now: Instant,
  periodId: string
): { history: History; repricing?: Repricing } {
  const { repricing, ...lists } = getListChanges(history, change, now, periodId);
  const periods = lists.storedPeriods ? resolvePeriods(lists.storedPeriods) : history.periods;
  return { history: { ...history, ...lists, periods }, repricing };
}
