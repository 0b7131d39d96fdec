import { memo, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorToken } from "@/constants/colors";
import { TypeScale, type TextVariant } from "@/constants/typeScale";
import { useStyles } from "./Text.styles";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
  headingLevel?: 1 | 2;
}

const SECONDARY_VARIANTS: TextVariant[] = ["label", "detail", "caption"];

export const Text = memo(function Text({
  variant = "body",
  color,
  centered,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "onSurfaceVariant" : "onSurface";
  return (
    <NativeText
      maxFontSizeMultiplier={TypeScale[variant].maxScale}
      style={[styles.base, styles[variant], styles[color ?? defaultColor], centered && styles.centered, style]}
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      {...props}
    />
  );
});
