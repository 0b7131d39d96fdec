import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon, Text } from "@/components/ui";
import { BREATH_SECONDS, type BreathPhase } from "@/domain/breathing";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

const SCALES: Record<BreathPhase, number> = { inhale: 1, exhale: 0.6 };
const MAX_DIAMETER = 200;

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });

interface BreathingCircleProps {
  phase: BreathPhase;
  isRunning: boolean;
  remainingSeconds: number;
}

/** Grows on the inhale and shrinks on the exhale. With reduced motion, only the arrow and the count change. */
export function BreathingCircle({ phase, isRunning, remainingSeconds }: BreathingCircleProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height / 4);
  const [scale] = useState(() => new Animated.Value(SCALES.exhale));

  useEffect(() => {
    if (isMotionReduced || !isRunning) return;
    const animation = Animated.timing(scale, {
      toValue: SCALES[phase],
      duration: BREATH_SECONDS[phase] * 1000,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [scale, phase, isRunning, isMotionReduced]);

  return (
    <View aria-hidden style={[styles.frame, { width: diameter, height: diameter }]}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={50} fill={colors.primaryContainer} />
      </Svg>
      <Animated.View testID="breathing-circle" style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
        <Svg viewBox="-50 -50 100 100">
          <Circle r={50} fill={colors.primary} fillOpacity={0.25} />
          <Circle r={42} fill={colors.primary} />
        </Svg>
      </Animated.View>
      <View style={styles.frame}>
        <Icon name={phase === "inhale" ? "arrowUp" : "arrowDown"} color="onPrimary" />
        <Text variant="figure" color="onPrimary">
          {remainingSeconds}
        </Text>
      </View>
    </View>
  );
}
