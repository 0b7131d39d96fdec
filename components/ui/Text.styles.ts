import { Platform, type TextStyle } from "react-native";
import type { ColorToken } from "@/constants/colors";
import { TypeScale, type TextVariant, type TypeStyle } from "@/constants/typeScale";
import { createStylesHook } from "@/hooks/useTheme";

const ROOT_FONT_SIZE = 16;

/** On web, rem units follow the browser's text size, as points follow the system's on a phone. */
function toScalableLength(points: number, maxScale: number): number {
  if (Platform.OS !== "web") return points;
  return `min(${points / ROOT_FONT_SIZE}rem, ${points * maxScale}px)` as unknown as number;
}

export function getVariantStyle(variant: TextVariant): Pick<TextStyle, "fontSize" | "lineHeight" | "fontWeight"> {
  const { size, lineHeight, weight, maxScale }: TypeStyle = TypeScale[variant];
  return {
    fontSize: toScalableLength(size, maxScale),
    lineHeight: lineHeight && toScalableLength(lineHeight, maxScale),
    fontWeight: weight,
  };
}

export const useStyles = createStylesHook((colors) => {
  const variants = Object.keys(TypeScale).map((variant) => [variant, getVariantStyle(variant as TextVariant)]);
  const textColors = Object.entries(colors).map(([token, color]) => [token, { color }]);
  return {
    ...(Object.fromEntries([...variants, ...textColors]) as Record<TextVariant | ColorToken, TextStyle>),
    base: { fontVariant: ["tabular-nums"], flexShrink: 1, minWidth: 0, maxWidth: "100%" },
    centered: { textAlign: "center" },
  };
});
