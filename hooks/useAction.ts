import { startTransition, useCallback, useRef, useState } from "react";
import type { AppContext } from "@/store/appContext";
import { describeError, type FallbackError } from "./describeError";
import { useAppContext } from "./useAppState";

interface ActionOptions {
  /**
   * What a call does while another is pending. "ignore" drops it, "once" also drops every call after a success,
   * and "queue" runs it next.
   */
  repeat?: "ignore" | "once" | "queue";
  fallbackError?: FallbackError;
  /** False skips the "pending" status, whose render would delay the write. */
  tracksPending?: boolean;
}

export interface ActionState {
  status: "idle" | "pending" | "succeeded" | "failed";
  error: string | null;
}

export interface Action<Arguments extends unknown[], Result> extends ActionState {
  /** Never rejects. Resolves to null when the call fails or is dropped. */
  run(...args: Arguments): Promise<{ value: Result } | null>;
}

/** Binds a store action to the app's context and tracks its outcome for the screen. */
export function useAction<Arguments extends unknown[], Result>(
  action: (context: AppContext, ...args: Arguments) => Promise<Result>,
  { repeat = "ignore", fallbackError, tracksPending = true }: ActionOptions = {}
): Action<Arguments, Result> {
  const context = useAppContext();
  const isLocked = useRef(false);
  const [state, setState] = useState<ActionState>({ status: "idle", error: null });

  const run = useCallback(
    async (...args: Arguments) => {
      if (isLocked.current) return null;
      isLocked.current = repeat !== "queue";
      if (tracksPending) setState({ status: "pending", error: null });
      try {
        const value = await action(context, ...args);
        isLocked.current = repeat === "once";
        // A transition, so that the store update is painted before this status.
        startTransition(() => setState({ status: "succeeded", error: null }));
        return { value };
      } catch (error) {
        context.services.logger.logError(`useAction(${action.name})`, error);
        isLocked.current = false;
        setState({ status: "failed", error: describeError(error, fallbackError) });
        return null;
      }
    },
    [action, context, repeat, fallbackError, tracksPending]
  );
  return { ...state, run };
}
