import type { Summary } from "@/types/history";
import type { DateRange, Instant, LocalDate, Mode, SavingsGoal, TrackingPeriod } from "@/types/model";
import type { UserData } from "@/types/userData";
import { addDays, getEarliest, toLocalDate } from "./calendar";
import type { GoalFunding } from "./goalFunding";
import { getLatestPeriod } from "./periods";

export interface HiddenRange extends DateRange {
  mode: Mode;
}

/** What a profile change alters, replaces or hides. */
export interface ChangeEffects {
  altersTotals: boolean;
  /** True when a quit attempt that had begun ends. */
  endsAttempt: boolean;
  /** Past dates that leave their period. */
  hiddenRanges: HiddenRange[];
  replacedQuitDate: LocalDate | null;
  clearedCheckCount: number;
  withdrawsShieldOffer: boolean;
  reopenedGoalNames: string[];
}

type ProfileState = UserData & { summary: Summary; goalFunding: GoalFunding };

function listHiddenRanges(before: TrackingPeriod[], after: TrackingPeriod[], today: LocalDate): HiddenRange[] {
  const getEndDate = ({ endDate }: TrackingPeriod): LocalDate => getEarliest(endDate ?? today, today);
  return before.flatMap((period) => {
    const remainder = after.find(({ id }) => id === period.id);
    const firstDate = remainder ? getEndDate(remainder) : period.startDate;
    return firstDate < getEndDate(period)
      ? { mode: period.mode, firstDate, lastDate: addDays(getEndDate(period), -1) }
      : [];
  });
}

export function getChangeEffects(before: ProfileState, after: ProfileState, now: Instant): ChangeEffects {
  const latest = getLatestPeriod(before.history.periods);
  const isQuitReplaced = latest.mode === "quit" && getLatestPeriod(after.history.periods).id !== latest.id;
  const listOpenGoals = ({ goalFunding }: ProfileState): SavingsGoal[] =>
    goalFunding.goals.filter(({ status }) => status === "open").map(({ goal }) => goal);
  const openIds = new Set(listOpenGoals(before).map(({ id }) => id));
  return {
    altersTotals: (["streakDays", "saved", "spent", "smokeFreeDays"] as const).some(
      (total) => before.summary[total] !== after.summary[total]
    ),
    endsAttempt: isQuitReplaced && latest.startAt <= now,
    hiddenRanges: listHiddenRanges(before.history.periods, after.history.periods, toLocalDate(now)),
    replacedQuitDate: isQuitReplaced && latest.startAt > now ? latest.startDate : null,
    clearedCheckCount: before.milestoneChecks.length - after.milestoneChecks.length,
    withdrawsShieldOffer: after.summary.shieldableDates.length < before.summary.shieldableDates.length,
    reopenedGoalNames: listOpenGoals(after)
      .filter(({ id }) => !openIds.has(id))
      .map(({ name }) => name),
  };
}
