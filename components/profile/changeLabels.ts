import type { ChangeEffects } from "@/domain/changeEffects";
import { t } from "@/i18n";
import { formatDate, formatMoney } from "@/i18n/format";
import type { Summary } from "@/types/history";

/** Names the smoke-free days and savings that outlast a relapse, or returns null when there are none. */
export function describeRetainedTotals({
  smokeFreeDays,
  saved,
  currency,
}: Pick<Summary, "smokeFreeDays" | "saved" | "currency">): string | null {
  const amount = formatMoney(saved, currency);
  if (smokeFreeDays > 0) return t("profile.retained.daysAndMoney", { count: smokeFreeDays, amount });
  return saved > 0 ? t("profile.retained.money", { amount }) : null;
}

export function describeEffects(effects: ChangeEffects): string[] {
  const { hiddenRanges, replacedQuitDate, clearedCheckCount, withdrawsShieldOffer, reopenedGoalNames } = effects;
  return [
    effects.endsAttempt && t("profile.effects.endsAttempt"),
    ...hiddenRanges.map(({ mode, firstDate, lastDate }) =>
      t(`profile.effects.hidden.${mode}`, {
        dates:
          firstDate === lastDate
            ? t("profile.effects.onDate", { date: formatDate(firstDate) })
            : t("profile.effects.betweenDates", {
                firstDate: formatDate(firstDate),
                lastDate: formatDate(lastDate),
              }),
      })
    ),
    hiddenRanges.length > 0 && t("profile.effects.reversible"),
    replacedQuitDate !== null && t("profile.effects.replacedQuitDate", { date: formatDate(replacedQuitDate) }),
    withdrawsShieldOffer && t("profile.effects.shieldOffer"),
    clearedCheckCount > 0 && t("profile.effects.clearedChecks", { count: clearedCheckCount }),
    reopenedGoalNames.length > 0 &&
      t("profile.effects.reopenedGoals", { count: reopenedGoalNames.length, names: reopenedGoalNames.join(", ") }),
  ].filter((sentence) => sentence !== false);
}
