import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useIsScreenFocused } from "@/hooks/useOverlay";
import { Text, type TextProps } from "./Text";

/** Text that screen readers announce when it appears or changes. On a covered screen, that waits for the focus. */
export function LiveText({ children, ...props }: TextProps & { children: string }): ReactNode {
  const isFocused = useIsScreenFocused();
  const announcedText = useRef<string>(null);
  useEffect(() => {
    if (!isFocused || announcedText.current === children) return;
    announcedText.current = children;
    AccessibilityInfo.announceForAccessibility(children);
  }, [children, isFocused]);
  return (
    <Text aria-live={Platform.OS === "web" ? "polite" : undefined} {...props}>
      {children}
    </Text>
  );
}
