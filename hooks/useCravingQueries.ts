import { useMemo } from "react";
import type { AppContext } from "@/store/appContext";
import { loadResistedCount } from "@/store/cravingQueries";
import type { LocalDate } from "@/types/model";
import { useAppState } from "./useAppState";
import { useQuery, type Query } from "./useQuery";

/** A `useQuery` that runs again after each stored change to a craving. */
export function useCravingQuery<Value, Argument = undefined>(
  load: (context: AppContext, argument: Argument) => Promise<Value>,
  argument?: Argument
): Query<Value> {
  return useQuery(load, { argument, version: useAppState((state) => state.craving.revision) });
}

/** Counts the cravings answered No from `firstDate` through `lastDate`. Undefined until the count has loaded. */
export function useResistedCount(firstDate: LocalDate, lastDate: LocalDate): number | undefined {
  const range = useMemo((): [LocalDate, LocalDate] => [firstDate, lastDate], [firstDate, lastDate]);
  return useCravingQuery(loadResistedCount, range).value;
}
