import { addDays } from "@/domain/calendar";
import { getWaitedMinutes } from "@/domain/cravingEvent";
import { t } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/format";
import type { CravingEvent, LocalDate } from "@/types/model";

function describeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return t("cravings.today");
  return date === addDays(today, -1) ? t("cravings.yesterday") : formatDate(date, "short");
}

export function describeCravingTime({ localDate, at }: CravingEvent, today: LocalDate): string {
  return t("cravings.dateAndTime", { date: describeDate(localDate, today), time: formatTime(at) });
}

function describeIntensity({ intensityBefore: before, intensityAfter: after }: CravingEvent): string | null {
  if (before === null) return after === null ? null : t("cravings.row.finalIntensity", { after });
  if (after === null) return t("cravings.row.intensity", { before });
  return t("cravings.row.intensityChange", { before, after });
}

/** Lists the trigger, the strength and the waiting time, or asks for the answer. Empty when none is known. */
export function describeCravingDetails(event: CravingEvent): string {
  if (event.smoked === null) return t("cravings.row.unanswered");
  const count = getWaitedMinutes(event);
  return [
    event.trigger && t(`triggers.${event.trigger}`),
    describeIntensity(event),
    count > 0 && t(event.smoked ? "cravings.row.heldOff" : "cravings.row.waited", { count }),
  ]
    .filter(Boolean)
    .join(" · ");
}
