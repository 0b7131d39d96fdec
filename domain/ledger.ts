import type { DayRecord, Summary } from "@/types/history";
import type { LocalDate, MinorUnits } from "@/types/model";
import { getStartOfMonth } from "./calendar";
import { getFundedAmount, type GoalAllocation } from "./goals";
import { toMinorUnits } from "./money";
import { isSavingPeriod } from "./periods";
import { isSameHabit } from "./prices";
import { getSavedAmount } from "./savings";

export interface LedgerEntry {
  kind: "day" | "today" | "floor" | "periodStart" | "newAttempt" | "priceChange";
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

/** Returns the change that takes effect on `days[index]`, which is in a saving period, or null when none does. */
function getChangeKind(days: DayRecord[], index: number): LedgerEntry["kind"] | null {
  const { period, price } = days[index];
  const previous: DayRecord | undefined = days[index - 1];
  if (previous?.period !== period) {
    const isInQuitPeriod = (day: DayRecord): boolean => day.period?.mode === "quit";
    return period?.mode === "quit" && days.findIndex(isInQuitPeriod) < index ? "newAttempt" : "periodStart";
  }
  return isSameHabit(previous.price, price) ? null : "priceChange";
}

/** Returns the entries of `days[index]`, newest first. */
function listDayEntries({ days, today, currency }: Summary, index: number): LedgerEntry[] {
  const day = days[index];
  const { carriedAmount, period, periodBalance } = day;
  const openingBalance = days[index - 1]?.period === period ? days[index - 1].periodBalance : 0;
  const getTotal = (balance: number): MinorUnits => toMinorUnits(carriedAmount + balance, currency);
  const getSaved = (balance: number): MinorUnits =>
    toMinorUnits(getSavedAmount({ carriedAmount, periodBalance: balance }), currency);
  const [savedBefore, savedAfter] = [getSaved(openingBalance), getSaved(periodBalance)];

  const entries: LedgerEntry[] = [];
  const floorAmount = days[index + 1]?.period === period ? 0 : savedAfter - getTotal(periodBalance);
  if (floorAmount > 0) entries.push({ kind: "floor", day, amount: floorAmount, savedBefore: savedAfter, savedAfter });
  const amount = getTotal(periodBalance) - getTotal(openingBalance);
  entries.push({ kind: day === today ? "today" : "day", day, amount, savedBefore, savedAfter });
  const changeKind = getChangeKind(days, index);
  if (changeKind) entries.push({ kind: changeKind, day, amount: 0, savedBefore, savedAfter: savedBefore });
  return entries;
}

/** Itemizes Saved by month and day, newest first, for at most `maxMonthCount` months that have entries. */
export function buildLedger(summary: Summary, maxMonthCount = Infinity): LedgerMonth[] {
  const months: LedgerMonth[] = [];
  for (let index = summary.days.length - 1; index >= 0; index--) {
    const { date, period } = summary.days[index];
    if (!isSavingPeriod(period)) continue;
    let current = months.at(-1);
    if (!current || date < current.month) {
      if (months.length === maxMonthCount) break;
      current = { month: getStartOfMonth(date), total: 0, entries: [] };
      months.push(current);
    }
    for (const entry of listDayEntries(summary, index)) {
      current.total += entry.amount;
      current.entries.push(entry);
    }
  }
  return months;
}

export interface EntryDestination {
  /** The goals whose funding the entry changed, in funding order. */
  goals: GoalAllocation[];
  /** The change in the amount by which Saved is below the goals that were already full. */
  shortfallChange: MinorUnits;
}

/** A goal neither gains nor loses money from its reached date on. */
export function getEntryDestination(
  { day, savedBefore, savedAfter }: LedgerEntry,
  allocations: GoalAllocation[]
): EntryDestination {
  const destination: EntryDestination = { goals: [], shortfallChange: 0 };
  for (const allocation of allocations) {
    const change = getFundedAmount(allocation, savedAfter) - getFundedAmount(allocation, savedBefore);
    if (allocation.reachedDate !== null && allocation.reachedDate <= day.date) destination.shortfallChange -= change;
    else if (change !== 0) destination.goals.push(allocation);
  }
  return destination;
}
