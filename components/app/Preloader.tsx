import { startTransition, useEffect, useState, type ReactNode } from "react";
import { SosPreload } from "@/components/sos/SosPreload";
import { HiddenSheet } from "@/components/ui/sheet/HiddenSheet";

/** Counted from the next frame, so that the first screen is painted before it. */
const STEP_DELAY_MS = 50;

/** Most urgent first. Each is a function, so that its module is not evaluated before its turn. */
const STEPS = [() => <SosPreload />, () => <HiddenSheet />];

/**
 * Renders each of `STEPS` once, unseen and at low priority. Modules are evaluated and styles are built on first use,
 * which would otherwise double the time of the first SOS and the first sheet.
 */
export function Preloader(): ReactNode {
  const [stepIndex, setStepIndex] = useState(-1);

  useEffect(() => {
    if (stepIndex === STEPS.length) return;
    const advanceStep = (): void => startTransition(() => setStepIndex(stepIndex + 1));
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timeout = setTimeout(advanceStep, STEP_DELAY_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [stepIndex]);

  return STEPS[stepIndex]?.();
}
