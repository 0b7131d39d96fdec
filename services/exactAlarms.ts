import type { Notifier } from "./types";

/** Only Android needs a separate grant for punctual notifications. */
export const exactAlarms: Notifier["exactAlarms"] = undefined;
