/** Converts a version 1 backup. The database migration to version 2 applies the same rules in SQL. */
import type { Backup } from "@/types/backup";
import type { LocalDate, SavingsGoal, SmokingHabit, TargetRevision, TrackingPeriod } from "@/types/model";
import { countDaysBetween, getEarliest, getLatest, MIN_DATE, toLocalDate } from "./calendar";
import { RuleError } from "./errors";
import { isReflectionComplete } from "./inputs";
import { isSameHabit } from "./prices";

export interface BackupVersion1 extends Omit<
  Backup,
  "trackingPeriods" | "priceRevisions" | "targetRevisions" | "openedRanges"
> {
  trackingPeriods: Omit<TrackingPeriod, "sequence" | "enteredDate" | "creditTime">[];
  profileRevisions: (SmokingHabit & TargetRevision)[];
}

/** A version 1 file has no export time, so the date of its newest record stands in. */
function getNewestRecordDate(backup: BackupVersion1): LocalDate {
  const instants = [
    backup.cigaretteLogs.map((log) => log.createdAt),
    backup.cravingEvents.map((event) => event.at),
    backup.shieldAttempts.map((attempt) => attempt.startedAt),
    backup.savingsGoals.flatMap((goal) => [goal.createdAt, goal.reachedAt ?? "", goal.purchasedAt ?? ""]),
    backup.milestoneChecks.map((check) => check.checkedAt),
    backup.tipPurchases.map((purchase) => purchase.at),
  ].flat();
  const dates = [
    backup.dayMarks.map((mark) => mark.date),
    backup.trackingPeriods.map((period) => period.startDate),
    backup.profileRevisions.map((revision) => revision.effectiveDate),
  ].flat();
  const newestAt = instants.reduce((latest, at) => getLatest(latest, at), backup.profile.createdAt);
  return dates.reduce((latest, date) => getLatest(latest, date), toLocalDate(newestAt));
}

/** Version 1 funded goals in the order reached, and only then by `sortOrder`. */
function renumberGoals(goals: SavingsGoal[]): SavingsGoal[] {
  const getReachedMs = ({ reachedAt, purchasedAt }: SavingsGoal): number =>
    Date.parse(reachedAt ?? purchasedAt ?? "9999-01-01");
  const ordered = [...goals].sort(
    (first, second) => getReachedMs(first) - getReachedMs(second) || first.sortOrder - second.sortOrder
  );
  return goals.map((goal) => ({ ...goal, sortOrder: ordered.indexOf(goal) }));
}

function checkNoOverlap(periods: BackupVersion1["trackingPeriods"]): void {
  periods.slice(0, -1).forEach(({ startDate, endDate }, index) => {
    if (endDate === null || endDate > periods[index + 1].startDate)
      throw new RuleError("backupInconsistentPeriods", { startDate });
  });
}

export function upgradeBackup(backup: BackupVersion1): Backup {
  const { profileRevisions, ...collections } = backup;
  const periods = [...backup.trackingPeriods].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate)
  );
  const revisions = [...profileRevisions].sort((first, second) =>
    countDaysBetween(second.effectiveDate, first.effectiveDate)
  );
  checkNoOverlap(periods);
  const firstDate = getEarliest(revisions[0].effectiveDate, periods[0].startDate);
  return {
    ...collections,
    trackingPeriods: periods.map((period, sequence) => ({
      ...period,
      sequence,
      endDate: period.mode !== "quit" && period.endDate === periods[sequence + 1]?.startDate ? null : period.endDate,
      enteredDate: period.mode === "quit" ? toLocalDate(backup.profile.createdAt) : period.startDate,
      creditTime: null,
    })),
    priceRevisions: revisions
      .filter((revision, index) => index === 0 || !isSameHabit(revision, revisions[index - 1]))
      .map(({ dailyTarget, ...price }) => ({ ...price, effectiveAt: null })),
    targetRevisions: revisions
      .map(({ effectiveDate, dailyTarget }, index) => ({
        effectiveDate: index === 0 ? firstDate : effectiveDate,
        dailyTarget,
      }))
      .filter(({ dailyTarget }, index) => dailyTarget !== (revisions[index - 1]?.dailyTarget ?? null)),
    openedRanges: [{ firstDate: MIN_DATE, lastDate: getNewestRecordDate(backup) }],
    savingsGoals: renumberGoals(backup.savingsGoals),
    shieldAttempts: backup.shieldAttempts.map((attempt) =>
      attempt.reflection === "" || isReflectionComplete(attempt.reflection)
        ? attempt
        : { ...attempt, reflection: "", reflectionDraft: attempt.reflection }
    ),
  };
}
