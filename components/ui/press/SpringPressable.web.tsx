import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { PRESSED_OPACITY, PRESSED_SCALE, type SpringPressableProps } from "./pressFeedback";

// A CSS transition costs nothing to mount, and keeps running while the result of the press renders.
const styles = StyleSheet.create({
  released: {
    transitionProperty: "transform",
    transitionDuration: "160ms",
    transitionTimingFunction: "cubic-bezier(0.3, 1.8, 0.6, 1)",
  } as ViewStyle,
  dimmed: { opacity: PRESSED_OPACITY },
  shrunk: { transform: [{ scale: PRESSED_SCALE }] },
});

/** Dims and shrinks while pressed, and springs back. Under reduced motion it only dims. */
export function SpringPressable({ style, ...props }: SpringPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      style={({ pressed }) => [styles.released, style, pressed && [styles.dimmed, !isMotionReduced && styles.shrunk]]}
      {...props}
    />
  );
}
