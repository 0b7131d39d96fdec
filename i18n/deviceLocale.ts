import countryToCurrency from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";
import { CURRENCY_NAMES } from "@/content";

const [locale] = getLocales();
const FALLBACK_CURRENCY = "USD";
const MONDAY = 2;

export const { languageTag, regionCode } = locale;

export function getDefaultCurrency(): string {
  // Browsers report a region but no currency.
  const currency = locale.currencyCode ?? countryToCurrency[regionCode as keyof typeof countryToCurrency];
  return currency in CURRENCY_NAMES ? currency : FALLBACK_CURRENCY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
}

let is24HourClock: boolean | undefined;

export function has24HourClock(): boolean {
  is24HourClock ??= getCalendars()[0].uses24hourClock ?? true;
  return is24HourClock;
}
