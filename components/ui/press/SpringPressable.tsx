import { useState, type ReactNode } from "react";
import { Animated, Pressable, useAnimatedValue } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { PRESSED_OPACITY, PRESSED_SCALE, type SpringPressableProps } from "./pressFeedback";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { stiffness: 500, damping: 22, mass: 0.7, useNativeDriver: true };

/** Dims and shrinks while pressed, and springs back. Under reduced motion it only dims. */
export function SpringPressable({ style, ...props }: SpringPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scale = useAnimatedValue(1);
  const [isPressed, setIsPressed] = useState(false);

  const showFeedback = (isDown: boolean): void => {
    setIsPressed(isDown);
    if (!isMotionReduced) Animated.spring(scale, { ...SPRING, toValue: isDown ? PRESSED_SCALE : 1 }).start();
  };

  return (
    <AnimatedPressable
      style={[style, { transform: [{ scale }] }, isPressed && { opacity: PRESSED_OPACITY }]}
      onPressIn={() => showFeedback(true)}
      onPressOut={() => showFeedback(false)}
      {...props}
    />
  );
}
