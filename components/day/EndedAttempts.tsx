import { memo, type ReactNode } from "react";
import { Card, ListRow, Section } from "@/components/ui";
import { listEndedAttempts } from "@/domain/quitAttempts";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { LocalDate } from "@/types/model";
import { describeDateRange } from "./dayLabels";

interface EndedAttemptsProps {
  /** Receives the first date of the attempt that was tapped. */
  onSelect(date: LocalDate): void;
}

export const EndedAttempts = memo(function EndedAttempts({ onSelect }: EndedAttemptsProps): ReactNode {
  const periods = useAppData((data) => data.history.periods);
  const summary = useAppData((data) => data.summary);
  const attempts = listEndedAttempts(periods, summary);
  if (attempts.length === 0) return null;
  return (
    <Section title={t("day.attempts.title")}>
      <Card list>
        {attempts.map(({ firstDate, lastDate, dayCount, smokeFreeDayCount }) => (
          <ListRow
            key={firstDate}
            testID="attempt-row"
            icon="flag"
            title={t(smokeFreeDayCount === dayCount ? "day.attempts.smokeFreeLength" : "common.duration.days", {
              count: dayCount,
            })}
            detail={describeDateRange(firstDate, lastDate)}
            onPress={() => onSelect(firstDate)}
          />
        ))}
      </Card>
    </Section>
  );
});
