import { describeHabit } from "@/components/profile/describeHabit";
import type { IconName } from "@/components/ui";
import { addDays } from "@/domain/calendar";
import type { GoalAllocation } from "@/domain/goals";
import { getEntryDestination, type LedgerEntry } from "@/domain/ledger";
import { getBaselineCost, toMinorUnits } from "@/domain/money";
import { getCreditInstant } from "@/domain/savings";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { DayRecord, Summary } from "@/types/history";
import { describeCredit } from "./goalLabels";

const MAX_NAMED_GOAL_COUNT = 2;

interface EntryLabels {
  icon: IconName;
  title: string;
  details: string[];
  /** False for a row that has added nothing and states no result. */
  hasAmount: boolean;
}

function describeDay({ count, status, isUnconfirmed, isExcluded }: DayRecord): Pick<EntryLabels, "icon" | "title"> {
  if (isExcluded) return { icon: "minus", title: t("ledger.untracked") };
  if (isUnconfirmed) return { icon: "circleHelp", title: t("ledger.unconfirmed") };
  if (status === "quitDay") return { icon: "sunrise", title: t("ledger.quitDay") };
  if (count === 0) return { icon: "check", title: t("day.status.smokeFree") };
  return { icon: "cigarette", title: t("common.cigarettes", { count }) };
}

function describeDestination(entry: LedgerEntry, allocations: GoalAllocation[], currency: string): string[] {
  if (entry.savedAfter === entry.savedBefore) return [];
  const isGain = entry.savedAfter > entry.savedBefore;
  const { goals, shortfallChange } = getEntryDestination(entry, allocations);
  const names =
    goals.length > MAX_NAMED_GOAL_COUNT
      ? t("ledger.manyGoals", { count: goals.length })
      : goals.map(({ goal }) => (goal.deletedAt ? t("ledger.deletedGoal") : goal.name)).join(", ");
  const parts: string[] = [];
  if (shortfallChange !== 0) {
    const amount = formatMoney(Math.abs(shortfallChange), currency);
    parts.push(t(isGain ? "ledger.shortfallFell" : "ledger.shortfallRose", { amount }));
  }
  if (goals.length > 0) parts.push(t(isGain ? "ledger.toGoals" : "ledger.fromGoals", { names }));
  if (parts.length === 0) return [t("ledger.unassigned")];
  return isGain ? parts : parts.reverse();
}

function describePendingCredit({ date, period, price }: DayRecord, summary: Summary): string {
  const creditAt = getCreditInstant(period, addDays(date, 1));
  const isNext = creditAt === summary.nextCreditAt;
  return describeCredit(
    isNext ? summary.pending : toMinorUnits(getBaselineCost(price), summary.currency),
    creditAt,
    summary
  );
}

function describeDayEntry(entry: LedgerEntry, allocations: GoalAllocation[], summary: Summary): EntryLabels {
  const { day, kind, amount } = entry;
  const cigarettes = t("common.cigarettes", { count: day.count });
  const details = describeDestination(entry, allocations, summary.currency);
  if (day.status === "quitDay") details.unshift(t("ledger.beforeQuitTime", { cigarettes }));
  if (day.isExcluded) details.push(t("ledger.untrackedDetail"));
  if (day.isCreditPending) details.push(describePendingCredit(day, summary));

  const hasAmount = amount !== 0 || !(day.isCreditPending || day.isExcluded);
  if (kind === "today" && day.status !== "quitDay") {
    return { icon: "clock", title: t("ledger.todaySoFar", { cigarettes }), details, hasAmount };
  }
  return { ...describeDay(day), details, hasAmount };
}

export function describeEntry(entry: LedgerEntry, allocations: GoalAllocation[], summary: Summary): EntryLabels {
  const { price, period } = entry.day;
  const describeChange = (icon: IconName, title: string): EntryLabels => ({
    icon,
    title,
    details: [describeHabit(price, summary.currency)],
    hasAmount: false,
  });
  switch (entry.kind) {
    case "day":
    case "today":
      return describeDayEntry(entry, allocations, summary);
    case "floor":
      return { icon: "shield", title: t("ledger.floor"), details: [], hasAmount: true };
    case "periodStart":
      return describeChange("flag", t(`ledger.periodStart.${period?.mode === "quit" ? "quit" : "reduce"}`));
    case "newAttempt":
      return describeChange("flag", t("ledger.newAttempt"));
    case "priceChange":
      return describeChange("tag", t("ledger.priceChange"));
  }
}
