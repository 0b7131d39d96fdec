/** One parser per input, shared by forms and store actions. Each returns the value to store or throws `RuleError`. */
import { getCurrencyDigits, isHighDenomination } from "@/constants/currencies";
import { Limits } from "@/constants/limits";
import type { Approach, Instant, LocalDate, Mode, SmokingHabit, TimeOfDay } from "@/types/model";
import { addDays, addYears, combineDateAndTime, isLocalDate, isTimeOfDay, toLocalDate, toTimeOfDay } from "./calendar";
import { listCurrencySymbols } from "./currencySymbols";
import { RuleError } from "./errors";
import { toMajorUnits, toMinorUnits } from "./money";
import { parseDecimal, type ThreeDigitPolicy } from "./numberParser";

export type HabitInput = Record<keyof SmokingHabit, string>;

export interface DateTimeInput {
  date: LocalDate;
  time: TimeOfDay;
}

export interface ApproachInput {
  mode: Mode;
  /** Null means the moment of saving. */
  quitDateTime: DateTimeInput | null;
  dailyTarget: string;
}

const CONVERSION_RATE_DECIMALS = 10;

function requireAtMost(value: number, max: number): number {
  if (value > max) throw new RuleError("numberTooLarge", { value, max });
  return value;
}

function requirePositive(value: number, max: number): number {
  if (value <= 0) throw new RuleError("numberNotPositive", { value });
  return requireAtMost(value, max);
}

function getMoneyPolicy(currency: string): ThreeDigitPolicy {
  if (isHighDenomination(currency)) return "grouping";
  return getCurrencyDigits(currency) === 3 ? "decimal" : "ambiguous";
}

function parseMoney(text: string, currency: string, max: number): number {
  const value = parseDecimal(
    text,
    getCurrencyDigits(currency),
    getMoneyPolicy(currency),
    listCurrencySymbols(currency)
  );
  return requirePositive(value, max);
}

export function getMaxPackPrice(currency: string): number {
  return isHighDenomination(currency) ? Limits.maxHighDenominationPackPrice : Limits.maxPackPrice;
}

export function parsePackPrice(text: string, currency: string): number {
  return parseMoney(text, currency, getMaxPackPrice(currency));
}

export function parseGoalTarget(text: string, currency: string): number {
  return parseMoney(text, currency, Limits.maxGoalTarget);
}

/** Returns the text that a money field shows for a stored `amount`. */
export function toMoneyInput(amount: number, currency: string): string {
  return toMajorUnits(toMinorUnits(amount, currency), currency).toFixed(getCurrencyDigits(currency));
}

export function parseBaseline(text: string): number {
  return requireAtMost(parseDecimal(text, 2), Limits.maxCigarettesPerDay);
}

export function parsePerPack(text: string): number {
  return requirePositive(parseDecimal(text, 0), Limits.maxPerPack);
}

export function parseQuantity(text: string): number {
  return requirePositive(parseDecimal(text, 0), Limits.maxCigarettesPerDay);
}

export function parseDailyTarget(text: string): number {
  return requireAtMost(parseDecimal(text, 0), Limits.maxCigarettesPerDay);
}

export function parseHabit(input: HabitInput, currency: string): SmokingHabit {
  return {
    baselinePerDay: parseBaseline(input.baselinePerDay),
    perPack: parsePerPack(input.perPack),
    packPrice: parsePackPrice(input.packPrice, currency),
  };
}

export function toHabitInput({ baselinePerDay, perPack, packPrice }: SmokingHabit, currency: string): HabitInput {
  return {
    baselinePerDay: String(baselinePerDay),
    perPack: String(perPack),
    packPrice: toMoneyInput(packPrice, currency),
  };
}

/** A converted price has more decimals than its field shows. Unless it was edited, it keeps them. */
export function parseEditedHabit(input: HabitInput, currency: string, stored: SmokingHabit): SmokingHabit {
  const habit = parseHabit(input, currency);
  return habit.packPrice === Number(toMoneyInput(stored.packPrice, currency))
    ? { ...habit, packPrice: stored.packPrice }
    : habit;
}

/** A rate of 1,000 or more occurs only when `targetCurrency` is high-denomination, so only then is "1.085" ambiguous. */
export function parseConversionRate(text: string, targetCurrency: string): number {
  const policy = isHighDenomination(targetCurrency) ? "ambiguous" : "decimal";
  return requirePositive(parseDecimal(text, CONVERSION_RATE_DECIMALS, policy), Limits.maxConversionRate);
}

/** Counts code points, so that an emoji is not counted twice. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && countCharacters(text) <= maxLength);
}

function parseText(input: string, maxLength: number): string {
  // SQLite bindings truncate a string at U+0000.
  const text = input.replace(/\r\n?/g, "\n").replaceAll("\0", "").trim();
  if (!isWithinLength(text, maxLength)) throw new RuleError("textTooLong", { length: text.length, max: maxLength });
  return text;
}

export function parseNote(input: string): string | null {
  return parseText(input, Limits.maxNoteLength) || null;
}

export function parseReflectionDraft(input: string): string {
  return parseText(input, Limits.maxReflectionLength);
}

export function isReflectionComplete(text: string): boolean {
  return countCharacters(text.trim()) >= Limits.minReflectionLength;
}

export function parseReflection(input: string): string {
  const text = parseReflectionDraft(input);
  if (!isReflectionComplete(text))
    throw new RuleError("reflectionTooShort", { length: countCharacters(text), min: Limits.minReflectionLength });
  return text;
}

export function parseGoalName(input: string): string {
  const name = parseText(input.replace(/\s+/g, " "), Limits.maxGoalNameLength);
  if (name === "") throw new RuleError("goalNameRequired", { length: input.length });
  return name;
}

export function parseDate(text: string): LocalDate {
  if (!isLocalDate(text)) throw new RuleError("dateInvalid", { text });
  return text;
}

export function parsePastDate(text: string, today: LocalDate): LocalDate {
  if (parseDate(text) > today) throw new RuleError("dayInFuture", { text, today });
  return text;
}

export function parseTimeOfDay(text: string): TimeOfDay {
  if (!isTimeOfDay(text)) throw new RuleError("timeInvalid", { text });
  return text;
}

export function toDateTimeInput(instant: Instant): DateTimeInput {
  return { date: toLocalDate(instant), time: toTimeOfDay(instant) };
}

export function isSameMinute(input: DateTimeInput | null, instant: Instant): boolean {
  return input?.date === toLocalDate(instant) && input.time === toTimeOfDay(instant);
}

/** A null `input` stands for `now`. */
function parseDateTime(input: DateTimeInput | null, now: Instant): Instant {
  return input ? combineDateAndTime(parseDate(input.date), parseTimeOfDay(input.time)) : now;
}

export function parseLogTime(input: DateTimeInput | null, now: Instant): Instant {
  const at = parseDateTime(input, now);
  if (at > now) throw new RuleError("logInFuture", { at, now });
  if (toLocalDate(at) < addYears(toLocalDate(now), -Limits.maxLogYearsAgo)) {
    throw new RuleError("logTooEarly", { at, max: Limits.maxLogYearsAgo });
  }
  return at;
}

export function parseQuitTime(input: DateTimeInput | null, now: Instant): Instant {
  const quitAt = parseDateTime(input, now);
  const [quitDate, today] = [toLocalDate(quitAt), toLocalDate(now)];
  if (quitDate < addYears(today, -Limits.maxQuitYearsAgo)) {
    throw new RuleError("quitDateTooEarly", { quitDate, today, max: Limits.maxQuitYearsAgo });
  }
  if (quitDate > addDays(today, Limits.maxQuitDaysAhead)) {
    throw new RuleError("quitDateTooLate", { quitDate, today, max: Limits.maxQuitDaysAhead });
  }
  return quitAt;
}

export function parseApproach({ mode, quitDateTime, dailyTarget }: ApproachInput, now: Instant): Approach {
  return {
    mode,
    startAt: mode === "quit" ? parseQuitTime(quitDateTime, now) : now,
    dailyTarget: mode === "reduce" ? parseDailyTarget(dailyTarget) : null,
  };
}
