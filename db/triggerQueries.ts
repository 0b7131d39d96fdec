import type { TriggerCount } from "@/domain/stats";
import type { LocalDate, Trigger } from "@/types/model";
import type { SqlExecutor } from "./database";

export interface TriggerCounts {
  logs: TriggerCount[];
  cravings: TriggerCount[];
  /** All cravings, with or without a trigger. */
  cravingCount: number;
}

interface GroupRow {
  trigger: Trigger | null;
  count: number;
}

function hasTrigger(row: GroupRow): row is TriggerCount {
  return row.trigger !== null && row.count > 0;
}

export async function selectTriggerCounts(executor: SqlExecutor, today: LocalDate): Promise<TriggerCounts> {
  // Subtracting the few logs dated after `today` lets the main scan use the trigger index alone.
  const logQuery = executor.queryRows<GroupRow>(
    `SELECT "trigger", sum(count) AS count FROM (
       SELECT "trigger", count(*) AS count FROM cigaretteLogs GROUP BY 1
       UNION ALL
       SELECT "trigger", -1 FROM cigaretteLogs INDEXED BY cigaretteLogsByDate WHERE localDate > ?
     ) GROUP BY 1`,
    [today]
  );
  const cravingQuery = executor.queryRows<GroupRow>(
    `SELECT "trigger", count(*) AS count FROM cravingEvents GROUP BY 1`
  );
  const [logs, cravings] = await Promise.all([logQuery, cravingQuery]);
  return {
    logs: logs.filter(hasTrigger),
    cravings: cravings.filter(hasTrigger),
    cravingCount: cravings.reduce((sum, row) => sum + row.count, 0),
  };
}
