import { createTaskQueue } from "@/db/taskQueue";
import { toLocalDate } from "@/domain/calendar";
import { getQuitAt } from "@/domain/periods";
import { buildEmptyWidgetSnapshot, buildWidgetSnapshot } from "@/domain/widgetSnapshot";
import type { WidgetSnapshot } from "@/types/widget";
import type { AppContext, AppData } from "./appContext";

function toSnapshot({ summary, device, history }: AppData): WidgetSnapshot {
  const { date, count, status } = summary.today;
  return buildWidgetSnapshot({
    date,
    count,
    isSmokeFree: status === "smokeFree",
    token: device.widgetToken,
    isQuitting: getQuitAt(history.periods) !== null,
  });
}

/** Publishes one snapshot after loading and after each write, foreground and erase. */
export function startWidgetSync({ store, services: { logger, widgetPublisher } }: AppContext): void {
  if (!widgetPublisher) return;
  const enqueueTask = createTaskQueue();
  store.subscribe(({ status, data }, previous) => {
    if (status !== "ready" || (previous.status === "ready" && data === previous.data)) return;
    const snapshot = data ? toSnapshot(data) : buildEmptyWidgetSnapshot(toLocalDate(Date.now()));
    // A failure leaves the widget stale until the next snapshot. It never affects the write.
    enqueueTask(() => widgetPublisher.publishSnapshot(snapshot)).catch((error: unknown) =>
      logger.logError("publishSnapshot", error)
    );
  });
}
