import { TurboModuleRegistry } from "react-native";
import type { WidgetPublisher } from "@/services/types";

export function createWidgetPublisher(): WidgetPublisher | undefined {
  if (!TurboModuleRegistry.get("AndroidWidget")) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The library throws on import without its native module.
  return (require("./androidPublisher") as typeof import("./androidPublisher")).registerAndroidWidgets();
}
