import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { Spacing, type SpacingStep } from "@/constants/layout";

export interface FlexProps extends ViewProps {
  gap?: SpacingStep;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  centered?: boolean;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
  alignTop?: boolean;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(Spacing).map(([step, gap]) => [step, { gap }])) as Record<SpacingStep, ViewStyle>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columnCentered: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  rowCentered: { justifyContent: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  alignStart: { alignItems: "flex-start" },
});

/** With `alignStart`, each child keeps its own width instead of stretching. */
export function Column({
  gap = "md",
  fill,
  centered,
  alignStart,
  style,
  ...props
}: FlexProps & { alignStart?: boolean }): ReactNode {
  const options = [fill && styles.fill, centered && styles.columnCentered, alignStart && styles.alignStart];
  return <View style={[gapStyles[gap], options, style]} {...props} />;
}

export function Row({ gap = "sm", fill, centered, wrap, spread, alignTop, style, ...props }: RowProps): ReactNode {
  const options = [fill && styles.fill, centered && styles.rowCentered, wrap && styles.wrap, spread && styles.spread];
  return <View style={[styles.row, gapStyles[gap], options, alignTop && styles.alignStart, style]} {...props} />;
}
