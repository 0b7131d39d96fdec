import type { TimeZoneMonitor } from "./types";

/** A browser's `Date` follows the system's time zone by itself. */
export function createTimeZoneMonitor(): TimeZoneMonitor | undefined {
  return undefined;
}
