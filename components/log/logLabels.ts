import type { LogEffect } from "@/domain/logPreview";
import { t } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/format";
import type { CigaretteLog, LocalDate } from "@/types/model";

/** Returns a noun phrase that identifies `log` by its quantity, date and time. */
export function describeLog({ quantity, localDate, at, isEstimate }: CigaretteLog): string {
  const values = { count: quantity, date: formatDate(localDate), time: formatTime(at) };
  return isEstimate ? t("log.description.estimate", values) : t("log.description.timed", values);
}

export function describeLogEffect(effect: LogEffect, today: LocalDate): string {
  const { streakDays } = effect;
  if (effect.kind === "shieldable") {
    const key = effect.offerCount > 1 ? "twoOffers" : effect.deadline === today ? "today" : "tomorrow";
    return t(`log.effect.shieldable.${key}`, { streakDays });
  }
  const { remainingStreakDays, denial, withdrawsOffer } = effect;
  return [
    remainingStreakDays > 0
      ? t("log.effect.shortensStreak", { streakDays, remainingStreakDays })
      : t("log.effect.endsStreak", { streakDays }),
    denial && t(`log.effect.denial.${denial}`),
    withdrawsOffer && t("log.effect.withdrawsOffer"),
    t("log.effect.retained"),
  ]
    .filter(Boolean)
    .join(" ");
}
