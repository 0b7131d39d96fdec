import { useEffect, useRef, useState } from "react";
import { SECOND_MS } from "@/domain/calendar";

const SAMPLE_INTERVAL_MS = 100;

/**
 * Adds the whole seconds during which `isRunning` was true to the first render's `initialSeconds`.
 * It reads timestamps, so late timers lose no time.
 */
export function useElapsedSeconds(isRunning: boolean, initialSeconds: number): number {
  const elapsedMs = useRef(initialSeconds * SECOND_MS);
  const [elapsedSeconds, setElapsedSeconds] = useState(initialSeconds);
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
