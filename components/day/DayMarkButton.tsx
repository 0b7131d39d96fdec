import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorMessage } from "@/components/ui";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { setDayMark } from "@/store/dayActions";
import type { DayRecord } from "@/types/history";

export function DayMarkButton({ day: { date, isMarked } }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation();
  const mark = useAction(setDayMark);
  const toggleMark = async (): Promise<void> => {
    if ((await mark.run(!isMarked, date)) && !isMarked) playHaptic("success");
  };
  return (
    <>
      <Button
        variant="outlined"
        icon={isMarked ? undefined : "check"}
        label={t(isMarked ? "day.unmark" : "day.mark")}
        onPress={toggleMark}
      />
      <ErrorMessage message={mark.error} />
    </>
  );
}
