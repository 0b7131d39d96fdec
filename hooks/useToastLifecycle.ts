import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { DurationMs } from "@/constants/layout";
import { hideToast } from "@/store/overlayActions";
import { useAppContext, useAppState } from "./useAppState";

/** Announces each toast and hides it after its duration, which is doubled when it has an action. Mount it once. */
export function useToastLifecycle(): void {
  const context = useAppContext();
  const toast = useAppState((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => hideToast(context), DurationMs.toast * (toast.action ? 2 : 1));
    return () => clearTimeout(timeout);
  }, [context, toast]);
}
