import { canScheduleExactAlarms, openSettings } from "react-native-permissions";
import type { Notifier } from "./types";

export const exactAlarms: Notifier["exactAlarms"] = {
  hasAccess: async () => canScheduleExactAlarms(),
  openSettings: async () => openSettings("alarms"),
};
