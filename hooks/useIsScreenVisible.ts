import { useIsForeground } from "./useIsForeground";
import { useIsScreenFocused } from "./useOverlay";

/** True while the surrounding screen is the focused route and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  return useIsScreenFocused() && isForeground;
}
