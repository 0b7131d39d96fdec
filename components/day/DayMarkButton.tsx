import type { ReactNode } from "react";
import { Button, ErrorMessage } from "@/components/ui";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { setDayMark } from "@/store/dayActions";
import type { DayRecord } from "@/types/history";

export function DayMarkButton({ day: { date, isMarked } }: { day: DayRecord }): ReactNode {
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
