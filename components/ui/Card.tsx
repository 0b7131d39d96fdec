import type { ReactNode } from "react";
import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/hooks/useTheme";
import { Column, type FlexProps } from "./Flex";
import { TONES, type Tone } from "./tones";

interface CardProps extends FlexProps {
  /** The card holds `ListRow`s, which have their own vertical padding. */
  list?: boolean;
  /** Tints the card, for a question or a note. */
  tone?: Tone;
  /** Draws the border in the primary color. */
  highlighted?: boolean;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: Radius.card,
    padding: Spacing.lg,
  },
  tinted: { borderWidth: 0, paddingVertical: Spacing.md },
  highlighted: { borderColor: colors.primary, borderWidth: 2, padding: Spacing.lg - 1 },
  list: { paddingVertical: Spacing.xs },
}));

export function Card({ list, tone, highlighted, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = tone && [styles.tinted, { backgroundColor: colors[TONES[tone].background] }];
  return (
    <Column
      gap={list ? "none" : "md"}
      style={[styles.card, tint, highlighted && styles.highlighted, list && styles.list, style]}
      {...props}
    />
  );
}
