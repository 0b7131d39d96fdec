import { useCallback, useEffect, useState } from "react";
import { selectHomePrompt, type HomePrompt } from "@/domain/homePrompt";
import { useAction } from "@/hooks/useAction";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useLiveData } from "@/hooks/useLiveData";
import { useIsScreenInFront } from "@/hooks/useOverlay";
import { dismissPrompts } from "@/store/preferenceActions";

const SINGLE_VIEW_TYPES: HomePrompt["type"][] = ["quitStart", "streak", "milestone", "shieldExpired"];

/**
 * A single-view prompt is stored as dismissed as soon as it is on screen, so that no later visit repeats it. Its key is
 * then pinned, which keeps it displayed until `unpinPrompt` is called or the app goes to the background.
 */
export function useCurrentPrompt(): { prompt: HomePrompt | null; unpinPrompt(): void } {
  const { run: storeDismissals } = useAction(dismissPrompts, { repeat: "queue", tracksPending: false });
  const isForeground = useIsForeground();
  const isVisible = useIsScreenInFront() && isForeground;
  const [pinnedKey, setPinnedKey] = useState<string | null>(null);
  const prompt = useLiveData((data, nowMs) =>
    selectHomePrompt({ ...data, dismissals: data.dismissals.filter(({ key }) => key !== pinnedKey) }, nowMs)
  );

  const singleViewKey = prompt && SINGLE_VIEW_TYPES.includes(prompt.type) && "key" in prompt ? prompt.key : null;
  if (isVisible && singleViewKey !== pinnedKey) setPinnedKey(singleViewKey);
  if (!isForeground && pinnedKey !== null) setPinnedKey(null);

  useEffect(() => {
    if (pinnedKey !== null) void storeDismissals([pinnedKey]);
  }, [storeDismissals, pinnedKey]);
  return { prompt, unpinPrompt: useCallback(() => setPinnedKey(null), []) };
}
