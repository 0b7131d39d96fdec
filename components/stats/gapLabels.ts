import { describeDayCount } from "@/components/day/dayLabels";
import { countGapDays, GAP_KINDS, getGapKind, type GapKind } from "@/domain/stats";
import { t } from "@/i18n";
import type { DayRecord } from "@/types/history";

/** What a chart shows in place of a date's count. */
export const GAP_SYMBOLS: Record<GapKind, string> = { unconfirmed: "?", untracked: "–" };

export function describeCountOrGap(day: DayRecord): string {
  const gapKind = getGapKind(day);
  return gapKind ? t(`day.status.${gapKind}`) : describeDayCount(day);
}

/** Returns a text such as "2 days unconfirmed" for each kind of gap in `days`. */
export function describeGaps(days: DayRecord[]): string[] {
  return GAP_KINDS.flatMap((kind) => {
    const count = countGapDays(days, kind);
    return count > 0 ? t(`stats.gapDays.${kind}`, { count }) : [];
  });
}
