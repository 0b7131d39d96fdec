import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { Palettes } from "@/constants/colors";
import { DurationMs } from "@/constants/layout";

const PIECE_COUNT = 40;
const [RADIUS_X, RADIUS_Y] = [180, 150];
/** In radians, from the vertical. The pieces stay above the text that follows the parent. */
const MAX_ANGLE = 1.8;

/** The dark palette's accents are light and saturated, so they suit confetti in both themes. */
const PIECE_COLORS = (["primary", "warning", "info", "sos"] as const).map((token) => Palettes.dark[token]);

/** Returns a fixed pseudorandom number in [0, 1) for `seed`. */
function hashToUnit(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: "50%", left: "50%", pointerEvents: "none" },
  piece: { position: "absolute", left: -4, top: -6, width: 8, height: 12, borderRadius: 2 },
});

/** One upward burst from the center of its parent. The pieces stay where the burst ends. */
export function Confetti(): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DurationMs.confetti,
      easing: Easing.out(Easing.exp),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const interpolateRange = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<number | string> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const angle = ((2 * index) / (PIECE_COUNT - 1) - 1) * MAX_ANGLE;
        const distance = 0.55 + 0.45 * hashToUnit(index + 1);
        const transform = [
          { translateX: interpolateRange([0, Math.sin(angle) * distance * RADIUS_X]) },
          { translateY: interpolateRange([0, -Math.cos(angle) * distance * RADIUS_Y]) },
          { rotate: interpolateRange(["0deg", `${720 * hashToUnit(index + PIECE_COUNT)}deg`]) },
        ];
        const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
        return <Animated.View key={index} style={[styles.piece, { backgroundColor, transform }]} />;
      })}
    </View>
  );
}
