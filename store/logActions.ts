import { selectDayTotals, selectLastEnteredLog } from "@/db/logQueries";
import { repositories } from "@/db/repositories";
import { toLocalDate } from "@/domain/calendar";
import { getDayRecord } from "@/domain/dayStatus";
import { RuleError } from "@/domain/errors";
import { parseLogTime, parseNote, parsePastDate, type DateTimeInput } from "@/domain/inputs";
import { getPricePerCigarette } from "@/domain/money";
import { findRevision } from "@/domain/revisions";
import type { CigaretteLog, LocalDate, Trigger } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch, type Patch, type WriteScope } from "./commit";

export interface LogInput {
  /** Null means the moment of the tap for a new log, and the stored instant for an edited one. */
  dateTime: DateTimeInput | null;
  trigger: Trigger | null;
  note: string;
}

async function refreshLogDates({ transaction, data, today }: WriteScope, dates: LocalDate[]): Promise<Patch> {
  const [totals, undoableLog] = await Promise.all([
    selectDayTotals(transaction, dates),
    selectLastEnteredLog(transaction, today),
  ]);
  const dayTotals = new Map(data.history.dayTotals);
  for (const date of dates) dayTotals.delete(date);
  for (const total of totals) dayTotals.set(total.date, total);
  return { history: { ...data.history, dayTotals }, undoableLog };
}

export async function writeLog(scope: WriteScope, input: LogInput, existing?: CigaretteLog): Promise<Patch> {
  const { transaction, data, now } = scope;
  const isTimeUnchanged = existing !== undefined && input.dateTime === null;
  const at = isTimeUnchanged ? existing.at : parseLogTime(input.dateTime, now);
  const localDate = isTimeUnchanged ? existing.localDate : toLocalDate(at);
  const pricePerCig =
    existing?.localDate === localDate
      ? existing.pricePerCig
      : getPricePerCigarette(findRevision(data.history.revisions, localDate));
  const values = { at, localDate, pricePerCig, trigger: input.trigger, note: parseNote(input.note) };
  if (existing) await repositories.cigaretteLogs.upsertRow(transaction, { ...existing, ...values });
  else await repositories.cigaretteLogs.insertWithNewId(transaction, { ...values, createdAt: now });
  return refreshLogDates(scope, [localDate, existing?.localDate ?? localDate]);
}

async function removeLog(scope: WriteScope, log: CigaretteLog): Promise<Patch> {
  await repositories.cigaretteLogs.deleteRow(scope.transaction, log.id);
  return refreshLogDates(scope, [log.localDate]);
}

async function requireLog({ transaction }: WriteScope, logId: string): Promise<CigaretteLog> {
  const log = await repositories.cigaretteLogs.selectRow(transaction, logId);
  if (!log) throw new RuleError("recordMissing");
  return log;
}

/** Adds a log, or edits the one with `logId`. */
export function saveLog(context: AppContext, input: LogInput, logId?: string): Promise<AppData> {
  return commitPatch(context, async (scope) =>
    writeLog(scope, input, logId ? await requireLog(scope, logId) : undefined)
  );
}

export function deleteLog(context: AppContext, logId: string): Promise<AppData> {
  return commitPatch(context, async (scope) => removeLog(scope, await requireLog(scope, logId)));
}

/** Removes the last log entered today and returns it, or returns null when there is none. */
export async function undoLastLog(context: AppContext): Promise<CigaretteLog | null> {
  let removedLog: CigaretteLog | null = null;
  await commitPatch(context, (scope) => {
    removedLog = scope.data.undoableLog;
    return removedLog ? removeLog(scope, removedLog) : {};
  });
  return removedLog;
}

export function writeDayMark(
  { data: { history, summary }, today }: WriteScope,
  isMarked: boolean,
  date = today
): Patch {
  const markedDates = new Set(history.markedDates);
  if (!isMarked) markedDates.delete(date);
  else if (getDayRecord(history, summary, parsePastDate(date, today)).hasSmoked) throw new RuleError("dayHasLogs");
  else markedDates.add(date);
  return { history: { ...history, markedDates } };
}

/** `date` defaults to the date of the tap. */
export function setDayMark(context: AppContext, isMarked: boolean, date?: LocalDate): Promise<AppData> {
  return commitPatch(context, (scope) => writeDayMark(scope, isMarked, date));
}
