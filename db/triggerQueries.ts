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
  source: "log" | "craving";
  trigger: Trigger | null;
  count: number;
}

function toTriggerCounts(rows: GroupRow[]): TriggerCount[] {
  return rows.flatMap(({ trigger, count }) => (trigger !== null && count > 0 ? [{ trigger, count }] : []));
}

export async function selectTriggerCounts(executor: SqlExecutor, today: LocalDate): Promise<TriggerCounts> {
  // Subtracting the few logs dated after `today` lets the main scan use the trigger index alone.
  const rows = await executor.queryRows<GroupRow>(
    `SELECT source, "trigger", sum(count) AS count FROM (
       SELECT 'log' AS source, "trigger", count(*) AS count FROM cigaretteLogs GROUP BY "trigger"
       UNION ALL
       SELECT 'log', "trigger", -1 FROM cigaretteLogs INDEXED BY cigaretteLogsByDate WHERE localDate > ?
       UNION ALL
       SELECT 'craving', "trigger", count(*) FROM cravingEvents GROUP BY "trigger"
     ) GROUP BY source, "trigger"`,
    [today]
  );
  const cravings = rows.filter((row) => row.source === "craving");
  return {
    logs: toTriggerCounts(rows.filter((row) => row.source === "log")),
    cravings: toTriggerCounts(cravings),
    cravingCount: cravings.reduce((sum, row) => sum + row.count, 0),
  };
}
