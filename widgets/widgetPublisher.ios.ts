import { requireOptionalNativeModule } from "expo";
import type { WidgetPublisher } from "@/services/types";

export function createWidgetPublisher(): WidgetPublisher | undefined {
  if (!requireOptionalNativeModule("ExpoWidgets")) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The library throws on import without its native module.
  return (require("./iosPublisher") as typeof import("./iosPublisher")).iosPublisher;
}
