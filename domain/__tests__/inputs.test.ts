import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import { RuleError } from "../errors";
import {
  parseBaseline,
  parseConversionRate,
  parseDailyTarget,
  parseGoalName,
  parseGoalTarget,
  parseNote,
  parsePackPrice,
  parsePerPack,
  parseReflection,
} from "../inputs";

test.each([
  ...["8,50", "8.50", " 8,5 ", "٨٫٥٠", "۸,۵", "８．５", "08.5\n"].map((text) => [text, "EUR", 8.5]),
  ...["1 200,50", "1.200,50", "1,200.50", "1\u202f200,5", "1’200.50", "١٬٢٠٠٫٥"].map((text) => [text, "EUR", 1200.5]),
  ...["€8,50", "8,50\u00a0€", "eur 8.50", "€8.50 EUR"].map((text) => [text, "EUR", 8.5]),
  ...["\u200e8,50", "\u202a8.50\u202c", "\u2066 8,5 €\u2069", "\u061c٨٫٥"].map((text) => [text, "EUR", 8.5]),
  ...["580円", "¥580", "￥５８０"].map((text) => [text, "JPY", 580]),
  ["$.50", "USD", 0.5],
  ["Rs.250", "INR", 250],
  ["60,00 kr.", "DKK", 60],
  [",5", "EUR", 0.5],
  ["8.", "EUR", 8],
  ["1.000.000", "EUR", 1e6],
  ["1,00,000", "INR", 100_000],
  ["35.000", "IDR", 35_000],
  ["4,500", "KRW", 4500],
  ["4500.00", "KRW", 4500],
  ["1,250", "KWD", 1.25],
])("%j in %s is %d", (text, currency, expected) => {
  expect(parseGoalTarget(text, currency)).toBe(expected);
});

test.each([
  ...["-1", "1e3", "8,5,0", "abc", ".", "8 50", "1,200,50", "0x10", "Infinity"].map((text) => [
    text,
    "EUR",
    "numberFormat",
  ]),
  ...["$8.50", "580円", "€", "€€8", "8€50", "-€8", "€-8"].map((text) => [text, "EUR", "numberFormat"]),
  ["", "EUR", "numberRequired"],
  ["\u200f", "EUR", "numberRequired"],
  ["2.000", "EUR", "numberAmbiguous"],
  ["0,875", "EUR", "numberTooPrecise"],
  ["0", "EUR", "numberNotPositive"],
  ["1000.01", "EUR", "numberTooLarge"],
  ["10 000 001", "IDR", "numberTooLarge"],
  ["450,5", "JPY", "numberNotInteger"],
  ["9".repeat(65), "EUR", "textTooLong"],
])("the pack price %j in %s is refused with %s", (text, currency, code) => {
  expect(() => parsePackPrice(text, currency)).toThrow(code);
});

test("counts accept both ends of their range and nothing beyond", () => {
  expect([
    parseBaseline("0"),
    parseBaseline("12,5"),
    parsePerPack("1"),
    parsePerPack("100"),
    parseDailyTarget("0"),
  ]).toEqual([0, 12.5, 1, 100, 0]);
  expect(() => parseBaseline("200.5")).toThrow("numberTooLarge");
  expect(() => parsePerPack("101")).toThrow("numberTooLarge");
  expect(() => parseDailyTarget("2,5")).toThrow("numberNotInteger");
});

test("a rate with three decimals is ambiguous only for a high-denomination currency", () => {
  expect(parseConversionRate("1.085", "USD")).toBe(1.085);
  expect(() => parseConversionRate("1,450", "KRW")).toThrow("numberAmbiguous");
});

test("text limits count code points after trimming", () => {
  expect(parseGoalName(` ${"🚲".repeat(40)} `)).toBe("🚲".repeat(40));
  expect(parseNote(" one\r\ntwo ")).toBe("one\ntwo");
  expect(parseNote(" \n")).toBeNull();
  expect(() => parseGoalName(" ")).toThrow("goalNameRequired");
  expect(() => parseNote("x".repeat(501))).toThrow('textTooLong {"length":501,"max":500}');
  expect(() => parseReflection("Too short".padEnd(30))).toThrow("reflectionTooShort");
});

test("mutated number input gives a value in range or a named error", () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(..."0001259.,, -e٣٫") })
  );
  const property = fc.property(textArbitrary, fc.constantFrom("EUR", "KRW", "KWD", "INR"), (text, currency) => {
    try {
      const value = parseGoalTarget(text, currency);
      return value > 0 && value <= 1e12;
    } catch (error) {
      return error instanceof RuleError;
    }
  });
  expect(fc.check(property, { ...PROPERTY_OPTIONS, numRuns: 5000 }).counterexample).toBeNull();
});

test("an amount formatted in any locale parses back", () => {
  const localeArbitrary = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "ar-EG", "fa-IR", "bn-BD");
  const property = fc.property(fc.integer({ min: 1, max: 2e9 }), localeArbitrary, (cents, locale) => {
    expect(parseGoalTarget((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }), "EUR")).toBe(
      cents / 100
    );
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test.each([
  ["ar-EG", "EGP"],
  ["he-IL", "ILS"],
  ["ja-JP", "JPY"],
  ["pl-PL", "PLN"],
  ["pt-BR", "BRL"],
  ["fr-FR", "USD"],
  ["en-US", "CAD"],
])("a price copied from a page in %s parses as %s", (locale, currency) => {
  expect(parseGoalTarget((12_580).toLocaleString(locale, { style: "currency", currency }), currency)).toBe(12_580);
});
