import { addDays, getStartOfDate } from "@/domain/calendar";
import type { Repricing } from "@/domain/profileChange";
import type { DayTotal } from "@/types/history";
import type { CigaretteLog, LocalDate } from "@/types/model";
import type { SqlExecutor } from "./database";
import { repositories } from "./repositories";

/** Aggregates the logs of `dates`, or of every date when it is omitted. */
export function selectDayTotals(executor: SqlExecutor, dates?: LocalDate[]): Promise<DayTotal[]> {
  const filter = dates ? `WHERE localDate IN (${dates.map(() => "?").join()})` : "";
  return executor.queryRows<DayTotal>(
    `SELECT localDate AS date, count(*) AS count, sum(pricePerCig) AS cost, max(at) AS lastAt
     FROM cigaretteLogs ${filter} GROUP BY localDate`,
    dates
  );
}

export function selectLogsByDate(executor: SqlExecutor, date: LocalDate): Promise<CigaretteLog[]> {
  return repositories.cigaretteLogs.selectRows(executor, "WHERE localDate = ? ORDER BY at", [date]);
}

/** Orders by rowid, not `createdAt`, so that a clock set backward does not change which log is last. */
export async function selectLastEnteredLog(executor: SqlExecutor, entryDate: LocalDate): Promise<CigaretteLog | null> {
  const logs = await repositories.cigaretteLogs.selectRows(
    executor,
    "INDEXED BY cigaretteLogsByCreation WHERE createdAt >= ? AND createdAt < ? ORDER BY rowid DESC LIMIT 1",
    [getStartOfDate(entryDate), getStartOfDate(addDays(entryDate, 1))]
  );
  return logs.at(0) ?? null;
}

export function repriceLogs(executor: SqlExecutor, { pricePerCig, startDate, endDate }: Repricing): Promise<void> {
  return executor.runStatement("UPDATE cigaretteLogs SET pricePerCig = ? WHERE localDate >= ? AND localDate < ?", [
    pricePerCig,
    startDate,
    endDate,
  ]);
}

export function multiplyLogPrices(executor: SqlExecutor, rate: number): Promise<void> {
  return executor.runStatement("UPDATE cigaretteLogs SET pricePerCig = pricePerCig * ?", [rate]);
}
