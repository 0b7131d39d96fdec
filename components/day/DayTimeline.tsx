import { useState, type ReactNode } from "react";
import { CravingRow } from "@/components/cravings/CravingRow";
import { LogRow } from "@/components/log/LogRow";
import { ReflectionRow } from "@/components/shield/ReflectionRow";
import { BelowFold, Button, Card, QueryView } from "@/components/ui";
import { buildTimeline, findReflectionAttempt, type TimelineItem } from "@/domain/dayTimeline";
import { useAppData } from "@/hooks/useAppState";
import { useCravingQuery } from "@/hooks/useCravingQueries";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { loadCravingsByDate } from "@/store/cravingQueries";
import { loadLogsByDate } from "@/store/queries";
import type { DayRecord } from "@/types/history";

/** The rows that can share the first screenful with the calendar. */
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

function TimelineCard({ day, items }: { day: DayRecord; items: TimelineItem[] }): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  const rows = items.slice(0, rowCount).map(({ kind, record }) => {
    const key = `${kind}:${record.id}`;
    if (kind === "log") return <LogRow key={key} log={record} day={day} />;
    if (kind === "craving") return <CravingRow key={key} event={record} showsDate={false} />;
    return <ReflectionRow key={key} attempt={record} />;
  });
  return (
    <Card list testID="day-timeline">
      {rows.slice(0, INITIAL_ROW_COUNT)}
      <BelowFold>
        {rows.slice(INITIAL_ROW_COUNT)}
        {items.length > rowCount && (
          <Button variant="plain" label={t("day.showMore")} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </BelowFold>
    </Card>
  );
}

/** The entries, cravings and reflection of `day`, in time order. `children` wait for them, so that they do not move. */
export function DayTimeline({ day, children }: { day: DayRecord; children: ReactNode }): ReactNode {
  const { date } = day;
  const total = useAppData(({ history }) => history.dayTotals.get(date));
  const attempt = useAppData(({ history }) => findReflectionAttempt(history.shieldAttempts, date));
  const logQuery = useQuery(loadLogsByDate, { argument: date, version: total });
  const cravingQuery = useCravingQuery(loadCravingsByDate, date);
  return (
    <QueryView query={logQuery}>
      {(logs) => (
        <QueryView query={cravingQuery}>
          {(cravings) => (
            <>
              <TimelineCard day={day} items={buildTimeline(logs, cravings, attempt)} />
              {children}
            </>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
