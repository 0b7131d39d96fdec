import { useLayoutEffect, useRef, type RefObject } from "react";
import { Dimensions, type ScrollView, type View } from "react-native";
import { useIsScreenFocused } from "@/hooks/useOverlay";

/** The share of the window's height that stays visible above the anchor. */
const LEADING_SPACE_RATIO = 0.3;

/**
 * Scrolls to the anchor, a direct child of the scroll view, or else to the top. It does so on focus, and again when
 * `layoutKey` changes, because a tab receives the state that it missed only after it gains focus.
 */
export function useScrollAnchor(layoutKey: string): {
  scrollRef: RefObject<ScrollView | null>;
  anchorRef: RefObject<View | null>;
} {
  const scrollRef = useRef<ScrollView>(null);
  const anchorRef = useRef<View>(null);
  const isFocused = useIsScreenFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    const offset = (anchorRef.current?.offsetTop ?? 0) - LEADING_SPACE_RATIO * Dimensions.get("window").height;
    scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }, [isFocused, layoutKey]);
  return { scrollRef, anchorRef };
}
