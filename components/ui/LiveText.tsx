import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text, type TextProps } from "./Text";

/** Text that screen readers announce when it appears or changes. */
export function LiveText({ children, ...props }: TextProps & { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text aria-live={Platform.OS === "web" ? "polite" : undefined} {...props}>
      {children}
    </Text>
  );
}
