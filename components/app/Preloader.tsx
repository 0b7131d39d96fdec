import { useEffect, useState, type ReactNode } from "react";
import { BelowFold, Column } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { PRELOAD_STEPS } from "./preloadSteps";

/** Longer than the response to a tap takes. */
const TOUCH_PAUSE_MS = 800;

function MountObserver({ onMount }: { onMount(): void }): ReactNode {
  useEffect(onMount, [onMount]);
  return null;
}

/**
 * Renders each of `PRELOAD_STEPS` once, at low priority. Modules are evaluated and styles are built on first use, so
 * the first SOS and the first sheet would otherwise take far longer than later ones. A touch in `children` cancels the
 * running step, which would compete with the response, and it starts again after a pause.
 */
export function Preloader({ children }: { children: ReactNode }): ReactNode {
  const hasProfile = useAppState((state) => state.data !== null);
  const [stepIndex, setStepIndex] = useState(0);
  const [pausedAtMs, setPausedAtMs] = useState<number | null>(null);
  const hasPendingStep = hasProfile && stepIndex < PRELOAD_STEPS.length;
  const Step = PRELOAD_STEPS[stepIndex];

  useEffect(() => {
    if (pausedAtMs === null) return;
    const timeout = setTimeout(() => setPausedAtMs(null), TOUCH_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [pausedAtMs]);

  const pauseWithoutClaimingTouch = (): boolean => {
    if (hasPendingStep) setPausedAtMs(Date.now());
    return false;
  };
  return (
    <Column fill gap="none" onStartShouldSetResponderCapture={pauseWithoutClaimingTouch}>
      {children}
      {hasPendingStep && pausedAtMs === null && (
        <BelowFold key={stepIndex}>
          <Step />
          <MountObserver onMount={() => setStepIndex(stepIndex + 1)} />
        </BelowFold>
      )}
    </Column>
  );
}
