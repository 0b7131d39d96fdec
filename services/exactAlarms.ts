import type { Notifier } from "./types";

/** Only Android needs a separate grant to deliver a notification at its exact time. */
export const exactAlarms: Notifier["exactAlarms"] = undefined;
