import { useIsForeground } from "./useIsForeground";
import { useIsPainted } from "./useIsPainted";
import { useIsScreenFocused } from "./useOverlay";

/** True once the caller is painted, while its screen is the focused route and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isPainted = useIsPainted();
  const isForeground = useIsForeground();
  return useIsScreenFocused() && isPainted && isForeground;
}
