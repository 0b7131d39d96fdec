import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const ReducedMotionContext = createContext(true);

/** Subscribes to the system setting. True until the setting is known, so that no animation starts against it. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
