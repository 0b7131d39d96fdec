import type { LocalDate, PromptDismissal } from "@/types/model";
import { countDaysBetween } from "./calendar";

/**
 * True for `durationDays` from the date on which the prompt with `key` was dismissed. A dismissal dated after `today`
 * was stored under a wrong clock and has no effect.
 */
export function isDismissed(
  dismissals: PromptDismissal[],
  key: string,
  today: LocalDate,
  durationDays = Infinity
): boolean {
  return dismissals.some(
    (dismissal) =>
      dismissal.key === key && dismissal.date <= today && countDaysBetween(dismissal.date, today) < durationDays
  );
}
