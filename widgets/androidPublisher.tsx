import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetRepresentation } from "react-native-android-widget";
import { toLocalDate } from "@/domain/calendar";
import type { WidgetPublisher } from "@/services/types";
import type { WidgetSnapshot } from "@/types/widget";
import { AndroidWidget } from "./AndroidWidget";
import { readSnapshot, writeSnapshot } from "./snapshotFile";
import { buildWidgetContent } from "./widgetContent";

/** The receiver names in app.config.js. */
const SMALL_WIDGET_NAME = "SmallWidget";
const MEDIUM_WIDGET_NAME = "MediumWidget";

function renderSnapshot(snapshot: WidgetSnapshot, widgetName: string): WidgetRepresentation {
  const props = {
    content: buildWidgetContent(snapshot, toLocalDate(Date.now())),
    isMedium: widgetName === MEDIUM_WIDGET_NAME,
  };
  return { light: <AndroidWidget scheme="light" {...props} />, dark: <AndroidWidget scheme="dark" {...props} /> };
}

/** Registers the headless task that redraws widgets while the app is closed. Call it from the entry module. */
export function registerAndroidWidgets(): WidgetPublisher {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderSnapshot(await readSnapshot(), widgetInfo.widgetName))
  );
  return {
    async publishSnapshot(snapshot) {
      writeSnapshot(snapshot);
      for (const widgetName of [SMALL_WIDGET_NAME, MEDIUM_WIDGET_NAME]) {
        await requestWidgetUpdate({ widgetName, renderWidget: () => renderSnapshot(snapshot, widgetName) });
      }
    },
  };
}
