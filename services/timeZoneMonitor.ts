import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import type { TimeZoneMonitor } from "./types";

/** In Hermes, `Date` keeps the launch time zone until the runtime restarts. */
export function createTimeZoneMonitor(): TimeZoneMonitor | undefined {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    async syncTimeZone() {
      const { timeZone } = getCalendars()[0];
      if (timeZone !== launchTimeZone) await reloadAppAsync(`timeZone changed from ${launchTimeZone} to ${timeZone}`);
    },
  };
}
