import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Radius, Spacing, type SpacingStep } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const styles = StyleSheet.create({ card: { borderRadius: Radius.hero, padding: Spacing.lg } });

/** A view filled with the hero gradient. Its text takes the colors `onHero` and `onHeroVariant`. */
export function HeroGradient(props: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.heroStart, colors.heroEnd]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}

/** The primary card of a screen. A screen has at most one. */
export function HeroCard({ gap = "md", style, ...props }: ViewProps & { gap?: SpacingStep }): ReactNode {
  return <HeroGradient style={[styles.card, { gap: Spacing[gap] }, style]} {...props} />;
}
