import { databaseFile } from "@/db/databaseFile";
import { backupFiles } from "./backupFiles";
import { createLogger } from "./logger";
import { logStorage } from "./logStorage";
import { createNotifier } from "./notifier";
import { createTimeZoneMonitor } from "./timeZoneMonitor";
import type { Services } from "./types";
import { logUncaughtErrors } from "./uncaughtErrors";

/** Builds the real services that both entry points use. */
export function createPlatformServices(): Omit<Services, "tipStore" | "widgetPublisher"> {
  const logger = createLogger(logStorage);
  logUncaughtErrors(logger);
  return { logger, databaseFile, backupFiles, notifier: createNotifier(), timeZoneMonitor: createTimeZoneMonitor() };
}
