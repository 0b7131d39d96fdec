import { t } from "@/i18n";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";
import type { WidgetSnapshot } from "@/types/widget";

/** The formatted text and links of a widget. No value is null, because iOS stores them in a property list. */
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

/** Returns what a widget shows on `date`. The count and the mark belong to the snapshot's own date only. */
export function buildWidgetContent(
  { date: snapshotDate, count: snapshotCount, ...snapshot }: WidgetSnapshot,
  date: LocalDate
): WidgetContent {
  const count = date === snapshotDate ? snapshotCount : 0;
  const isSmokeFree = date === snapshotDate && snapshot.isSmokeFree;
  const formatCaption = (day: string): string => (isSmokeFree ? t("widgets.markedDay", { day }) : day);
  return {
    ...snapshot,
    isSmokeFree,
    count: String(count),
    weekday: formatCaption(formatDatePart(date, "weekday")),
    countLabel: t("widgets.countLabel", {
      status: isSmokeFree ? t("widgets.marked") : t("common.cigarettes", { count }),
      date: formatDate(date, "full"),
    }),
    todayLabel: formatCaption(t("widgets.today")),
    todayCountLabel: isSmokeFree ? t("widgets.marked") : t("widgets.todayCount", { count }),
    logLabel: t("widgets.log"),
    smokeFreeLabel: t(isSmokeFree ? "widgets.marked" : "widgets.smokeFree"),
    sosLabel: t("widgets.sos"),
  };
}
