import { useMemo, type ReactNode } from "react";
import { ShieldDenialCard } from "@/components/shield/ShieldDenialCard";
import { ShieldOfferCard } from "@/components/shield/ShieldOfferCard";
import { Badge, Button, Column, ErrorMessage, Row, Text } from "@/components/ui";
import { canMarkDay } from "@/domain/dayMarks";
import { listAnswerDates } from "@/domain/quitAttempts";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { undoDayAnswer } from "@/store/dayActions";
import type { DayRecord } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { describeDayCount, getStatusBadge, getStatusKey } from "./dayLabels";
import { DayMarkButton } from "./DayMarkButton";
import { DayTimeline } from "./DayTimeline";
import { QuitQuestion } from "./QuitQuestion";
import { ReduceQuestion } from "./ReduceQuestion";

/** A date of a reduce period is answered alone, and a date of a quit period together with its run. */
function DayQuestion({ date }: { date: LocalDate }): ReactNode {
  const run = useAppData(({ summary }) =>
    summary.dayQuestions.find(({ mode, dates }) => mode === "quit" && dates.includes(date))
  );
  const dates = useMemo(() => [date], [date]);
  if (run) return <QuitQuestion dates={run.dates} testID="day-question" />;
  return <ReduceQuestion dates={dates} testID="day-question" />;
}

/** Withdraws the answer that made `date` untracked, which reopens its question. */
function ChangeAnswerButton({ date }: { date: LocalDate }): ReactNode {
  const history = useAppData((data) => data.history);
  const undo = useAction(undoDayAnswer);
  return (
    <>
      <Button variant="plain" label={t("day.changeAnswer")} onPress={() => undo.run(listAnswerDates(history, date))} />
      <ErrorMessage message={undo.error} />
    </>
  );
}

export function DayDetails({ day }: { day: DayRecord }): ReactNode {
  const { date, count, isExcluded, isMarked, isUnconfirmed, shieldDenial } = day;
  const statusKey = getStatusKey(day);
  const explanation = t(`day.explanation.${isExcluded ? "excluded" : statusKey}`);
  const isMarkUseful = canMarkDay(day) && !isUnconfirmed && (statusKey !== "smokeFree" || isMarked);
  return (
    <Column testID="day-details">
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="subheading" headingLevel={2}>
            {formatDate(date, "full")}
          </Text>
          <Badge {...getStatusBadge(statusKey)} />
        </Row>
        <Text variant="detail">
          {count > 0 ? t("day.countAndExplanation", { countText: describeDayCount(day), explanation }) : explanation}
        </Text>
      </Column>
      {isUnconfirmed && <DayQuestion date={date} />}
      <DayTimeline day={day}>
        {day.status === "slip" && !shieldDenial && <ShieldOfferCard testID="day-shield-offer" />}
        {shieldDenial && <ShieldDenialCard date={date} denial={shieldDenial} />}
        {isMarkUseful && <DayMarkButton day={day} />}
        {isExcluded && <ChangeAnswerButton date={date} />}
      </DayTimeline>
    </Column>
  );
}
