import { Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook(() => ({
  /** Fills a wrapping row, and takes a line of its own when its siblings leave less than the basis. */
  flexible: { flexGrow: 1000, flexShrink: 1, flexBasis: 160 },
  /** Wraps to a line of its own, which it fills, when its content does not fit beside its siblings. */
  trailing: { flexGrow: 1, maxWidth: "100%" },
  compactCard: { paddingVertical: Spacing.md },
  link: { gap: Spacing.sm },
  item: { paddingTop: Spacing.md },
  sectionHeading: { paddingTop: Spacing.xs },
}));
