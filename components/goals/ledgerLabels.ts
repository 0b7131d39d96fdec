import { describeHabit } from "@/components/profile/describeHabit";
import type { IconName } from "@/components/ui";
import type { GoalAllocation } from "@/domain/goals";
import { findFundedGoals, type LedgerEntry } from "@/domain/ledger";
import { i18n } from "@/i18n";
import { formatMoneyChange } from "@/i18n/format";
import type { DayRecord, Summary } from "@/types/history";

const MAX_NAMED_GOAL_COUNT = 2;

interface EntryLabels {
  icon: IconName;
  title: string;
  detail: string | null;
  /** False for a row that only marks a change. */
  hasAmount: boolean;
}

function describeDay({ count, hasSmoked, status }: DayRecord): string {
  if (count === 0) return i18n.t(status === "smokeFree" ? "day.status.smokeFree" : "ledger.noCigarettes");
  const cigarettes = i18n.t("common.cigarettes", { count });
  return hasSmoked ? cigarettes : i18n.t("ledger.beforeQuitTime", { cigarettes });
}

function describeDestination(entry: LedgerEntry, allocations: GoalAllocation[]): string | null {
  if (entry.savedAfter === entry.savedBefore) return null;
  const goalNames = findFundedGoals(entry, allocations).map(({ goal }) => goal.name);
  if (goalNames.length === 0) return i18n.t("ledger.unassigned");
  const names =
    goalNames.length > MAX_NAMED_GOAL_COUNT
      ? i18n.t("ledger.manyGoals", { count: goalNames.length })
      : goalNames.join(", ");
  return i18n.t(entry.savedAfter > entry.savedBefore ? "ledger.toGoals" : "ledger.fromGoals", { names });
}

function describeMarker(icon: IconName, title: string, { revision }: DayRecord, currency: string): EntryLabels {
  return { icon, title, detail: describeHabit(revision, currency), hasAmount: false };
}

export function describeEntry(
  entry: LedgerEntry,
  allocations: GoalAllocation[],
  { currency, pending }: Summary
): EntryLabels {
  const { day } = entry;
  switch (entry.kind) {
    case "day":
      return {
        icon: day.count > 0 ? "cigarette" : "check",
        title: describeDay(day),
        detail: describeDestination(entry, allocations),
        hasAmount: true,
      };
    case "today": {
      const title = i18n.t("ledger.todaySoFar", { cigarettes: i18n.t("common.cigarettes", { count: day.count }) });
      return {
        icon: "clock",
        title,
        detail: i18n.t("home.pending", { amount: formatMoneyChange(pending, currency) }),
        hasAmount: entry.amount !== 0,
      };
    }
    case "floor":
      return { icon: "shield", title: i18n.t("ledger.floor"), detail: null, hasAmount: true };
    case "periodStart":
      return describeMarker(
        "flag",
        i18n.t(`ledger.periodStart.${day.period?.mode === "quit" ? "quit" : "reduce"}`),
        day,
        currency
      );
    case "newAttempt":
      return describeMarker("flag", i18n.t("ledger.newAttempt"), day, currency);
    case "revision":
      return describeMarker("tag", i18n.t("ledger.revision"), day, currency);
  }
}
