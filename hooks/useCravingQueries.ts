import { useMemo } from "react";
import type { AppContext } from "@/store/appContext";
import { loadCravingHistory, loadResistedCount, type CravingHistory } from "@/store/cravingQueries";
import type { LocalDate } from "@/types/model";
import { useAppState, useToday } from "./useAppState";
import { useQuery, type Query } from "./useQuery";

const INITIAL_ROW_COUNT = 5;

/** A `useQuery` that runs again after each stored change to a craving. */
export function useCravingQuery<Value, Argument = undefined>(
  load: (context: AppContext, argument: Argument) => Promise<Value>,
  argument?: Argument
): Query<Value> {
  return useQuery(load, { argument, version: useAppState((state) => state.craving.revision) });
}

/** A link to the history screen calls this too, so that the screen opens with its content instead of a spinner. */
export function useCravingHistory(extraRowCount = 0): Query<CravingHistory> {
  const today = useToday();
  const argument = useMemo(() => ({ today, limit: INITIAL_ROW_COUNT + extraRowCount }), [today, extraRowCount]);
  return useCravingQuery(loadCravingHistory, argument);
}

/** Counts the cravings answered No from `firstDate` through `lastDate`. Undefined until the count has loaded. */
export function useResistedCount(firstDate: LocalDate, lastDate: LocalDate): number | undefined {
  const range = useMemo((): [LocalDate, LocalDate] => [firstDate, lastDate], [firstDate, lastDate]);
  return useCravingQuery(loadResistedCount, range).value;
}
