import { Limits } from "@/constants/limits";
import type { DayTotal, History } from "@/types/history";
import type { CigaretteLog, Instant, LocalDate, PriceRevision, Trigger } from "@/types/model";
import { addYears, getEarliest, getLatest, getStartOfDate, toLocalDate } from "./calendar";
import { parseLogTime, parseNote, parseQuantity, type DateTimeInput } from "./inputs";
import { getPricePerCigarette } from "./money";
import { findLogPrice } from "./prices";

export interface LogInput {
  /** Null means the moment of the tap for a new entry, and the stored instant for an edited one. */
  dateTime: DateTimeInput | null;
  trigger: Trigger | null;
  note: string;
  /** This and `isEstimate` default to the edited entry's values, or else to one timed cigarette. */
  quantity?: string;
  isEstimate?: boolean;
}

export type LogValues = Omit<CigaretteLog, "id">;

export function createEmptyTotal(date: LocalDate): DayTotal {
  return { date, count: 0, cost: 0, lastAt: null };
}

export function addLogToTotal({ date, count, cost, lastAt }: DayTotal, log: LogValues): DayTotal {
  return {
    date,
    count: count + log.quantity,
    cost: cost + log.quantity * log.pricePerCig,
    lastAt: log.isEstimate ? lastAt : getLatest(log.at, lastAt ?? log.at),
  };
}

/** Returns the instant and date of an entry. An estimate is stored at the start of its date. */
export function parseLogPosition(
  input: LogInput,
  now: Instant,
  existing?: CigaretteLog
): Pick<CigaretteLog, "at" | "localDate" | "isEstimate"> {
  const isEstimate = input.isEstimate ?? existing?.isEstimate ?? false;
  if (existing && input.dateTime === null) {
    const { at, localDate } = existing;
    return { at: isEstimate && !existing.isEstimate ? getStartOfDate(localDate) : at, localDate, isEstimate };
  }
  const at = parseLogTime(
    isEstimate ? { date: input.dateTime?.date ?? toLocalDate(now), time: "00:00" } : input.dateTime,
    now
  );
  return { at, localDate: toLocalDate(at), isEstimate };
}

/** An edited entry keeps its price snapshot unless it moves to another price's dates. */
export function parseLog(input: LogInput, prices: PriceRevision[], now: Instant, existing?: CigaretteLog): LogValues {
  const position = parseLogPosition(input, now, existing);
  const price = findLogPrice(prices, position);
  return {
    ...position,
    quantity: input.quantity === undefined ? (existing?.quantity ?? 1) : parseQuantity(input.quantity),
    trigger: position.isEstimate ? null : input.trigger,
    note: parseNote(input.note),
    pricePerCig:
      existing && findLogPrice(prices, existing) === price ? existing.pricePerCig : getPricePerCigarette(price),
    createdAt: existing?.createdAt ?? now,
  };
}

/** Returns the dates with entries that only a wrong clock explains: after today, or beyond the limit for backdating. */
export function listMisdatedDates({ dayTotals, periods }: History, today: LocalDate): LocalDate[] {
  const firstDate = addYears(getEarliest(today, periods[0].startDate), -Limits.maxLogYearsAgo);
  return [...dayTotals.keys()].filter((date) => date > today || date < firstDate).sort();
}
