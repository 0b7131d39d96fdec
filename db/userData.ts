import type { DayTotal } from "@/types/history";
import type { LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import { DatabaseOpenError, type SqlExecutor } from "./database";
import { selectDayTotals, selectLastEnteredLog } from "./logQueries";
import { repositories } from "./repositories";

export async function loadDayTotals(executor: SqlExecutor): Promise<Map<LocalDate, DayTotal>> {
  return new Map((await selectDayTotals(executor)).map((total) => [total.date, total]));
}

/** Resolves to null before onboarding. */
export async function loadUserData(transaction: SqlExecutor, today: LocalDate): Promise<UserData | null> {
  const queries = [
    repositories.profile.selectRows(transaction),
    repositories.deviceState.selectRows(transaction),
    repositories.trackingPeriods.selectRows(transaction, "ORDER BY startDate"),
    repositories.profileRevisions.selectRows(transaction, "ORDER BY effectiveDate"),
    loadDayTotals(transaction),
    repositories.dayMarks.selectRows(transaction),
    repositories.shieldAttempts.selectRows(transaction),
    repositories.savingsGoals.selectRows(transaction),
    repositories.milestoneChecks.selectRows(transaction),
    repositories.copingPlans.selectRows(transaction),
    repositories.tipStates.selectRows(transaction),
    selectLastEnteredLog(transaction, today),
  ] as const;
  // Every statement is finalized before a rejection lets the caller close the connection.
  await Promise.allSettled(queries);
  const [[profile], [device], periods, revisions, dayTotals, dayMarks, shieldAttempts, ...rest] =
    await Promise.all(queries);
  const [goals, milestoneChecks, copingPlans, tipStates, undoableLog] = rest;

  if (!profile && periods.length === 0 && dayTotals.size === 0) return null;
  if (!profile || !device || periods.length === 0 || revisions.length === 0) {
    throw new DatabaseOpenError(
      "corrupt",
      "profile, deviceState, trackingPeriods and profileRevisions each need a row"
    );
  }
  const markedDates = new Set(dayMarks.map((mark) => mark.date));
  const history = { currency: profile.currency, periods, revisions, dayTotals, markedDates, shieldAttempts };
  const { activeCravingId } = device;
  const activeCraving = activeCravingId
    ? await repositories.cravingEvents.selectRow(transaction, activeCravingId)
    : null;
  return { profile, device, history, goals, milestoneChecks, copingPlans, tipStates, undoableLog, activeCraving };
}

/** Writes every row that differs between `previous` and `next`. Logs are written by the action that changes them. */
export async function saveUserData(transaction: SqlExecutor, previous: UserData, next: UserData): Promise<void> {
  const [before, after] = [previous.history, next.history];
  await repositories.profile.syncRows(transaction, [previous.profile], [next.profile]);
  await repositories.deviceState.syncRows(transaction, [previous.device], [next.device]);
  await repositories.trackingPeriods.syncRows(transaction, before.periods, after.periods);
  await repositories.profileRevisions.syncRows(transaction, before.revisions, after.revisions);
  await repositories.shieldAttempts.syncRows(transaction, before.shieldAttempts, after.shieldAttempts);
  await repositories.savingsGoals.syncRows(transaction, previous.goals, next.goals);
  await repositories.milestoneChecks.syncRows(transaction, previous.milestoneChecks, next.milestoneChecks);
  await repositories.copingPlans.syncRows(transaction, previous.copingPlans, next.copingPlans);
  await repositories.tipStates.syncRows(transaction, previous.tipStates, next.tipStates);
  if (next.activeCraving && next.activeCraving !== previous.activeCraving) {
    await repositories.cravingEvents.upsertRow(transaction, next.activeCraving);
  }

  if (before.markedDates === after.markedDates) return;
  for (const date of before.markedDates) {
    if (!after.markedDates.has(date)) await repositories.dayMarks.deleteRow(transaction, date);
  }
  for (const date of after.markedDates) {
    if (!before.markedDates.has(date)) await repositories.dayMarks.upsertRow(transaction, { date });
  }
}
