import type { CigaretteLog, Instant, LocalDate, PriceRevision, SmokingHabit } from "@/types/model";
import { addDays, findEffectiveOn, toLocalDate } from "./calendar";
import { RuleError } from "./errors";
import { getPricePerCigarette } from "./money";

/** A position in the order of entries: by date, then by instant. */
export type LogPosition = [date: LocalDate, at: Instant];

/** Sets the price snapshot of the entries in `[start, end)`. */
export interface Repricing {
  start: LogPosition;
  end: LogPosition;
  pricePerCig: number;
}

export interface PriceListChange {
  prices: PriceRevision[];
  repricing?: Repricing;
}

const MIN_POSITION: LogPosition = ["", ""];
const MAX_POSITION: LogPosition = ["9999-12-31", ""];

export function isSameHabit(first: SmokingHabit, second: SmokingHabit): boolean {
  return (["baselinePerDay", "perPack", "packPrice"] as const).every((field) => first[field] === second[field]);
}

export function findPrice(prices: PriceRevision[], date: LocalDate): PriceRevision {
  return findEffectiveOn(prices, date) ?? prices[0];
}

/** On the date of a price change, an entry from before the change has the earlier price. */
export function findLogPrice(
  prices: PriceRevision[],
  { localDate, at }: Pick<CigaretteLog, "localDate" | "at">
): PriceRevision {
  const price = findPrice(prices, localDate);
  const precedesChange = price.effectiveDate === localDate && at < (price.effectiveAt ?? "");
  return precedesChange ? findPrice(prices, addDays(localDate, -1)) : price;
}

/** Covers the entries for which `findLogPrice` returns `prices[index]`. */
function createRepricing(prices: PriceRevision[], index: number, habit: SmokingHabit): Repricing {
  const toPosition = (price: PriceRevision): LogPosition => [price.effectiveDate, price.effectiveAt ?? ""];
  return {
    start: index === 0 ? MIN_POSITION : toPosition(prices[index]),
    end: index === prices.length - 1 ? MAX_POSITION : toPosition(prices[index + 1]),
    pricePerCig: getPricePerCigarette(habit),
  };
}

/** Replaces the values of the price that applies on `date`. */
export function correctPrice(prices: PriceRevision[], date: LocalDate, habit: SmokingHabit): PriceListChange {
  const price = findPrice(prices, date);
  const { baselinePerDay, perPack, packPrice } = habit;
  const isRepriced = getPricePerCigarette(habit) !== getPricePerCigarette(price);
  return {
    prices: prices.map((other) => (other === price ? { ...price, baselinePerDay, perPack, packPrice } : other)),
    repricing: isRepriced ? createRepricing(prices, prices.indexOf(price), habit) : undefined,
  };
}

/** Makes a price start on `date`, as a copy of the one that applies then. */
function splitPrices(prices: PriceRevision[], date: LocalDate, effectiveAt: Instant | null): PriceRevision[] {
  const price = findPrice(prices, date);
  if (price !== prices[0] && price.effectiveDate === date) return prices;
  const earlier = price.effectiveDate < date ? price : { ...price, effectiveDate: addDays(date, -1) };
  return prices.flatMap((other) =>
    other === price ? [earlier, { ...price, effectiveDate: date, effectiveAt }] : other
  );
}

/** Applies `habit` from `now`. Earlier dates and entries keep their figures. */
export function startPrice(prices: PriceRevision[], now: Instant, habit: SmokingHabit): PriceListChange {
  const today = toLocalDate(now);
  if (isSameHabit(findPrice(prices, today), habit)) return { prices };
  return correctPrice(splitPrices(prices, today, now), today, habit);
}

/** The price before the removed one takes over its dates and entries. */
export function removePrice(prices: PriceRevision[], effectiveDate: LocalDate): PriceListChange {
  const index = prices.findIndex((price) => price.effectiveDate === effectiveDate);
  if (index < 1) throw new RuleError("recordMissing", { effectiveDate });
  return {
    prices: prices.filter((price) => price !== prices[index]),
    repricing: createRepricing(prices, index, prices[index - 1]),
  };
}

export function setBaselineFrom(prices: PriceRevision[], date: LocalDate, baselinePerDay: number): PriceRevision[] {
  return splitPrices(prices, date, null).map((price) =>
    price.effectiveDate >= date ? { ...price, baselinePerDay } : price
  );
}
