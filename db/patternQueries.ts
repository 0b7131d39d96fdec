import type { TimedLog } from "@/domain/smokingPattern";
import type { DateRange } from "@/types/model";
import type { SqlExecutor } from "./database";

/** Returns the entries in the date range that have a time of day, which estimates do not. */
export function selectTimedLogs(executor: SqlExecutor, { firstDate, lastDate }: DateRange): Promise<TimedLog[]> {
  return executor.queryRows<TimedLog>(
    `SELECT at, quantity, "trigger" FROM cigaretteLogs WHERE localDate BETWEEN ? AND ? AND NOT isEstimate`,
    [firstDate, lastDate]
  );
}
