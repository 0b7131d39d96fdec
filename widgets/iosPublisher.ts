import { Palettes } from "@/constants/colors";
import { addDays, getStartOfDate } from "@/domain/calendar";
import type { WidgetPublisher } from "@/services/types";
import { todayWidget } from "./IosWidget";
import { buildWidgetContent } from "./widgetContent";

/** Today and the next local midnights, at which the count is 0. WidgetKit keeps showing the last entry. */
const TIMELINE_ENTRY_COUNT = 8;

export const iosPublisher: WidgetPublisher = {
  async publishSnapshot(snapshot) {
    const dates = Array.from({ length: TIMELINE_ENTRY_COUNT }, (_, dayOffset) => addDays(snapshot.date, dayOffset));
    todayWidget.updateTimeline(
      dates.map((date) => ({
        date: new Date(getStartOfDate(date)),
        props: { content: buildWidgetContent(snapshot, date), palettes: Palettes },
      }))
    );
  },
};
