import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsScreenFocused } from "./useOverlay";

/** Replaces Android's back action with `handleBack` while the screen is focused, unless it is null. */
export function useBackAction(handleBack: (() => void) | null): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!handleBack || !isFocused || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isFocused]);
}
