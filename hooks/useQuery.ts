import { useEffect, useReducer, useState } from "react";
import type { AppContext } from "@/store/appContext";
import { useAppContext } from "./useAppState";

type QueryState<Value> = { status: "loading" | "failed"; value?: undefined } | { status: "loaded"; value: Value };

export type Query<Value> = QueryState<Value> & { retry(): void };

/** Runs `load`, and again when `argument` or `version` changes. The last value stays until the next one arrives. */
export function useQuery<Value, Argument = undefined>(
  load: (context: AppContext, argument: Argument) => Promise<Value>,
  { argument, version }: { argument?: Argument; version?: unknown } = {}
): Query<Value> {
  const context = useAppContext();
  const [state, setState] = useState<QueryState<Value>>({ status: "loading" });
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    load(context, argument as Argument).then(
      (value) => isCurrent && setState({ status: "loaded", value }),
      (error: unknown) => {
        context.services.logger.logError(`useQuery(${load.name})`, error);
        if (isCurrent) setState({ status: "failed" });
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [load, context, argument, version, attemptCount]);
  return { ...state, retry };
}
