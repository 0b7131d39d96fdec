import type { Logger } from "./types";

export function logUncaughtErrors(logger: Logger): void {
  window.addEventListener("error", ({ error }) => logger.logError("uncaughtError", error));
  window.addEventListener("unhandledrejection", ({ reason }) => logger.logError("unhandledRejection", reason));
}
