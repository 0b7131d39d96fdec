import { t } from "@/i18n";

/** Returns "ten minutes" for 10, and digits for a `count` that the catalog does not spell out. */
export function formatMinutesInWords(count: number): string {
  const wordsByCount: Partial<Record<number, string>> = t("sos.guidance.minutesInWords", { returnObjects: true });
  return wordsByCount[count] ?? t("common.duration.minutes", { count });
}
