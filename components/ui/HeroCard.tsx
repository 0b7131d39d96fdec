import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Radius, Spacing, type SpacingStep } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Gradient } from "./Gradient";

const styles = StyleSheet.create({ card: { borderRadius: Radius.hero, padding: Spacing.lg } });

/** A view filled with the hero gradient. Its text takes the colors `onHero` and `onHeroVariant`. */
export function HeroGradient(props: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <Gradient colors={[colors.heroStart, colors.heroEnd]} direction="bottom right" {...props} />;
}

/** The primary card of a screen. A screen has at most one. */
export function HeroCard({ gap = "md", style, ...props }: ViewProps & { gap?: SpacingStep }): ReactNode {
  return <HeroGradient style={[styles.card, { gap: Spacing[gap] }, style]} {...props} />;
}
