import { useEffect } from "react";
import { AppState } from "react-native";
import { toInstant } from "@/domain/calendar";
import { isSummaryCurrent } from "@/domain/summary";
import { tickClock } from "@/store/appContext";
import { refreshDate, resumeApp } from "@/store/lifecycleActions";
import { useAppContext, useAppState, useClock } from "./useAppState";
import { useIsForeground } from "./useIsForeground";

/** Shorter than a second, so that a countdown never skips a value. */
const TICK_INTERVAL_MS = 250;

/** Runs the clock, and recomputes the summary on foreground, at midnight and at the credit time. Mount it once. */
export function useAppLifecycle(): void {
  const context = useAppContext();
  const isForeground = useIsForeground();
  const summary = useAppState((state) => state.data?.summary);
  const isStale = useClock((nowMs) => summary !== undefined && !isSummaryCurrent(summary, toInstant(nowMs)));

  useEffect(() => {
    if (!isForeground) return;
    tickClock(context);
    const interval = setInterval(() => tickClock(context), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [context, isForeground]);

  useEffect(() => {
    if (isStale) void refreshDate(context);
  }, [context, summary, isStale]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void resumeApp(context);
    });
    return () => subscription.remove();
  }, [context]);
}
