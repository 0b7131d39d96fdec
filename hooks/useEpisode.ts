import { useEffectEvent, useLayoutEffect, useReducer } from "react";
import { MINUTE_MS } from "@/domain/calendar";
import type { Episode } from "@/domain/cravingEpisode";
import { hideEpisode, openEpisode, showEpisode } from "@/store/episodeActions";
import { useAppContext, useAppState } from "./useAppState";
import { useIsScreenVisible } from "./useIsScreenVisible";

/**
 * Opens an episode on mount and reports the screen's visibility to it. Calls `onEnded` when the user returns to an
 * episode that has expired, or that was answered or deleted elsewhere.
 */
export function useEpisode(onEnded: () => void): Episode | null {
  const context = useAppContext();
  const isVisible = useIsScreenVisible();
  const handleEnded = useEffectEvent(onEnded);
  const [isOpened, markOpened] = useReducer(() => true, false);

  // `markOpened` renders the episode before the first paint. The store subscription starts only after it.
  useLayoutEffect(() => {
    openEpisode(context);
    markOpened();
  }, [context]);
  useLayoutEffect(() => {
    if (!isVisible) return;
    if (!showEpisode(context)) return handleEnded();
    // A process that is killed reports nothing, so the time of visibility is also stored at an interval.
    const interval = setInterval(() => showEpisode(context), MINUTE_MS);
    return () => {
      clearInterval(interval);
      hideEpisode(context);
    };
  }, [context, isVisible]);

  return useAppState((state) => (isOpened ? state.craving.episode : null));
}
