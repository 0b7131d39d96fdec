import { addDays } from "@/domain/calendar";
import { getWaitedMinutes } from "@/domain/cravingEvent";
import { i18n } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/format";
import type { CravingEvent, LocalDate } from "@/types/model";

function describeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return i18n.t("cravings.today");
  return date === addDays(today, -1) ? i18n.t("cravings.yesterday") : formatDate(date, "short");
}

export function describeCravingTime({ localDate, at }: CravingEvent, today: LocalDate): string {
  return i18n.t("cravings.dateAndTime", { date: describeDate(localDate, today), time: formatTime(at) });
}

function describeIntensity({ intensityBefore: before, intensityAfter: after }: CravingEvent): string | null {
  if (before === null) return after === null ? null : i18n.t("cravings.row.finalIntensity", { after });
  if (after === null) return i18n.t("cravings.row.intensity", { before });
  return i18n.t("cravings.row.intensityChange", { before, after });
}

/** Lists the trigger, the strength and the waiting time, or asks for the answer. Empty when none is known. */
export function describeCravingDetails(event: CravingEvent): string {
  if (event.smoked === null) return i18n.t("cravings.row.unanswered");
  const count = getWaitedMinutes(event);
  return [
    event.trigger && i18n.t(`triggers.${event.trigger}`),
    describeIntensity(event),
    count > 0 && i18n.t(event.smoked ? "cravings.row.heldOff" : "cravings.row.waited", { count }),
  ]
    .filter(Boolean)
    .join(" · ");
}
