import { startTransition, useEffect, useState, type ReactNode } from "react";
import { PRELOAD_STEPS } from "./preloadSteps";

/**
 * Renders each of `PRELOAD_STEPS` once, after a painted frame and at low priority. Modules are evaluated and styles are
 * built on first use, so the first SOS and the first sheet would otherwise take far longer than later ones.
 */
export function Preloader(): ReactNode {
  const [stepIndex, setStepIndex] = useState(-1);

  useEffect(() => {
    if (stepIndex === PRELOAD_STEPS.length) return;
    const advanceStep = (): void => startTransition(() => setStepIndex(stepIndex + 1));
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timeout = setTimeout(advanceStep)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [stepIndex]);

  const Step = PRELOAD_STEPS[stepIndex];
  return Step && <Step />;
}
