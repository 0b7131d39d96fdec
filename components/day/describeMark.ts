import { toLocalDate, toTimeOfDay } from "@/domain/calendar";
import { listPendingShares } from "@/domain/pendingShares";
import { t } from "@/i18n";
import { formatMoney, formatTime } from "@/i18n/format";
import type { AppData } from "@/store/appContext";

/** Confirms today's mark, and says when the next credit is due and which goals receive it. */
export function describeMark({ summary, goalFunding }: AppData): string {
  const { nextCreditAt, today, currency } = summary;
  const shares = listPendingShares(summary, goalFunding).map(({ goalName, amount }, index) =>
    t(`day.share.${goalName !== null ? "goal" : index > 0 ? "remainder" : "savings"}`, {
      goalName: goalName ?? "",
      amount: formatMoney(amount, currency),
    })
  );
  if (shares.length === 0) return t("day.marked");
  const creditDay = toLocalDate(nextCreditAt) === today.date ? "today" : "tomorrow";
  return t(`day.markedWithCredit.${toTimeOfDay(nextCreditAt) === "00:00" ? "midnight" : creditDay}`, {
    time: formatTime(nextCreditAt),
    shares: shares.join(", "),
  });
}
