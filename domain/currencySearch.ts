import { CURRENCY_NAMES } from "@/content";

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ł/gi, "l")
    .toUpperCase();
}

/** Returns the codes whose code or name holds every word of `query`. An exact code is first, or else `selected`. */
export function searchCurrencies(query: string, selected: string): string[] {
  const words = foldText(query).trim().split(/\s+/);
  const matches = Object.keys(CURRENCY_NAMES).filter((code) => {
    const text = foldText(`${code} ${CURRENCY_NAMES[code]}`);
    return words.every((word) => text.includes(word));
  });
  const first = [words[0], selected].find((code) => matches.includes(code));
  return first ? [first, ...matches.filter((code) => code !== first)] : matches;
}
