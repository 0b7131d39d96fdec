import { Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 220 },
  header: {
    minHeight: 56,
    alignContent: "center",
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.xs,
  },
  title: { flexShrink: 1 },
  content: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.sm },
  listContent: { padding: Spacing.lg, paddingTop: Spacing.sm },
  fill: { flex: 1 },
  footer: { padding: Spacing.lg, paddingTop: Spacing.sm },
}));
