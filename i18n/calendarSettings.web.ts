import type { Calendar } from "expo-localization";

/** Firefox has no `getWeekInfo`. `firstDay` is 1 for Monday through 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser, expo-localization's `getCalendars` returns null for both settings. */
export function readCalendarSettings(): Pick<Calendar, "firstWeekday" | "uses24hourClock"> {
  // eslint-disable-next-line no-restricted-properties -- This module runs only in browsers.
  const weekInfo = (new Intl.Locale(navigator.language) as LocaleWithWeekInfo).getWeekInfo?.();
  return {
    firstWeekday: weekInfo ? (weekInfo.firstDay % 7) + 1 : null,
    uses24hourClock: !new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12,
  };
}
