import dayjs from "dayjs";
import { getCurrencyDigits } from "@/constants/currencies";
import { CURRENCY_NAMES } from "@/content";
import type { Instant, LocalDate, MinorUnits } from "@/types/model";
import { getNumberLocale, has24HourClock, regionCode } from "./deviceLocale";
import { t } from "./index";

const isMonthFirst = ["US", "CA", "PH"].includes(regionCode ?? "");
const LONG_DATE = isMonthFirst ? "MMMM D" : "D MMMM";
const YEAR_SUFFIX = isMonthFirst ? ", YYYY" : " YYYY";
const DATE_PATTERNS = { short: isMonthFirst ? "MMM D" : "D MMM", long: LONG_DATE, full: `dddd, ${LONG_DATE}` };
const DATE_PART_PATTERNS = {
  weekday: "ddd",
  weekdayName: "dddd",
  dateWithYear: LONG_DATE + YEAR_SUFFIX,
  dayOfMonth: "D",
  dayAndMonth: DATE_PATTERNS.short,
  month: "MMMM YYYY",
};

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing a format costs far more than using it, so each is cached. */
function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(getNumberLocale(), options);
  numberFormats.set(key, format);
  return format;
}

export function formatMoney(amount: MinorUnits, currency: string, decimalCount = getCurrencyDigits(currency)): string {
  const format = getNumberFormat({
    style: "currency",
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return format.format(amount / 10 ** getCurrencyDigits(currency));
}

export function formatWholeMoney(amount: MinorUnits, currency: string): string {
  return formatMoney(amount, currency, 0);
}

export function formatMoneyChange(amount: MinorUnits, currency: string): string {
  return `${amount < 0 ? "−" : "+"}${formatMoney(Math.abs(amount), currency)}`;
}

export function formatCurrencyName(currency: string): string {
  return currency in CURRENCY_NAMES ? `${currency} · ${CURRENCY_NAMES[currency]}` : currency;
}

export function formatNumber(value: number, maxDecimals = 2): string {
  return getNumberFormat({ maximumFractionDigits: maxDecimals }).format(value);
}

/** Includes the year unless it is the current one. */
export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS = "long"): string {
  const day = dayjs(date);
  return day.format(DATE_PATTERNS[style] + (day.year() === dayjs().year() ? "" : YEAR_SUFFIX));
}

export function formatDatePart(date: LocalDate, part: keyof typeof DATE_PART_PATTERNS): string {
  return dayjs(date).format(DATE_PART_PATTERNS[part]);
}

export function formatTime(instant: Instant): string {
  return dayjs(instant).format(has24HourClock() ? "HH:mm" : "h:mm A");
}

export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** Formats `durationMs` in the largest unit of which it holds at least two. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.ceil(durationMs / 60_000);
  const units = [
    ["years", 525_600],
    ["months", 43_200],
    ["days", 1440],
    ["hours", 60],
  ] as const;
  const [unit, unitMinutes] = units.find(([, size]) => minutes >= 2 * size) ?? (["minutes", 1] as const);
  return t(`common.duration.${unit}`, { count: Math.round(minutes / unitMinutes) });
}
