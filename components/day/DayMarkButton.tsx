import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorMessage, Text } from "@/components/ui";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { setDayMark } from "@/store/logActions";
import type { DayRecord } from "@/types/history";

/** With `usesTapDate`, the mark takes the date of the tap, which is later than `day` just after midnight. */
export function DayMarkButton({ day, usesTapDate }: { day: DayRecord; usesTapDate?: boolean }): ReactNode {
  const { t } = useTranslation();
  const mark = useAction(setDayMark);
  if (day.hasSmoked) return <Text variant="caption">{t("errors.dayHasLogs")}</Text>;

  const toggleMark = async (): Promise<void> => {
    if ((await mark.run(!day.isMarked, usesTapDate ? undefined : day.date)) && !day.isMarked) playHaptic("success");
  };
  return (
    <>
      <Button
        variant={day.isMarked ? "secondary" : day.period?.mode === "quit" ? "primary" : "tonal"}
        icon={day.isMarked ? undefined : "check"}
        label={t(day.isMarked ? "day.unmark" : "day.mark")}
        onPress={toggleMark}
      />
      <ErrorMessage message={mark.error} />
    </>
  );
}
