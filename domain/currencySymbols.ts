import symbolsByCode from "@/content/currencySymbols.json";

/** Symbols by ISO 4217 code, without a final period. They are the Unicode CLDR's, plus common abbreviations. */
const CURRENCY_SYMBOLS: Readonly<Record<string, string[] | undefined>> = symbolsByCode;

/** Returns each lowercase text that can stand for `currency` beside an amount, longest first. */
export function listCurrencySymbols(currency: string): string[] {
  return (
    [currency, ...(CURRENCY_SYMBOLS[currency] ?? [])]
      .map((symbol) => symbol.toLowerCase())
      // The period is part of an abbreviation in "Rs.250", and a decimal separator in "$.50".
      .flatMap((symbol) => (/[$£¥\u20a0-\u20cf]$/.test(symbol) ? [symbol] : [symbol, `${symbol}.`]))
      .sort((first, second) => second.length - first.length)
  );
}
