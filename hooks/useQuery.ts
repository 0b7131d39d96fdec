import { useEffect, useReducer, useState } from "react";
import { shallow } from "zustand/shallow";
import type { AppContext, QueryResult } from "@/store/appContext";
import { useAppContext } from "./useAppState";

type QueryState<Value> = { status: "loading" | "failed"; value?: undefined } | { status: "loaded"; value: Value };

export type Query<Value> = QueryState<Value> & { retry(): void };

type QueryFunction<Value, Argument> = (context: AppContext, argument: Argument) => Promise<Value>;

/** Without a `version`, nothing tells whether a result is still current. */
function findCachedResult<Value, Argument>(
  { queryCache }: AppContext,
  load: QueryFunction<Value, Argument>,
  argument: unknown,
  version: unknown
): QueryResult<Value> | undefined {
  const result = queryCache.get(load) as QueryResult<Value> | undefined;
  const isCurrent = version !== undefined && result?.version === version && shallow(result.argument, argument);
  return isCurrent ? result : undefined;
}

async function runQuery<Value, Argument>(
  context: AppContext,
  load: QueryFunction<Value, Argument>,
  argument: Argument,
  version: unknown
): Promise<QueryResult<Value>> {
  const result = findCachedResult(context, load, argument, version) ?? {
    status: "loaded",
    argument,
    version,
    value: await load(context, argument),
  };
  context.queryCache.set(load, result);
  return result;
}

/**
 * Runs `load`, and again when `argument` or `version` changes. The last value stays until the next one arrives. If
 * `load` last ran for the same `version` and an equal `argument`, in any component, the first render has that value.
 */
export function useQuery<Value, Argument = undefined>(
  load: QueryFunction<Value, Argument>,
  { argument, version }: { argument?: Argument; version?: unknown } = {}
): Query<Value> {
  const context = useAppContext();
  const [state, setState] = useState<QueryState<Value>>(
    () => findCachedResult(context, load, argument, version) ?? { status: "loading" }
  );
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    runQuery(context, load, argument as Argument, version).then(
      (result) => isCurrent && setState(result),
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
