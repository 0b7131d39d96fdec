import type { WidgetPublisher } from "@/services/types";

/** Browsers have no home screen widgets. */
export function createWidgetPublisher(): WidgetPublisher | undefined {
  return undefined;
}
