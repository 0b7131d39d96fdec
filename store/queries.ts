/** Reads of the rows that are not kept in memory. */
import { selectCravingAggregates, selectCravingDuration, selectRecentOutcome } from "@/db/cravingQueries";
import { selectLogsByDate } from "@/db/logQueries";
import { repositories } from "@/db/repositories";
import { selectTriggerCounts, type TriggerCounts } from "@/db/triggerQueries";
import {
  buildCravingRecord,
  getSupportedFigure,
  type CravingDuration,
  type CravingRecord,
  type Outcome,
} from "@/domain/cravingRecord";
import type { CigaretteLog, LocalDate } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";

export function loadLog(context: AppContext, logId: string): Promise<CigaretteLog | null> {
  return repositories.cigaretteLogs.selectRow(getDatabase(context), logId);
}

export function loadLogsByDate(context: AppContext, date: LocalDate): Promise<CigaretteLog[]> {
  return selectLogsByDate(getDatabase(context), date);
}

export function loadTriggerCounts(context: AppContext, today: LocalDate): Promise<TriggerCounts> {
  return selectTriggerCounts(getDatabase(context), today);
}

export function loadRecentOutcome(context: AppContext): Promise<Outcome> {
  return selectRecentOutcome(getDatabase(context));
}

export async function loadCravingDuration(context: AppContext): Promise<CravingDuration | null> {
  return getSupportedFigure(await selectCravingDuration(getDatabase(context)));
}

export async function loadCravingRecord(context: AppContext): Promise<CravingRecord> {
  return buildCravingRecord(await selectCravingAggregates(getDatabase(context)));
}
