import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { playHaptic } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useAppData, useAppState } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { useIsForeground } from "@/hooks/useIsForeground";
import { claimCelebration, listUncelebratedGoals } from "@/store/goalActions";
import { CelebrationCard } from "./CelebrationCard";

/** The tabs are briefly focused between SOS, its follow-up and the Log sheet. This delay outlasts those gaps. */
const IDLE_DELAY_MS = 400;

/** Celebrates newly reached goals above the SOS button, once nothing else has the user's attention. */
export function CelebrationHost(): ReactNode {
  const { run: claimGoals } = useAction(claimCelebration);
  const [claimedIds, setClaimedIds] = useState<string[]>([]);
  const goals = useAppData((data) => data.goals);
  const hasUncelebratedGoals = useAppData((data) => listUncelebratedGoals(data).length > 0);
  const isFollowUpOpen = useAppState((state) => state.isFollowUpOpen);
  const isTimerRunning = useTimerStatus() === "running";
  const isForeground = useIsForeground();
  const isDue = useIsFocused() && isForeground && !isFollowUpOpen && !isTimerRunning && hasUncelebratedGoals;

  useEffect(() => {
    if (!isDue) return;
    const timeout = setTimeout(async () => {
      const claimed = (await claimGoals())?.value ?? [];
      if (claimed.length > 0) playHaptic("success");
      setClaimedIds((ids) => [...ids, ...claimed.map((goal) => goal.id)]);
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDue, claimGoals]);

  const celebrated = goals.filter((goal) => claimedIds.includes(goal.id) && goal.reachedAt && !goal.purchasedAt);
  return (
    celebrated.length > 0 && (
      <CelebrationCard key={claimedIds.length} goals={celebrated} onClose={() => setClaimedIds([])} />
    )
  );
}
