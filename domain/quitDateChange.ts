import type { History } from "@/types/history";
import type { Instant, LocalDate } from "@/types/model";
import { toLocalDate } from "./calendar";
import { RuleError } from "./errors";
import { isSameMinute, parseDate, parseQuitTime, type DateTimeInput } from "./inputs";
import { getLatestPeriod } from "./periods";
import type { ProfileChange } from "./profileChange";

export const QUIT_DATE_INTENTS = ["correction", "newAttempt"] as const;

export interface QuitDateInput {
  intent: (typeof QUIT_DATE_INTENTS)[number];
  quitDateTime: DateTimeInput | null;
  /** For a new attempt: the first date on which the user smoked without logging. */
  relapseDate: string;
}

export function parseRelapseDate(input: QuitDateInput, history: History, now: Instant): LocalDate | undefined {
  if (input.intent === "correction") return undefined;
  const [date, today] = [parseDate(input.relapseDate), toLocalDate(now)];
  if (date > today || (date < today && date < getLatestPeriod(history.periods).startDate)) {
    throw new RuleError("relapseDateOutOfRange", { date, today });
  }
  return date;
}

/** The range of the quit date is checked only when it changes. */
export function parseNewQuitTime(
  { intent, quitDateTime, relapseDate }: QuitDateInput,
  history: History,
  now: Instant
): Instant {
  const { startAt } = getLatestPeriod(history.periods);
  if (intent === "correction" && isSameMinute(quitDateTime, startAt)) return startAt;
  const quitAt = parseQuitTime(quitDateTime, now);
  if (intent === "newAttempt" && toLocalDate(quitAt) < relapseDate)
    throw new RuleError("quitDateBeforeRelapse", { quitAt, relapseDate });
  return quitAt;
}

export function parseQuitDateChange(input: QuitDateInput, history: History, now: Instant): ProfileChange {
  const relapseDate = parseRelapseDate(input, history, now);
  const quitAt = parseNewQuitTime(input, history, now);
  if (input.intent === "correction") return { type: "correctQuitDate", quitAt };
  return { type: "newPeriod", approach: { mode: "quit", startAt: quitAt, dailyTarget: null }, relapseDate };
}
