import type { LocalDate } from "@/types/model";
import type { WidgetSnapshot } from "@/types/widget";

interface WidgetSource extends Pick<WidgetSnapshot, "date" | "count" | "isSmokeFree"> {
  /** The single-use write token, or null to produce links that never write. */
  token: string | null;
  /** True when a log would be a slip, now or from an upcoming quit date. */
  isQuitting: boolean;
}

export function buildWidgetSnapshot({ token, isQuitting, ...day }: WidgetSource): WidgetSnapshot {
  const query = token === null ? "" : `?token=${token}`;
  return {
    ...day,
    logUrl: `quitapp://log${query}`,
    wholeWidgetLogUrl: `quitapp://log${isQuitting ? "" : query}`,
    smokeFreeUrl: `quitapp://smokefree${query}`,
    sosUrl: "quitapp://sos",
  };
}

/** The snapshot for an installation without a profile. */
export function buildEmptyWidgetSnapshot(date: LocalDate): WidgetSnapshot {
  return buildWidgetSnapshot({ date, count: 0, isSmokeFree: false, token: null, isQuitting: false });
}
