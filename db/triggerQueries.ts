import { addDays, getLatest } from "@/domain/calendar";
import type { TriggerCount } from "@/domain/stats";
import type { DateRange, LocalDate } from "@/types/model";
import type { SqlExecutor } from "./database";

/** The length of the counted period. It bounds the rows read, whatever the size of the history. */
const PERIOD_DAY_COUNT = 90;

const COUNT_EXPRESSIONS = { cigaretteLogs: "sum(quantity)", cravingEvents: "count(*)" };

export interface TriggerPeriod extends DateRange {
  counts: TriggerCount[];
}

/** Each is null when its table has no row up to today. */
export interface TriggerCounts {
  logs: TriggerPeriod | null;
  cravings: TriggerPeriod | null;
}

/** The period ends at the last row up to `today`, so that the triggers stay visible long after quitting. */
async function selectTriggerPeriod(
  executor: SqlExecutor,
  table: keyof typeof COUNT_EXPRESSIONS,
  today: LocalDate
): Promise<TriggerPeriod | null> {
  const [range] = await executor.queryRows<DateRange>(
    `SELECT (SELECT min(localDate) FROM ${table}) AS firstDate, localDate AS lastDate
     FROM ${table} WHERE localDate <= ? ORDER BY localDate DESC LIMIT 1`,
    [today]
  );
  if (!range) return null;
  const { lastDate } = range;
  const firstDate = getLatest(range.firstDate, addDays(lastDate, 1 - PERIOD_DAY_COUNT));
  const counts = await executor.queryRows<TriggerCount>(
    `SELECT "trigger", ${COUNT_EXPRESSIONS[table]} AS count FROM ${table} INDEXED BY ${table}ByDate
     WHERE localDate BETWEEN ? AND ? AND "trigger" IS NOT NULL GROUP BY "trigger"`,
    [firstDate, lastDate]
  );
  return { firstDate, lastDate, counts };
}

export async function selectTriggerCounts(executor: SqlExecutor, today: LocalDate): Promise<TriggerCounts> {
  return {
    logs: await selectTriggerPeriod(executor, "cigaretteLogs", today),
    cravings: await selectTriggerPeriod(executor, "cravingEvents", today),
  };
}
