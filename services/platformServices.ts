import { databaseFile } from "@/db/databaseFile";
import { backupFiles } from "./backupFiles";
import { createNotifier } from "./notifier";
import { createTimeZoneMonitor } from "./timeZoneMonitor";
import type { Services } from "./types";

/** Builds the real services that both entry points use. */
export function createPlatformServices(): Omit<Services, "tipStore" | "widgetPublisher"> {
  return { databaseFile, backupFiles, notifier: createNotifier(), timeZoneMonitor: createTimeZoneMonitor() };
}
