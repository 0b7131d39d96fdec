import {
  RECENT_CRAVING_COUNT,
  type CravingAggregates,
  type CravingDuration,
  type Outcome,
} from "@/domain/cravingRecord";
import type { SqlExecutor } from "./database";

const OUTCOME_COLUMNS = "count(smoked) AS answeredCount, count(*) FILTER (WHERE smoked = 0) AS resistedCount";

export async function selectRecentOutcome(executor: SqlExecutor): Promise<Outcome> {
  const [outcome] = await executor.queryRows<Outcome>(
    `SELECT ${OUTCOME_COLUMNS} FROM (SELECT smoked FROM cravingEvents WHERE smoked IS NOT NULL ORDER BY at DESC LIMIT ?)`,
    [RECENT_CRAVING_COUNT]
  );
  return outcome;
}

export async function selectCravingDuration(executor: SqlExecutor): Promise<CravingDuration> {
  const [duration] = await executor.queryRows<CravingDuration>(
    `WITH durations AS MATERIALIZED (
       SELECT unixepoch(endedAt) - unixepoch(at) AS seconds FROM cravingEvents WHERE smoked = 0 AND endedAt >= at
     ), total AS (SELECT count(*) AS sampleCount FROM durations)
     SELECT (SELECT sampleCount FROM total) AS sampleCount, coalesce(avg(seconds), 0) AS medianSeconds FROM (
       SELECT seconds FROM durations ORDER BY seconds
       LIMIT (SELECT 2 - sampleCount % 2 FROM total) OFFSET (SELECT (sampleCount - 1) / 2 FROM total)
     )`
  );
  return duration;
}

export async function selectCravingAggregates(executor: SqlExecutor): Promise<CravingAggregates> {
  const [byTool, byHour, duration, [intensity]] = await Promise.all([
    executor.queryRows<CravingAggregates["byTool"][number]>(
      `SELECT toolUsed AS tool, ${OUTCOME_COLUMNS} FROM cravingEvents GROUP BY 1`
    ),
    executor.queryRows<CravingAggregates["byHour"][number]>(
      "SELECT localHour AS hour, count(*) AS count FROM cravingEvents GROUP BY 1"
    ),
    selectCravingDuration(executor),
    executor.queryRows<CravingAggregates["intensity"]>(
      `SELECT count(*) AS sampleCount, coalesce(avg(intensityBefore), 0) AS meanBefore,
         coalesce(avg(intensityAfter), 0) AS meanAfter
       FROM cravingEvents WHERE intensityBefore IS NOT NULL AND intensityAfter IS NOT NULL`
    ),
  ]);
  return { byTool, byHour, duration, intensity };
}
