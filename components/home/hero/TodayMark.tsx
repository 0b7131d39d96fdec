import { memo, type ReactNode } from "react";
import { describeMark } from "@/components/day/describeMark";
import { Button, ErrorMessage, Icon, LiveText, Row } from "@/components/ui";
import { canMarkDay } from "@/domain/dayMarks";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { setDayMark } from "@/store/dayActions";

/** Marks or unmarks the date of the tap. Renders nothing once today has an entry. */
export const TodayMark = memo(function TodayMark({ isPrimary }: { isPrimary?: boolean }): ReactNode {
  const canMark = useAppData((data) => canMarkDay(data.summary.today));
  const confirmation = useAppData((data) => (data.summary.today.isMarked ? describeMark(data) : null));
  const mark = useAction(setDayMark);
  if (!canMark) return null;

  const isMarked = confirmation !== null;
  const toggleMark = async (): Promise<void> => {
    if ((await mark.run(!isMarked)) && !isMarked) playHaptic("success");
  };
  return (
    <>
      {isMarked && (
        <Row alignTop>
          <Icon name="circleCheck" color="onHero" />
          <LiveText variant="label" color="onHero">
            {confirmation}
          </LiveText>
        </Row>
      )}
      <Button
        variant={isPrimary && !isMarked ? "hero" : "heroTonal"}
        icon={isMarked ? undefined : "check"}
        label={t(isMarked ? "day.unmark" : "day.mark")}
        onPress={toggleMark}
      />
      <ErrorMessage onHero message={mark.error} />
    </>
  );
});
