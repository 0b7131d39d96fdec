import type { Repricing } from "@/domain/prices";
import type { DayTotal } from "@/types/history";
import type { CigaretteLog, LocalDate } from "@/types/model";
import type { SqlExecutor } from "./database";
import { repositories } from "./repositories";

function toPlaceholders(values: unknown[]): string {
  return values.map(() => "?").join();
}

/** Aggregates the entries of `dates`, or of every date when it is omitted. */
export function selectDayTotals(executor: SqlExecutor, dates?: LocalDate[]): Promise<DayTotal[]> {
  return executor.queryRows<DayTotal>(
    `SELECT localDate AS date, sum(quantity) AS count, sum(quantity * pricePerCig) AS cost,
       max(at) FILTER (WHERE NOT isEstimate) AS lastAt
     FROM cigaretteLogs ${dates ? `WHERE localDate IN (${toPlaceholders(dates)})` : ""} GROUP BY localDate`,
    dates
  );
}

export async function loadDayTotals(executor: SqlExecutor): Promise<Map<LocalDate, DayTotal>> {
  return new Map((await selectDayTotals(executor)).map((total) => [total.date, total]));
}

export async function selectLogsByDates(executor: SqlExecutor, dates: LocalDate[]): Promise<CigaretteLog[]> {
  if (dates.length === 0) return [];
  return repositories.cigaretteLogs.selectRows(
    executor,
    `WHERE localDate IN (${toPlaceholders(dates)}) ORDER BY at, rowid`,
    dates
  );
}

/** Orders by rowid, not `createdAt`, so that a clock set backward does not change which entry is last. */
export async function selectLastEnteredLog(executor: SqlExecutor, date: LocalDate): Promise<CigaretteLog | null> {
  const logs = await repositories.cigaretteLogs.selectRows(
    executor,
    "INDEXED BY cigaretteLogsByDate WHERE localDate = ? ORDER BY rowid DESC LIMIT 1",
    [date]
  );
  return logs.at(0) ?? null;
}

export function deleteLogsByDates(executor: SqlExecutor, dates: LocalDate[], kind: "all" | "estimates"): Promise<void> {
  return executor.runStatement(
    `DELETE FROM cigaretteLogs WHERE localDate IN (SELECT value FROM json_each(?)) ${kind === "all" ? "" : "AND isEstimate"}`,
    [JSON.stringify(dates)]
  );
}

/** Links the craving to the entry that the last statement inserted. */
export function linkCravingToNewLog(executor: SqlExecutor, cravingId: string): Promise<void> {
  return executor.runStatement(
    "UPDATE cravingEvents SET logId = (SELECT id FROM cigaretteLogs WHERE rowid = last_insert_rowid()) WHERE id = ?",
    [cravingId]
  );
}

export function repriceLogs(executor: SqlExecutor, { pricePerCig, start, end }: Repricing): Promise<void> {
  return executor.runStatement(
    "UPDATE cigaretteLogs SET pricePerCig = ? WHERE (localDate, at) >= (?, ?) AND (localDate, at) < (?, ?)",
    [pricePerCig, ...start, ...end]
  );
}

export function multiplyLogPrices(executor: SqlExecutor, rate: number): Promise<void> {
  return executor.runStatement("UPDATE cigaretteLogs SET pricePerCig = pricePerCig * ?", [rate]);
}
