/** Reads of the craving history, which is not kept in memory. */
import {
  selectCountsByDate,
  selectCravingAggregates,
  selectCravingLog,
  selectCravingsByDate,
  selectCravingTotals,
  selectLatestCravings,
  selectRecentOutcomes,
  selectResistedCount,
  type CravingTotals,
} from "@/db/cravingQueries";
import { repositories } from "@/db/repositories";
import { toInstant } from "@/domain/calendar";
import { estimateExpiryMs } from "@/domain/cravingEpisode";
import {
  buildCravingPatterns,
  buildCravingTrend,
  getTrendStartDate,
  type CravingPatterns,
  type CravingTrend,
  type OutcomeCounts,
} from "@/domain/cravingStats";
import type { CigaretteLog, CravingEvent, LocalDate } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";

export interface CravingHistory {
  totals: CravingTotals;
  recentOutcomes: OutcomeCounts;
  trend: CravingTrend;
  /** Newest first. */
  events: CravingEvent[];
}

export interface CravingWithLog {
  event: CravingEvent;
  /** The entry that is linked to the event or was made during it. */
  log: CigaretteLog | null;
}

export async function loadCravingHistory(
  context: AppContext,
  { today, limit }: { today: LocalDate; limit: number }
): Promise<CravingHistory> {
  const database = getDatabase(context);
  const [totals, recentOutcomes, countsByDate, events] = await Promise.all([
    selectCravingTotals(database),
    selectRecentOutcomes(database),
    selectCountsByDate(database, getTrendStartDate(today)),
    selectLatestCravings(database, limit),
  ]);
  return { totals, recentOutcomes, trend: buildCravingTrend(countsByDate, totals.firstDate, today), events };
}

export async function loadCravingPatterns(context: AppContext): Promise<CravingPatterns> {
  return buildCravingPatterns(await selectCravingAggregates(getDatabase(context)));
}

export async function loadCraving(context: AppContext, id: string): Promise<CravingWithLog | null> {
  const database = getDatabase(context);
  const event = await repositories.cravingEvents.selectRow(database, id);
  return event && { event, log: await selectCravingLog(database, event, toInstant(estimateExpiryMs(event))) };
}

export function loadCravingsByDate(context: AppContext, date: LocalDate): Promise<CravingEvent[]> {
  return selectCravingsByDate(getDatabase(context), date);
}

export function loadResistedCount(context: AppContext, [firstDate, lastDate]: [LocalDate, LocalDate]): Promise<number> {
  return selectResistedCount(getDatabase(context), firstDate, lastDate);
}
