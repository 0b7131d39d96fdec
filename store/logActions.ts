import {
  deleteLogsByDates,
  linkCravingToNewLog,
  selectDayTotals,
  selectLastEnteredLog,
  selectLogsByDates,
} from "@/db/logQueries";
import { repositories } from "@/db/repositories";
import { resolveQueries } from "@/db/resolveQueries";
import { isFutureMark } from "@/domain/dayMarks";
import { RuleError } from "@/domain/errors";
import { listMisdatedDates, parseLog, type LogInput } from "@/domain/logs";
import { listCreditStartDates } from "@/domain/periods";
import type { History } from "@/types/history";
import type { CigaretteLog, LocalDate } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch, type Patch, type WriteScope } from "./commit";

/** Reads again what memory holds about the entries of `dates`, or of every date when it is omitted. */
export async function reloadLogData(
  { transaction, today }: WriteScope,
  history: History,
  dates?: LocalDate[]
): Promise<Patch> {
  const quitDates = listCreditStartDates(history.periods);
  const isQuitDateAffected = dates?.some((date) => quitDates.includes(date)) ?? true;
  const { totals, quitDateLogs, undoableLog } = await resolveQueries({
    totals: selectDayTotals(transaction, dates),
    quitDateLogs: isQuitDateAffected
      ? selectLogsByDates(transaction, quitDates)
      : Promise.resolve(history.quitDateLogs.filter((log) => quitDates.includes(log.localDate))),
    undoableLog: selectLastEnteredLog(transaction, today),
  });
  const dayTotals = new Map(dates && history.dayTotals);
  for (const date of dates ?? []) dayTotals.delete(date);
  for (const total of totals) dayTotals.set(total.date, total);
  return { history: { ...history, dayTotals, quitDateLogs }, undoableLog };
}

export async function writeLog(scope: WriteScope, input: LogInput, existing?: CigaretteLog): Promise<Patch> {
  const { transaction, data, now } = scope;
  const values = parseLog(input, data.history.prices, now, existing);
  if (existing) await repositories.cigaretteLogs.upsertRow(transaction, { ...values, id: existing.id });
  else await repositories.cigaretteLogs.insertWithNewId(transaction, values);
  return reloadLogData(scope, data.history, [values.localDate, existing?.localDate ?? values.localDate]);
}

async function requireLog({ transaction }: WriteScope, logId: string): Promise<CigaretteLog> {
  const log = await repositories.cigaretteLogs.selectRow(transaction, logId);
  if (!log) throw new RuleError("recordMissing", { logId });
  return log;
}

/** Edits the entry with `logId`, or adds one and links the craving with `cravingId` to it. */
export function saveLog(context: AppContext, input: LogInput, logId?: string, cravingId?: string): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    if (logId) return writeLog(scope, input, await requireLog(scope, logId));
    const patch = await writeLog(scope, input);
    if (cravingId) await linkCravingToNewLog(scope.transaction, cravingId);
    return patch;
  });
}

async function removeLog<Log extends CigaretteLog | null>(
  context: AppContext,
  selectLog: (scope: WriteScope) => Promise<Log>
): Promise<Log> {
  let log!: Log;
  await commitPatch(context, async (scope) => {
    log = await selectLog(scope);
    if (!log) return {};
    await repositories.cigaretteLogs.deleteRow(scope.transaction, log.id);
    return reloadLogData(scope, scope.data.history, [log.localDate]);
  });
  return log;
}

/** Resolves to the deleted entry, which `restoreLog` puts back. */
export function deleteLog(context: AppContext, logId: string): Promise<CigaretteLog> {
  return removeLog(context, (scope) => requireLog(scope, logId));
}

/** Removes the most recently entered entry that is dated today. Resolves to it, or to null when there is none. */
export function undoLastLog(context: AppContext): Promise<CigaretteLog | null> {
  return removeLog(context, async ({ data }) => data.undoableLog);
}

export function restoreLog(context: AppContext, log: CigaretteLog): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    await repositories.cigaretteLogs.upsertRow(scope.transaction, log);
    return reloadLogData(scope, scope.data.history, [log.localDate]);
  });
}

/** Deletes the entries of `listMisdatedDates` and the marks of `isFutureMark`. */
export function deleteMisdatedRecords(context: AppContext): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    const { history } = scope.data;
    await deleteLogsByDates(scope.transaction, listMisdatedDates(history, scope.today), "all");
    return reloadLogData(scope, {
      ...history,
      marks: history.marks.filter((mark) => !isFutureMark(mark, scope.today)),
    });
  });
}
