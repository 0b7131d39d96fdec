import { TRIGGERS, type CigaretteLog, type Instant } from "@/types/model";
import { isInstant, isLocalDate, toInstant, toLocalDate, toTimeOfDay } from "./calendar";
import { toDateTimeInput, type DateTimeInput } from "./inputs";
import type { LogInput } from "./logs";

/** The parameters of `/log`. Any app can send them, and a repeated one arrives as an array. */
export type LogParams = Partial<Record<"id" | "date" | "at" | "trigger" | "craving" | "token", string | string[]>>;

export type LogFormValues = Required<LogInput>;

/** Returns undefined for a parameter that is missing, empty or repeated. */
export function getParam(params: LogParams, name: keyof LogParams): string | undefined {
  const value = params[name];
  return typeof value === "string" && value !== "" ? value : undefined;
}

function getInitialDateTime(params: LogParams, now: Instant): DateTimeInput | null {
  const [at = "", date = ""] = [getParam(params, "at"), getParam(params, "date")];
  if (isInstant(at) && toInstant(at) <= now) return toDateTimeInput(at);
  return isLocalDate(date) && date < toLocalDate(now) ? { date, time: toTimeOfDay(now) } : null;
}

/** Returns the values with which the Log sheet opens. It ignores an invalid or future parameter. */
export function getInitialLogValues(params: LogParams, now: Instant, existing?: CigaretteLog): LogFormValues {
  return {
    dateTime: existing ? null : getInitialDateTime(params, now),
    trigger: existing?.trigger ?? TRIGGERS.find((trigger) => trigger === params.trigger) ?? null,
    note: existing?.note ?? "",
    quantity: String(existing?.quantity ?? 1),
    isEstimate: existing?.isEstimate ?? false,
  };
}
