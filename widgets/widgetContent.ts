import { i18n } from "@/i18n";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";
import type { WidgetSnapshot } from "@/types/widget";

/** The finished text and links of a widget. No value is null, because iOS stores them in a property list. */
export interface WidgetContent extends Omit<WidgetSnapshot, "date" | "count"> {
  count: string;
  weekday: string;
  countLabel: string;
  todayLabel: string;
  todayCountLabel: string;
  logLabel: string;
  smokeFreeLabel: string;
  sosLabel: string;
}

/** Returns what a widget shows on `date`. The count belongs to the snapshot's own date only. */
export function buildWidgetContent(
  { date: snapshotDate, count: snapshotCount, ...links }: WidgetSnapshot,
  date: LocalDate
): WidgetContent {
  const count = date === snapshotDate ? snapshotCount : 0;
  return {
    ...links,
    count: String(count),
    weekday: formatDatePart(date, "weekday"),
    countLabel: i18n.t("widgets.countLabel", {
      cigarettes: i18n.t("common.cigarettes", { count }),
      date: formatDate(date, "full"),
    }),
    todayLabel: i18n.t("home.title"),
    todayCountLabel: `${count} ${i18n.t("home.todayCount", { count })}`,
    logLabel: i18n.t("log.title"),
    smokeFreeLabel: i18n.t("widgets.smokeFree"),
    sosLabel: i18n.t("widgets.sos"),
  };
}
