import type { Logger } from "./types";

/** Records each uncaught error before React Native's own handler, which ends the process after a fatal one. */
export function logUncaughtErrors(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError("uncaughtError", error);
    defaultHandler(error, isFatal);
  });
}
