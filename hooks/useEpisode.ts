import { useEffectEvent, useLayoutEffect, useReducer } from "react";
import { useShallow } from "zustand/react/shallow";
import { MINUTE_MS } from "@/domain/calendar";
import { omitVisibility, type EpisodeProgress } from "@/domain/cravingEpisode";
import { hideEpisode, openEpisode, saveVisibleEpisode, showEpisode } from "@/store/episodeActions";
import { useAppContext, useAppState } from "./useAppState";
import { useIsPainted } from "./useIsPainted";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Opens an episode on mount. Returns undefined until then, and null once it was answered or deleted. */
export function useOpenedEpisode(): EpisodeProgress | null | undefined {
  const context = useAppContext();
  const [isOpened, markOpened] = useReducer(() => true, false);

  // `markOpened` renders the episode before the first paint. The store subscription starts only after it.
  useLayoutEffect(() => {
    openEpisode(context);
    markOpened();
  }, [context]);
  const progress = useAppState(useShallow(({ craving: { episode } }) => episode && omitVisibility(episode)));
  return isOpened ? progress : undefined;
}

/**
 * Reports the screen's visibility to the open episode. Calls `onEnded` when the user returns to an episode that has
 * expired, or that was answered or deleted elsewhere.
 */
export function useEpisodeVisibility(onEnded: () => void): void {
  const context = useAppContext();
  const isVisible = useIsScreenVisible();
  const isPainted = useIsPainted();
  const handleEnded = useEffectEvent(onEnded);

  useLayoutEffect(() => {
    if (!isVisible) return;
    if (!showEpisode(context)) return handleEnded();
    return () => hideEpisode(context);
  }, [context, isVisible]);

  useLayoutEffect(() => {
    if (!isVisible || !isPainted) return;
    saveVisibleEpisode(context);
    // A process that is killed reports nothing, so the time of visibility is also stored at an interval.
    const interval = setInterval(() => saveVisibleEpisode(context), MINUTE_MS);
    return () => clearInterval(interval);
  }, [context, isVisible, isPainted]);
}
