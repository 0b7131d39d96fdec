import countryToCurrency from "country-to-currency";
import { getLocales } from "expo-localization";
import { CURRENCY_NAMES } from "@/content";
import { readCalendarSettings } from "./calendarSettings";

const [locale] = getLocales();
const FALLBACK_CURRENCY = "USD";
const MONDAY = 2;

export const { regionCode } = locale;

/**
 * Numbers appear inside English text, beside ASCII digits. They follow the device's locale unless it is
 * right-to-left or has other digits.
 */
export function getNumberLocale(): string {
  const { languageTag, textDirection } = locale;
  return textDirection !== "rtl" && (1).toLocaleString(languageTag) === "1" ? languageTag : "en";
}

export function getDefaultCurrency(): string {
  // Browsers report a region but no currency.
  const currency = locale.currencyCode ?? countryToCurrency[regionCode as keyof typeof countryToCurrency];
  return currency in CURRENCY_NAMES ? currency : FALLBACK_CURRENCY;
}

let calendarSettings: ReturnType<typeof readCalendarSettings> | undefined;

/** Returns 0 for Sunday through 6 for Saturday. */
export function getFirstWeekday(): number {
  calendarSettings ??= readCalendarSettings();
  return (calendarSettings.firstWeekday ?? MONDAY) - 1;
}

export function has24HourClock(): boolean {
  calendarSettings ??= readCalendarSettings();
  return calendarSettings.uses24hourClock ?? true;
}
