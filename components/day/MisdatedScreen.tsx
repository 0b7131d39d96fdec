import { useMemo, useState, type ReactNode } from "react";
import { LogRow } from "@/components/log/LogRow";
import { Button, Card, Dialog, EmptyState, PromptCard, QueryView, Screen, Section, Text } from "@/components/ui";
import type { MisdatedRecords } from "@/domain/misdatedRecords";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { formatDate, formatDatePart } from "@/i18n/format";
import { loadLogsByDates } from "@/store/dayQueries";
import { deleteMisdatedRecords } from "@/store/logActions";
import type { LocalDate } from "@/types/model";
import { useMisdatedRecords } from "./useMisdatedRecords";

const DATES_PER_PAGE = 3;

function MisdatedLogs({ entryDates }: { entryDates: LocalDate[] }): ReactNode {
  const [dateCount, setDateCount] = useState(DATES_PER_PAGE);
  const dates = useMemo(() => entryDates.slice(0, dateCount), [entryDates, dateCount]);
  const query = useQuery(loadLogsByDates, { argument: dates });
  const unlistedCount = entryDates.length - dates.length;
  return (
    <>
      <QueryView query={query}>
        {(logs) =>
          dates.map((date) => (
            <Section key={date} title={formatDate(date, "full")}>
              <Card list>{logs.map((log) => log.localDate === date && <LogRow key={log.id} log={log} />)}</Card>
            </Section>
          ))
        }
      </QueryView>
      {unlistedCount > 0 && (
        <Button
          variant="plain"
          label={t("misdated.unlistedDates", { count: unlistedCount })}
          onPress={() => setDateCount(dateCount + DATES_PER_PAGE)}
        />
      )}
    </>
  );
}

function DeleteAllButton({ records, todayText }: { records: MisdatedRecords; todayText: string }): ReactNode {
  const remove = useAction(deleteMisdatedRecords);
  const [isConfirming, setIsConfirming] = useState(false);
  const { cigaretteCount, markCount } = records;
  return (
    <>
      <Button
        variant="destructive"
        icon="trash"
        label={t("misdated.deleteAll")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("misdated.deleteTitle", { today: todayText })}
          body={t("misdated.deleteBody")}
          confirmLabel={t("common.delete")}
          action={remove}
          onConfirm={remove.run}
          onCancel={() => setIsConfirming(false)}
        >
          {cigaretteCount > 0 && <Text variant="strong">{t("common.cigarettes", { count: cigaretteCount })}</Text>}
          {markCount > 0 && <Text variant="strong">{t("misdated.markCount", { count: markCount })}</Text>}
        </Dialog>
      )}
    </>
  );
}

export function MisdatedScreen(): ReactNode {
  const records = useMisdatedRecords();
  const todayText = formatDatePart(useToday(), "dateWithYear");
  return (
    <Screen
      title={t("misdated.title")}
      onBack={goBack}
      footer={!records && <Button label={t("common.done")} onPress={goBack} />}
    >
      {records ? (
        <>
          <PromptCard
            icon="calendarClock"
            title={t("misdated.clockTitle", { today: todayText })}
            body={t("misdated.clockBody")}
          />
          {records.entryDates.length > 0 && (
            <>
              <Text variant="detail">{t("misdated.entries")}</Text>
              <MisdatedLogs entryDates={records.entryDates} />
            </>
          )}
          {records.markCount > 0 && <Text variant="detail">{t("misdated.marks", { count: records.markCount })}</Text>}
          {records.canDeleteAll && <DeleteAllButton records={records} todayText={todayText} />}
        </>
      ) : (
        <EmptyState icon="calendarCheck" title={t("misdated.emptyTitle")} body={t("misdated.emptyBody")} />
      )}
    </Screen>
  );
}
