import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, ListRow } from "@/components/ui";
import { t } from "@/i18n";
import { formatTime } from "@/i18n/format";
import type { DayRecord } from "@/types/history";
import type { CigaretteLog } from "@/types/model";
import { TRIGGER_ICONS } from "./TriggerChips";

/** A row that opens `log` for editing. `day` is the record of its date, which a date after today lacks. */
export function LogRow({ log, day }: { log: CigaretteLog; day?: DayRecord }): ReactNode {
  const { id, at, quantity, isEstimate, trigger, note } = log;
  const precedesQuit = day?.period?.mode === "quit" && at < day.period.startAt;
  const details = [trigger && t(`triggers.${trigger}`), precedesQuit && t("log.row.beforeQuitTime"), note];
  return (
    <ListRow
      testID="log-row"
      icon={trigger ? TRIGGER_ICONS[trigger] : "cigarette"}
      tone={day?.period?.mode === "quit" && !precedesQuit ? "warning" : "neutral"}
      title={t("log.row.title", { time: isEstimate ? t("log.row.estimate") : formatTime(at), count: quantity })}
      detail={details.filter(Boolean).join(" · ")}
      trailing={<Icon name="pencil" size={18} />}
      onPress={() => router.navigate({ pathname: "/log", params: { id } })}
    />
  );
}
