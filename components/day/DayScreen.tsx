import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShieldCard } from "@/components/shield/ShieldCard";
import { Badge, Button, Card, ErrorMessage, IconButton, Row, Screen, Text } from "@/components/ui";
import { TemporalInput } from "@/components/ui/form";
import { addDays } from "@/domain/calendar";
import { getDayRecord } from "@/domain/dayStatus";
import { parsePastDate } from "@/domain/inputs";
import { tryParse } from "@/hooks/describeError";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import type { DayRecord } from "@/types/history";
import { describeDayCount, getStatusBadge, getStatusKey } from "./dayLabels";
import { DayLogList } from "./DayLogList";
import { DayMarkButton } from "./DayMarkButton";

function DayDetails({ day }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation();
  const statusKey = getStatusKey(day);
  return (
    <>
      <Card>
        <Row spread wrap>
          <Text variant="title" headingLevel={2}>
            {formatDate(day.date, "full")}
          </Text>
          <Badge {...getStatusBadge(statusKey)} />
        </Row>
        <Text color="onSurfaceVariant">{t(`day.explanation.${statusKey}`)}</Text>
        {(day.status !== "smokeFree" || day.isMarked) && <DayMarkButton day={day} />}
      </Card>
      <ShieldCard day={day} />
      <Text variant="label" headingLevel={2}>
        {describeDayCount(day)}
      </Text>
      <DayLogList day={day} />
    </>
  );
}

export function DayScreen({ initialDate }: { initialDate: string }): ReactNode {
  const { t } = useTranslation();
  const { history, summary } = useAppData((data) => data);
  const today = summary.today.date;
  const [dateText, setDateText] = useState(tryParse(() => parsePastDate(initialDate, today)).value ?? today);
  const { value: date, error } = tryParse(() => parsePastDate(dateText, today));
  const shiftDate = (dayCount: number): void => setDateText(date ? addDays(date, dayCount) : today);

  const footer = date && (
    <Button
      icon="plus"
      variant="tonal"
      label={t("day.addLog")}
      onPress={() => router.navigate({ pathname: "/log", params: { date } })}
    />
  );
  return (
    <Screen title={t("day.title")} onBack={goBack} footer={footer}>
      <Row spread>
        <IconButton icon="chevronLeft" label={t("day.previous")} onPress={() => shiftDate(-1)} />
        <TemporalInput mode="date" label={t("day.date")} value={dateText} onChange={setDateText} />
        <IconButton icon="chevronRight" label={t("day.next")} disabled={date === today} onPress={() => shiftDate(1)} />
      </Row>
      <ErrorMessage message={error} />
      {date && <DayDetails key={date} day={getDayRecord(history, summary, date)} />}
    </Screen>
  );
}
