import { getCalendars, type Calendar } from "expo-localization";

export function readCalendarSettings(): Pick<Calendar, "firstWeekday" | "uses24hourClock"> {
  return getCalendars()[0];
}
