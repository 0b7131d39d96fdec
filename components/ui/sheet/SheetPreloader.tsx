import { startTransition, useEffect, useState, type ReactNode } from "react";
import { HiddenSheet } from "./HiddenSheet";

/** Counted from the next frame, so that the first screen is painted before it. */
const PRELOAD_DELAY_MS = 200;

/**
 * Mounts an empty, hidden sheet once, at low priority. Modules are evaluated on first use, so the first real sheet
 * would otherwise wait for those of the sheet, animation and gesture libraries.
 */
export function SheetPreloader(): ReactNode {
  const [status, setStatus] = useState<"waiting" | "mounted" | "done">("waiting");

  useEffect(() => {
    if (status === "done") return;
    const advanceStatus = (): void => startTransition(() => setStatus(status === "waiting" ? "mounted" : "done"));
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timeout = setTimeout(advanceStatus, PRELOAD_DELAY_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [status]);

  return status === "mounted" && <HiddenSheet />;
}
