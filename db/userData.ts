import { listCreditStartDates, resolvePeriods } from "@/domain/periods";
import type { LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import { DatabaseOpenError, type SqlExecutor } from "./database";
import { loadDayTotals, selectLastEnteredLog, selectLogsByDates } from "./logQueries";
import { repositories } from "./repositories";
import { resolveQueries } from "./resolveQueries";

/** Resolves to null before onboarding. */
export async function loadUserData(transaction: SqlExecutor, today: LocalDate): Promise<UserData | null> {
  const {
    profiles: [profile],
    devices: [device],
    history,
    ...collections
  } = await resolveQueries({
    profiles: repositories.profile.selectRows(transaction),
    devices: repositories.deviceState.selectRows(transaction),
    history: resolveQueries({
      storedPeriods: repositories.trackingPeriods.selectRows(transaction, "ORDER BY sequence"),
      prices: repositories.priceRevisions.selectRows(transaction, "ORDER BY effectiveDate"),
      targets: repositories.targetRevisions.selectRows(transaction, "ORDER BY effectiveDate"),
      dayTotals: loadDayTotals(transaction),
      marks: repositories.dayMarks.selectRows(transaction, "ORDER BY date"),
      openedRanges: repositories.openedRanges.selectRows(transaction, "ORDER BY firstDate"),
      shieldAttempts: repositories.shieldAttempts.selectRows(transaction),
    }),
    goals: repositories.savingsGoals.selectRows(transaction),
    milestoneChecks: repositories.milestoneChecks.selectRows(transaction),
    copingPlans: repositories.copingPlans.selectRows(transaction),
    tipStates: repositories.tipStates.selectRows(transaction),
    dismissals: repositories.promptDismissals.selectRows(transaction),
    undoableLog: selectLastEnteredLog(transaction, today),
  });
  if (!profile && history.storedPeriods.length === 0 && history.dayTotals.size === 0) return null;
  if (!profile || !device || history.storedPeriods.length === 0 || history.prices.length === 0) {
    throw new DatabaseOpenError("corrupt", "profile, deviceState, trackingPeriods and priceRevisions each need a row");
  }

  const periods = resolvePeriods(history.storedPeriods);
  const quitDateLogs = await selectLogsByDates(transaction, listCreditStartDates(periods));
  return {
    ...collections,
    profile,
    device,
    history: { ...history, currency: profile.currency, periods, quitDateLogs },
  };
}

/** Writes every row that differs between `previous` and `next`. Entries are written by the action that changes them. */
export async function saveUserData(transaction: SqlExecutor, previous: UserData, next: UserData): Promise<void> {
  const [before, after] = [previous.history, next.history];
  await repositories.profile.syncRows(transaction, [previous.profile], [next.profile]);
  await repositories.deviceState.syncRows(transaction, [previous.device], [next.device]);
  await repositories.trackingPeriods.syncRows(transaction, before.storedPeriods, after.storedPeriods);
  await repositories.priceRevisions.syncRows(transaction, before.prices, after.prices);
  await repositories.targetRevisions.syncRows(transaction, before.targets, after.targets);
  await repositories.dayMarks.syncRows(transaction, before.marks, after.marks);
  await repositories.openedRanges.syncRows(transaction, before.openedRanges, after.openedRanges);
  await repositories.shieldAttempts.syncRows(transaction, before.shieldAttempts, after.shieldAttempts);
  await repositories.savingsGoals.syncRows(transaction, previous.goals, next.goals);
  await repositories.milestoneChecks.syncRows(transaction, previous.milestoneChecks, next.milestoneChecks);
  await repositories.copingPlans.syncRows(transaction, previous.copingPlans, next.copingPlans);
  await repositories.tipStates.syncRows(transaction, previous.tipStates, next.tipStates);
  await repositories.promptDismissals.syncRows(transaction, previous.dismissals, next.dismissals);
}
