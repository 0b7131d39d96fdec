import { t } from "@/i18n";

const WORDS_BY_COUNT: Partial<Record<number, string>> = t("sos.guidance.minutesInWords", { returnObjects: true });

/** Returns "ten minutes" for 10, and digits for a `count` that the catalog does not spell out. */
export function formatMinutesInWords(count: number): string {
  return WORDS_BY_COUNT[count] ?? t("common.duration.minutes", { count });
}
