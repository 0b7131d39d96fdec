import { useEffect, useRef, useState } from "react";
import { SECOND_MS } from "@/domain/calendar";

const SAMPLE_INTERVAL_MS = 100;

/** Counts the whole seconds during which `isRunning` was true. It reads timestamps, so late timers lose no time. */
export function useElapsedSeconds(isRunning: boolean): number {
  const elapsedMs = useRef(0);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    let sampledAtMs = Date.now();
    const interval = setInterval(() => {
      const nowMs = Date.now();
      elapsedMs.current += Math.max(0, nowMs - sampledAtMs);
      sampledAtMs = nowMs;
      setElapsedSeconds(Math.floor(elapsedMs.current / SECOND_MS));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);
  return elapsedSeconds;
}
