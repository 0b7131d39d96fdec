/** Reads of the rows that are not kept in memory. */
import { selectLogsByDates } from "@/db/logQueries";
import { repositories } from "@/db/repositories";
import { selectTriggerCounts, type TriggerCounts } from "@/db/triggerQueries";
import type { CigaretteLog, LocalDate } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";

export function loadLog(context: AppContext, logId: string): Promise<CigaretteLog | null> {
  return repositories.cigaretteLogs.selectRow(getDatabase(context), logId);
}

export function loadLogsByDate(context: AppContext, date: LocalDate): Promise<CigaretteLog[]> {
  return selectLogsByDates(getDatabase(context), [date]);
}

export function loadTriggerCounts(context: AppContext, today: LocalDate): Promise<TriggerCounts> {
  return selectTriggerCounts(getDatabase(context), today);
}
