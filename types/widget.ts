import type { LocalDate } from "./model";

/** Everything that a home screen widget displays or links to. */
export interface WidgetSnapshot {
  date: LocalDate;
  /** Cigarettes logged on `date`. A widget displays 0 on any other date. */
  count: number;
  /** True when `date` is marked smoke-free and has no entry. */
  isSmokeFree: boolean;
  logUrl: string;
  /** The log link for a widget whose whole surface is one tap target. */
  wholeWidgetLogUrl: string;
  smokeFreeUrl: string;
  sosUrl: string;
}
