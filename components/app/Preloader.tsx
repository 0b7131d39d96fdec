import { Component, useEffect, useState, type ReactNode } from "react";
import { BelowFold, Column } from "@/components/ui";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { PRELOAD_STEPS } from "./preloadSteps";

/** Longer than the response to a tap takes. */
const TOUCH_PAUSE_MS = 800;

interface StepBoundaryProps {
  children: ReactNode;
  onMount(): void;
  onError(error: unknown): void;
}

/** Keeps an error in a screen that the user has not opened from crashing the app. */
class StepBoundary extends Component<StepBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidMount(): void {
    this.props.onMount();
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return !this.state.hasError && this.props.children;
  }
}

/**
 * Renders each of `PRELOAD_STEPS` once, at low priority. Modules are evaluated and styles are built on first use, so
 * the first SOS and the first sheet would otherwise take far longer than later ones. A touch in `children` cancels the
 * running step, which would compete with the response, and it starts again after a pause.
 */
export function Preloader({ children }: { children: ReactNode }): ReactNode {
  const { logger } = useAppContext().services;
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
          <StepBoundary
            onMount={() => setStepIndex(stepIndex + 1)}
            onError={(error) => logger.logError("preload", error)}
          >
            <Step />
          </StepBoundary>
        </BelowFold>
      )}
    </Column>
  );
}
