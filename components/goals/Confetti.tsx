import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { DurationMs } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const PIECE_COUNT = 28;
const COLOR_TOKENS = ["primary", "warning", "info", "sos"] as const;

const styles = StyleSheet.create({
  origin: { position: "absolute", top: 0, left: "50%", pointerEvents: "none" },
  piece: { position: "absolute", width: 8, height: 14, borderRadius: 2 },
});

/** One upward burst from the top edge of its parent. */
export function Confetti(): ReactNode {
  const { colors } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DurationMs.confetti,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const interpolateKeyframes = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<number | string> =>
    progress.interpolate({ inputRange: [0, 0.4, 0.7, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const distance = (index / (PIECE_COUNT - 1) - 0.5) * 280;
        const height = 120 + ((index * 53) % 200);
        const transform = [
          { translateX: interpolateKeyframes([0, 0.5 * distance, 0.8 * distance, distance]) },
          { translateY: interpolateKeyframes([0, -0.8 * height, -height, -0.7 * height]) },
          { rotate: interpolateKeyframes([0, 1, 2, 3].map((step) => `${step * (distance + height)}deg`)) },
        ];
        const backgroundColor = colors[COLOR_TOKENS[index % COLOR_TOKENS.length]];
        return (
          <Animated.View
            key={index}
            style={[styles.piece, { backgroundColor, opacity: interpolateKeyframes([1, 1, 1, 0]), transform }]}
          />
        );
      })}
    </View>
  );
}
