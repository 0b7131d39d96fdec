import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { HeroGradient } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import { BREATH_SECONDS, type BreathPhase } from "@/domain/breathing";
import { useIsPainted } from "@/hooks/useIsPainted";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { createStylesHook } from "@/hooks/useTheme";

export const CIRCLE_DIAMETER = 196;

/** At its smallest, the disc still encloses the text on it. */
const SCALES: Record<BreathPhase, number> = { inhale: 1, exhale: 0.78 };

const RING_ALPHA_HEX = "38";

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  ring: { borderRadius: Radius.pill, backgroundColor: colors.primary + RING_ALPHA_HEX },
  disc: { flex: 1, margin: Spacing.sm, borderRadius: Radius.pill },
}));

interface BreathingCircleProps {
  phase: BreathPhase;
  isRunning: boolean;
  /** Drawn on the disc, at a constant size. */
  children: ReactNode;
}

/** Grows on the inhale and shrinks on the exhale. With reduced motion, it keeps one size. */
export function BreathingCircle({ phase, isRunning, children }: BreathingCircleProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isAnimating = useIsPainted() && isRunning && !isMotionReduced;
  const [scale] = useState(() => new Animated.Value(SCALES.exhale));

  useEffect(() => {
    if (!isAnimating) return;
    const animation = Animated.timing(scale, {
      toValue: SCALES[phase],
      duration: BREATH_SECONDS[phase] * 1000,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [scale, phase, isAnimating]);

  return (
    <View style={styles.frame}>
      <Animated.View
        testID="breathing-circle"
        style={[StyleSheet.absoluteFill, styles.ring, { transform: [{ scale }] }]}
      >
        <HeroGradient style={styles.disc} />
      </Animated.View>
      {children}
    </View>
  );
}
