import { RuleError } from "./errors";

/** How to read a lone separator before exactly three digits, as in "2.000". */
export type ThreeDigitPolicy = "grouping" | "decimal" | "ambiguous";

const MAX_INPUT_LENGTH = 64;
/** Direction marks and zero-width characters, which copied text often carries. */
const FORMAT_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LONE_SEPARATOR = /^([1-9]\d*)[.,](\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or the Indian groups of two before a last group of three. */
const GROUPED = /^([1-9]\d{0,2}([ .,])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Myanmar and fullwidth digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeText(text: string): string {
  return text
    .replace(/\D/g, toAsciiDigit)
    .replace(/[\u066b\uff0e]/g, ".")
    .replace(/[\u060c\uff0c]/g, ",")
    .replace(/[\s'\u2019\u066c]+/g, " ");
}

/** Removes the first of `symbols` that starts `text`, and the first that ends it. */
function stripSymbols(text: string, symbols: string[]): string {
  const prefix = symbols.find((symbol) => text.toLowerCase().startsWith(symbol)) ?? "";
  const rest = text.slice(prefix.length);
  const suffix = symbols.find((symbol) => rest.toLowerCase().endsWith(symbol)) ?? "";
  return rest.slice(0, rest.length - suffix.length).trim();
}

function splitNumber(text: string, policy: ThreeDigitPolicy): [integerDigits: string, fractionDigits: string] {
  const lone = LONE_SEPARATOR.exec(text);
  if (lone && policy === "grouping") return [lone[1] + lone[2], ""];
  if (lone && policy === "ambiguous") throw new RuleError("numberAmbiguous", { text, digits: lone[1] + lone[2] });

  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped && /\d/.test(text)) return [ungrouped[1], ungrouped[2] ?? ""];

  const grouped = GROUPED.exec(text);
  if (grouped) return [grouped[1].replace(/\D/g, ""), grouped[3] ?? ""];
  throw new RuleError("numberFormat", { text });
}

/**
 * Parses a non-negative decimal with either separator, independent of locale. One of the lowercase `symbols` may
 * precede or follow it. Throws `RuleError`.
 */
export function parseDecimal(
  input: string,
  maxDecimals: number,
  policy: ThreeDigitPolicy = "ambiguous",
  symbols: string[] = []
): number {
  const text = input.replace(FORMAT_CHARACTERS, "").trim();
  if (text === "") throw new RuleError("numberRequired", { length: input.length });
  if (text.length > MAX_INPUT_LENGTH)
    throw new RuleError("textTooLong", { length: text.length, max: MAX_INPUT_LENGTH });

  const [integerDigits, fractionDigits] = splitNumber(stripSymbols(normalizeText(text), symbols), policy);
  if (fractionDigits.replace(/0+$/, "").length > maxDecimals) {
    throw new RuleError(maxDecimals === 0 ? "numberNotInteger" : "numberTooPrecise", { text, max: maxDecimals });
  }
  return Number(`0${integerDigits}.${fractionDigits}0`);
}
