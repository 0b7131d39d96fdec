import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces Android's back action with `handleBack`, unless it is null. */
export function useBackAction(handleBack: (() => void) | null): void {
  useEffect(() => {
    if (!handleBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack]);
}
