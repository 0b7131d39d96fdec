import { addDays } from "@/domain/calendar";
import { RECENT_CRAVING_COUNT, type CravingAggregates, type OutcomeCounts } from "@/domain/cravingStats";
import type { CigaretteLog, CravingEvent, Instant, LocalDate } from "@/types/model";
import type { SqlExecutor } from "./database";
import { repositories } from "./repositories";

const OUTCOME_COLUMNS = "count(smoked) AS answeredCount, count(*) FILTER (WHERE smoked = 0) AS resistedCount";

export function selectLatestCravings(executor: SqlExecutor, limit: number): Promise<CravingEvent[]> {
  return repositories.cravingEvents.selectRows(executor, "ORDER BY at DESC LIMIT ?", [limit]);
}

export function selectCravingsByDate(executor: SqlExecutor, date: LocalDate): Promise<CravingEvent[]> {
  return repositories.cravingEvents.selectRows(executor, "WHERE localDate = ? ORDER BY at", [date]);
}

export async function selectResistedCount(
  executor: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate
): Promise<number> {
  const [{ count }] = await executor.queryRows<{ count: number }>(
    "SELECT count(*) AS count FROM cravingEvents WHERE localDate BETWEEN ? AND ? AND smoked = 0",
    [firstDate, lastDate]
  );
  return count;
}

export async function selectCountsByDate(executor: SqlExecutor, firstDate: LocalDate): Promise<Map<LocalDate, number>> {
  const rows = await executor.queryRows<{ date: LocalDate; count: number }>(
    "SELECT localDate AS date, count(*) AS count FROM cravingEvents WHERE localDate >= ? GROUP BY localDate",
    [firstDate]
  );
  return new Map(rows.map(({ date, count }) => [date, count]));
}

export interface CravingTotals extends OutcomeCounts {
  eventCount: number;
  firstDate: LocalDate | null;
}

export async function selectCravingTotals(executor: SqlExecutor): Promise<CravingTotals> {
  const [totals] = await executor.queryRows<CravingTotals>(
    `SELECT count(*) AS eventCount, min(localDate) AS firstDate, ${OUTCOME_COLUMNS} FROM cravingEvents`
  );
  return totals;
}

export async function selectRecentOutcomes(executor: SqlExecutor): Promise<OutcomeCounts> {
  const [counts] = await executor.queryRows<OutcomeCounts>(
    `SELECT ${OUTCOME_COLUMNS} FROM (SELECT smoked FROM cravingEvents WHERE smoked IS NOT NULL ORDER BY at DESC LIMIT ?)`,
    [RECENT_CRAVING_COUNT]
  );
  return counts;
}

/** Scans the whole table, so no first screenful depends on it. */
export async function selectCravingAggregates(executor: SqlExecutor): Promise<CravingAggregates> {
  const [byTool, byHour, [firstCheck], [intensity]] = await Promise.all([
    executor.queryRows<CravingAggregates["byTool"][number]>(
      `SELECT toolUsed AS tool, ${OUTCOME_COLUMNS} FROM cravingEvents GROUP BY 1`
    ),
    executor.queryRows<CravingAggregates["byHour"][number]>(
      "SELECT localHour AS hour, count(*) AS count FROM cravingEvents GROUP BY 1"
    ),
    executor.queryRows<CravingAggregates["firstCheck"]>(
      `SELECT count(*) AS sampleCount, count(*) FILTER (WHERE smoked = 0 AND wasStillStrong = 0) AS easedCount
       FROM cravingEvents WHERE smoked IS NOT NULL AND endedAt IS NOT NULL AND wasStillStrong IS NOT NULL`
    ),
    executor.queryRows<CravingAggregates["intensity"]>(
      `SELECT count(*) AS sampleCount, coalesce(avg(intensityBefore), 0) AS meanBefore,
         coalesce(avg(intensityAfter), 0) AS meanAfter
       FROM cravingEvents WHERE intensityBefore IS NOT NULL AND intensityAfter IS NOT NULL`
    ),
  ]);
  return { byTool, byHour, firstCheck, intensity };
}

/**
 * Returns the entry that is linked to `event`. Without one, returns the first timed entry that was made after the
 * event began, lies between its first minute and `endAt`, and is linked to no other craving.
 */
export async function selectCravingLog(
  executor: SqlExecutor,
  event: CravingEvent,
  endAt: Instant
): Promise<CigaretteLog | null> {
  const linkedLog = event.logId && (await repositories.cigaretteLogs.selectRow(executor, event.logId));
  if (linkedLog) return linkedLog;
  // The date range selects the index. It is a day wider on each side, to allow for a change of time zone.
  const dateRange = [addDays(event.localDate, -1), addDays(event.localDate, 1)];
  const logs = await repositories.cigaretteLogs.selectRows(
    executor,
    `WHERE localDate BETWEEN ? AND ? AND at BETWEEN substr(?, 1, 16) AND ? AND +createdAt >= ? AND NOT isEstimate
       AND id NOT IN (SELECT logId FROM cravingEvents WHERE localDate BETWEEN ? AND ? AND logId IS NOT NULL)
     ORDER BY at LIMIT 1`,
    [...dateRange, event.at, endAt, event.at, ...dateRange]
  );
  return logs.at(0) ?? null;
}
