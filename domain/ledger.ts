import type { DayRecord, Summary } from "@/types/history";
import type { LocalDate, MinorUnits } from "@/types/model";
import { getStartOfMonth } from "./calendar";
import { getFundedAmount, type GoalAllocation } from "./goals";
import { toMinorUnits } from "./money";
import { isSavingPeriod } from "./periods";
import { getChangedHabitValues } from "./revisions";
import { getSavedAmount } from "./savings";

export interface LedgerEntry {
  kind: "day" | "today" | "floor" | "periodStart" | "newAttempt" | "revision";
  day: DayRecord;
  /** The difference of the rounded running totals, so that all amounts sum to Saved. */
  amount: MinorUnits;
  savedBefore: MinorUnits;
  savedAfter: MinorUnits;
}

export interface LedgerMonth {
  month: LocalDate;
  total: MinorUnits;
  entries: LedgerEntry[];
}

function listEntries({ days, today, currency }: Summary): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  let [runningTotal, saved, hasQuitBefore] = [0, 0, false];
  const addEntry = (kind: LedgerEntry["kind"], day: DayRecord, nextTotal = runningTotal, nextSaved = saved): void => {
    entries.push({ kind, day, amount: nextTotal - runningTotal, savedBefore: saved, savedAfter: nextSaved });
    runningTotal = nextTotal;
    saved = nextSaved;
  };

  days.forEach((day, index) => {
    if (!isSavingPeriod(day.period)) return;
    const isQuit = day.period?.mode === "quit";
    const previous: DayRecord | undefined = days[index - 1];
    if (previous?.period !== day.period) {
      addEntry(isQuit && hasQuitBefore ? "newAttempt" : "periodStart", day);
      hasQuitBefore ||= isQuit;
    } else if (
      previous.revision !== day.revision &&
      Object.keys(getChangedHabitValues(previous.revision, day.revision)).length > 0
    ) {
      addEntry("revision", day);
    }

    const unflooredTotal = toMinorUnits(day.carriedAmount + day.periodBalance, currency);
    addEntry(day === today ? "today" : "day", day, unflooredTotal, toMinorUnits(getSavedAmount(day), currency));
    if (days[index + 1]?.period !== day.period && runningTotal < saved) addEntry("floor", day, saved);
  });
  return entries;
}

/** Itemizes Saved by month and day, newest first. */
export function buildLedger(summary: Summary): LedgerMonth[] {
  const months: LedgerMonth[] = [];
  for (const entry of listEntries(summary).reverse()) {
    let current = months.at(-1);
    if (!current || entry.day.date < current.month) {
      current = { month: getStartOfMonth(entry.day.date), total: 0, entries: [] };
      months.push(current);
    }
    current.total += entry.amount;
    current.entries.push(entry);
  }
  return months;
}

/** Returns the goals whose funding `entry` changed, in funding order. */
export function findFundedGoals(entry: LedgerEntry, allocations: GoalAllocation[]): GoalAllocation[] {
  return allocations.filter(
    (allocation) => getFundedAmount(allocation, entry.savedBefore) !== getFundedAmount(allocation, entry.savedAfter)
  );
}
