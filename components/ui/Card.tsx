import type { ReactNode } from "react";
import { Radius, Shadow, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { Column, type FlexProps } from "./Flex";

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: Radius.card,
    boxShadow: Shadow.card,
    padding: Spacing.lg,
  },
  list: { paddingVertical: Spacing.xs },
}));

/** With `list`, the card holds `ListRow`s, which bring their own vertical padding. */
export function Card({ list, style, ...props }: FlexProps & { list?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column gap={list ? "none" : "md"} style={[styles.card, list && styles.list, style]} {...props} />;
}
