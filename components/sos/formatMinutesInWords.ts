import { i18n } from "@/i18n";

/** Returns "ten minutes" for 10, and digits for a `count` that the catalog does not spell out. */
export function formatMinutesInWords(count: number): string {
  const wordsByCount: Partial<Record<number, string>> = i18n.t("sos.guidance.minutesInWords", { returnObjects: true });
  return wordsByCount[count] ?? i18n.t("common.duration.minutes", { count });
}
