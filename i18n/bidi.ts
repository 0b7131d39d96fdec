const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Wraps `text` in a Unicode isolate if it has right-to-left characters, so that it cannot reorder the numbers
 * around it. The leading left-to-right mark keeps the direction of a sentence that starts with `text`.
 */
export function isolateRightToLeftText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
