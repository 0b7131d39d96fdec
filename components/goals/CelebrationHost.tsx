import { useEffect, useState, type ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { listUncelebratedGoals } from "@/domain/goalFunding";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useAppData, useAppState } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsScreenFocused, useIsScreenInFront } from "@/hooks/useOverlay";
import { claimCelebration } from "@/store/goalActions";
import { Celebration } from "./celebration/Celebration";

/** The tabs are briefly in front between SOS, its follow-up and the Log sheet. This delay exceeds those intervals. */
const IDLE_DELAY_MS = 400;

/** True while the tabs are in front, no craving timer runs and no toast offers an action. */
function useIsIdle(): boolean {
  const isInFront = useIsScreenInFront();
  const isForeground = useIsForeground();
  const isTimerRunning = useTimerStatus() === "running";
  const hasToastAction = useAppState((state) => Boolean(state.toast?.action));
  return isInFront && isForeground && !isTimerRunning && !hasToastAction;
}

/** Opens the celebration of newly reached goals when the app is idle. One that SOS interrupts opens again afterwards. */
export function CelebrationHost(): ReactNode {
  const { run: claimGoals } = useAction(claimCelebration);
  const [claimedIds, setClaimedIds] = useState<string[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const goals = useAppData(
    useShallow(({ goalFunding }) =>
      goalFunding.goals.filter(
        ({ goal, status, isUnconfirmed }) => claimedIds.includes(goal.id) && status !== "open" && !isUnconfirmed
      )
    )
  );
  const hasUncelebratedGoals = useAppData((data) => listUncelebratedGoals(data.goalFunding).length > 0);
  const isDue = useIsIdle() && !isOpen && (hasUncelebratedGoals || goals.length > 0);
  const canStayOpen = useIsScreenFocused() && goals.length > 0;
  if (isOpen && !canStayOpen) setIsOpen(false);

  useEffect(() => {
    if (!isDue) return;
    const timeout = setTimeout(async () => {
      const claimed = (await claimGoals())?.value ?? [];
      if (claimed.length > 0) playHaptic("success");
      setClaimedIds((ids) => [...ids, ...claimed.map((goal) => goal.id)]);
      setIsOpen(true);
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDue, claimGoals]);

  return isOpen && <Celebration goals={goals} onClose={() => setClaimedIds([])} />;
}
