import { useState, type ReactNode } from "react";
import { StyleSheet, TouchableOpacity, type ViewStyle } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { PRESSED_OPACITY, PRESSED_SCALE, type SpringPressableProps } from "./pressFeedback";

// A CSS transition costs nothing to mount, and keeps running while the result of the press renders.
const styles = StyleSheet.create({
  released: {
    transitionProperty: "transform",
    transitionTimingFunction: "cubic-bezier(0.3, 1.8, 0.6, 1)",
  } as ViewStyle,
  shrunk: { transform: [{ scale: PRESSED_SCALE }] },
});

/**
 * Dims and shrinks while pressed, and springs back. Under reduced motion it only dims. Unlike `Pressable`,
 * `TouchableOpacity` has no hover and focus state, which would cost listeners and renders.
 */
export function SpringPressable({ style, ...props }: SpringPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <TouchableOpacity
      activeOpacity={PRESSED_OPACITY}
      style={[styles.released, style, isPressed && !isMotionReduced && styles.shrunk]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
