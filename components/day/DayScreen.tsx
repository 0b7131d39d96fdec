import { router } from "expo-router";
import { useCallback, useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { Button, ScreenFrame, ScreenScroll } from "@/components/ui";
import { getEarliest, getStartOfMonth } from "@/domain/calendar";
import { getDayRecord } from "@/domain/dayStatus";
import { parseCalendarDate } from "@/domain/monthCalendar";
import { tryParse } from "@/hooks/describeError";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { LocalDate } from "@/types/model";
import { DayDetails } from "./DayDetails";
import { EndedAttempts } from "./EndedAttempts";
import { FutureEntriesCard } from "./FutureEntriesCard";
import { MonthCalendar } from "./MonthCalendar";

/** `initialDate` is an unchecked link parameter. One outside the calendar opens today. */
export function DayScreen({ initialDate }: { initialDate: string }): ReactNode {
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  const today = summary.today.date;
  const scrollView = useRef<ScrollView>(null);
  const [selectedDate, setSelectedDate] = useState(
    () => tryParse(() => parseCalendarDate(initialDate, summary)).value ?? today
  );
  const [browsedMonth, setBrowsedMonth] = useState<LocalDate | null>(null);
  const date = getEarliest(selectedDate, today);

  const selectDate = useCallback((next: LocalDate) => {
    setSelectedDate(next);
    setBrowsedMonth(null);
  }, []);
  const scrollToDate = useCallback(
    (next: LocalDate) => {
      selectDate(next);
      scrollView.current?.scrollTo({ y: 0, animated: false });
    },
    [selectDate]
  );

  const footer = (
    <Button
      icon="plus"
      variant="tonal"
      label={t("day.addLog")}
      onPress={() => router.navigate({ pathname: "/log", params: { date } })}
    />
  );
  return (
    <ScreenFrame title={t("day.title")} onBack={goBack} footer={footer}>
      <ScreenScroll ref={scrollView}>
        <MonthCalendar
          month={getStartOfMonth(getEarliest(browsedMonth ?? date, today))}
          onChangeMonth={setBrowsedMonth}
          selectedDate={date}
          onSelectDate={selectDate}
        />
        <DayDetails key={date} day={getDayRecord(history, summary, date)} />
        <FutureEntriesCard />
        <EndedAttempts onSelect={scrollToDate} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
