import type { History } from "@/types/history";
import type { Instant, LocalDate, PeriodPlan, ProfileRevision, SmokingHabit } from "@/types/model";
import { addDays, toLocalDate } from "./calendar";
import { getPricePerCigarette } from "./money";
import { appendPeriod, findPeriod, moveLatestPeriod, truncatePeriods } from "./periods";
import { editRevisions, findRevision, getChangedHabitValues, reviseFromDate } from "./revisions";

export type HabitChangeScope = "fromToday" | "correction";

export type ProfileChange =
  | { type: "habit"; habit: SmokingHabit; scope: HabitChangeScope }
  | { type: "target"; dailyTarget: number }
  | { type: "correctQuitDate"; quitAt: Instant }
  /** With `relapseDate`, earlier periods end there: the user smoked from that date without logging. */
  | { type: "newPeriod"; plan: PeriodPlan; relapseDate?: LocalDate };

/** Sets the price snapshot of the logs dated in `[startDate, endDate)`. */
export interface Repricing {
  startDate: LocalDate;
  endDate: LocalDate;
  pricePerCig: number;
}

export interface ProfileChangeResult {
  history: History;
  repricing?: Repricing;
}

function repriceHistory(history: History, { startDate, endDate, pricePerCig }: Repricing): History {
  const dayTotals = new Map(history.dayTotals);
  for (const [date, total] of history.dayTotals) {
    if (date >= startDate && date < endDate) dayTotals.set(date, { ...total, cost: total.count * pricePerCig });
  }
  return { ...history, dayTotals };
}

function changeHabit(
  history: History,
  habit: SmokingHabit,
  scope: HabitChangeScope,
  today: LocalDate
): ProfileChangeResult {
  const current = findRevision(history.revisions, today);
  const values = getChangedHabitValues(current, habit);
  if (Object.keys(values).length === 0) return { history };
  if (scope === "fromToday" && current.effectiveDate < today) {
    return { history: { ...history, revisions: reviseFromDate(history.revisions, today, values) } };
  }

  const edited = { ...history, revisions: editRevisions(history.revisions, today, values) };
  if (values.packPrice === undefined && values.perPack === undefined) return { history: edited };
  const index = history.revisions.indexOf(current);
  const repricing = {
    startDate: index === 0 ? "0000-01-01" : current.effectiveDate,
    endDate: history.revisions[index + 1]?.effectiveDate ?? "9999-12-31",
    pricePerCig: getPricePerCigarette(edited.revisions[index]),
  };
  return { history: repriceHistory(edited, repricing), repricing };
}

/** A target that today's count already exceeds starts tomorrow. */
export function getTargetStartDate(history: History, dailyTarget: number, today: LocalDate): LocalDate {
  return (history.dayTotals.get(today)?.count ?? 0) > dailyTarget ? addDays(today, 1) : today;
}

function changeTarget(history: History, dailyTarget: number, today: LocalDate): ProfileRevision[] {
  // A target left from an earlier reduce period must not apply while the new one waits for tomorrow.
  const hasStaleTarget =
    findPeriod(history.periods, today)?.mode !== "reduce" &&
    findRevision(history.revisions, today).dailyTarget !== null;
  const revisions = hasStaleTarget
    ? reviseFromDate(history.revisions, today, { dailyTarget: null })
    : history.revisions;
  return reviseFromDate(revisions, getTargetStartDate(history, dailyTarget, today), { dailyTarget });
}

/** `periodId` identifies the period that a "newPeriod" change adds. */
export function applyProfileChange(
  history: History,
  change: ProfileChange,
  today: LocalDate,
  periodId: string
): ProfileChangeResult {
  switch (change.type) {
    case "habit":
      return changeHabit(history, change.habit, change.scope, today);
    case "target":
      return { history: { ...history, revisions: changeTarget(history, change.dailyTarget, today) } };
    case "correctQuitDate":
      return { history: { ...history, periods: moveLatestPeriod(history.periods, change.quitAt) } };
    case "newPeriod": {
      const { mode, startAt, dailyTarget } = change.plan;
      const earlier = change.relapseDate ? truncatePeriods(history.periods, change.relapseDate) : history.periods;
      const startDate = mode === "quit" ? toLocalDate(startAt) : today;
      const periods = appendPeriod(earlier, { id: periodId, mode, startAt, startDate, endDate: null });
      const revisions = dailyTarget === null ? history.revisions : changeTarget(history, dailyTarget, today);
      return { history: { ...history, periods, revisions } };
    }
  }
}

/** False for a change that only looks ahead. Such a change never takes a reached goal back. */
export function isCorrection(change: ProfileChange, today: LocalDate): boolean {
  return change.type !== "newPeriod" || (change.relapseDate ?? toLocalDate(change.plan.startAt)) < today;
}
