import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { selectTimedLogs } from "@/db/patternQueries";
import { listDates } from "@/domain/calendar";
import type { TimedLog } from "@/domain/smokingPattern";
import { getDatabase, type AppContext } from "@/store/appContext";
import type { DateRange, LocalDate } from "@/types/model";
import { useAppData } from "./useAppState";
import { useQuery, type Query } from "./useQuery";

function loadTimedLogs(context: AppContext, range: DateRange): Promise<TimedLog[]> {
  return selectTimedLogs(getDatabase(context), range);
}

/** Loads the timed entries from `firstDate` through `lastDate`, and again when an entry on those dates changes. */
export function useTimedLogs(firstDate: LocalDate, lastDate: LocalDate): Query<TimedLog[]> {
  const range = useMemo(() => ({ firstDate, lastDate, dates: listDates(firstDate, lastDate) }), [firstDate, lastDate]);
  const dayTotals = useAppData(useShallow(({ history }) => range.dates.map((date) => history.dayTotals.get(date))));
  return useQuery(loadTimedLogs, { argument: range, version: dayTotals });
}
