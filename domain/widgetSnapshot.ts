import type { LocalDate } from "@/types/model";
import type { WidgetSnapshot } from "@/types/widget";

interface WidgetSource {
  date: LocalDate;
  count: number;
  /** The single-use write token, or null to produce links that never write. */
  token: string | null;
  /** True when a log would be a slip, now or from an upcoming quit date. */
  isQuitting: boolean;
}

export function buildWidgetSnapshot({ date, count, token, isQuitting }: WidgetSource): WidgetSnapshot {
  const query = token === null ? "" : `?token=${token}`;
  return {
    date,
    count,
    logUrl: `quitapp://log${query}`,
    wholeWidgetLogUrl: `quitapp://log${isQuitting ? "" : query}`,
    smokeFreeUrl: `quitapp://smokefree${query}`,
    sosUrl: "quitapp://sos",
  };
}

/** The snapshot for an installation without a profile. */
export function buildEmptyWidgetSnapshot(date: LocalDate): WidgetSnapshot {
  return buildWidgetSnapshot({ date, count: 0, token: null, isQuitting: false });
}
