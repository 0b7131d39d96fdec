import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

const DOT_SIZE = 12;
const RAIL_WIDTH = 2;

export const useStyles = createStylesHook((colors) => ({
  row: {
    marginLeft: DOT_SIZE / 2,
    paddingLeft: Spacing.lg,
    paddingBottom: Spacing.md,
    borderLeftWidth: RAIL_WIDTH,
    borderColor: colors.outline,
  },
  reachedRow: { borderColor: colors.primary },
  dot: {
    position: "absolute",
    top: Spacing.xl,
    left: -(DOT_SIZE + RAIL_WIDTH) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: Radius.pill,
    backgroundColor: colors.outline,
  },
  reachedDot: { backgroundColor: colors.primary },
  mutedCard: { backgroundColor: colors.surfaceVariant },
}));
