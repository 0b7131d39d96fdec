import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Icon, ListRow, type IconName, type Tone } from "@/components/ui";
import { useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatTime } from "@/i18n/format";
import type { CravingEvent } from "@/types/model";
import { describeCravingDetails, describeCravingTime } from "./cravingLabels";

const OUTCOME_STYLES = {
  resisted: { icon: "waves", tone: "primary" },
  smoked: { icon: "cigarette", tone: "warning" },
  unanswered: { icon: "circleHelp", tone: "info" },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface CravingRowProps {
  event: CravingEvent;
  showsDate?: boolean;
}

/** A row for a `Card` with `list`. It opens the sheet that answers, edits or deletes `event`. */
export const CravingRow = memo(function CravingRow({ event, showsDate = true }: CravingRowProps): ReactNode {
  const today = useToday();
  const time = showsDate ? describeCravingTime(event, today) : formatTime(event.at);
  const outcome = event.smoked === null ? "unanswered" : event.smoked ? "smoked" : "resisted";
  return (
    <ListRow
      {...OUTCOME_STYLES[outcome]}
      title={outcome === "unanswered" ? time : t(`cravings.row.${outcome}`, { time })}
      detail={describeCravingDetails(event)}
      trailing={<Icon name="pencil" size={18} />}
      testID="craving-row"
      onPress={() => router.navigate({ pathname: "/craving-form", params: { id: event.id } })}
    />
  );
});
