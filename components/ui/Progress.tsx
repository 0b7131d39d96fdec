import { useEffect, useRef, useState, type ReactNode } from "react";
import { Animated, Easing, StyleSheet, View, type ViewProps } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { DurationMs, Radius, Spacing } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

interface ProgressProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
  /** Uses the colors for the hero gradient. */
  onHero?: boolean;
}

const MAX_RING_WIDTH = 8;

const AnimatedRing = Animated.createAnimatedComponent(CircularProgress);

const styles = StyleSheet.create({
  track: { height: Spacing.sm, borderRadius: Radius.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: Radius.pill },
});

function getAccessibilityProps({ percent, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.floor(percent),
  };
}

/** Starts at `percent` and animates to each later value, or jumps to it under reduced motion. */
function useAnimatedPercent(percent: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [animatedPercent] = useState(() => new Animated.Value(percent));
  const targetPercent = useRef(percent);
  useEffect(() => {
    if (targetPercent.current === percent) return;
    targetPercent.current = percent;
    Animated.timing(animatedPercent, {
      toValue: percent,
      duration: isMotionReduced ? 0 : DurationMs.progress,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [animatedPercent, isMotionReduced, percent]);
  return animatedPercent;
}

function useProgressColors({ onHero }: ProgressProps): { trackColor: string; fillColor: string } {
  const { colors } = useTheme();
  return onHero
    ? { trackColor: colors.heroTrack, fillColor: colors.onHero }
    : { trackColor: colors.outline, fillColor: colors.primary };
}

export function LinearProgress(props: ProgressProps): ReactNode {
  const { trackColor, fillColor } = useProgressColors(props);
  const width = useAnimatedPercent(props.percent).interpolate({ inputRange: [0, 100], outputRange: ["0%", "100%"] });
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]} {...getAccessibilityProps(props)}>
      <Animated.View style={[styles.fill, { width, backgroundColor: fillColor }]} />
    </View>
  );
}

export function RingProgress({
  size,
  children,
  ...props
}: ProgressProps & { size: number; children: ReactNode }): ReactNode {
  const { trackColor, fillColor } = useProgressColors(props);
  return (
    <View {...getAccessibilityProps(props)}>
      <AnimatedRing
        size={size}
        width={Math.min(size / 12, MAX_RING_WIDTH)}
        fill={useAnimatedPercent(props.percent)}
        rotation={0}
        lineCap="round"
        tintColor={fillColor}
        backgroundColor={trackColor}
      >
        {() => <>{children}</>}
      </AnimatedRing>
    </View>
  );
}
