import { useEffect } from "react";
import { AppState } from "react-native";
import { toLocalDate } from "@/domain/calendar";
import { tickClock } from "@/store/appContext";
import { refreshDate, resumeApp } from "@/store/lifecycleActions";
import { useAppContext, useAppState, useClock } from "./useAppState";
import { useIsForeground } from "./useIsForeground";

/** Shorter than a second, so that a countdown never skips a value. */
const TICK_INTERVAL_MS = 250;

/** Runs the clock, and refreshes the figures on foreground and whenever the local date changes. Mount it once. */
export function useAppLifecycle(): void {
  const context = useAppContext();
  const isForeground = useIsForeground();
  const summaryDate = useAppState((state) => state.data?.summary.today.date);
  const clockDate = useClock(toLocalDate);

  useEffect(() => {
    if (!isForeground) return;
    tickClock(context);
    const interval = setInterval(() => tickClock(context), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [context, isForeground]);

  useEffect(() => {
    if (summaryDate !== clockDate) void refreshDate(context);
  }, [context, summaryDate, clockDate]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void resumeApp(context);
    });
    return () => subscription.remove();
  }, [context]);
}
