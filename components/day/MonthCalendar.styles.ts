import { Radius, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

const COLUMN_COUNT = 7;

/** Below this window width, seven touch targets fit only if the card extends into the screen's padding. */
export const MIN_INSET_WIDTH = COLUMN_COUNT * Size.touchTarget + 2 * (Spacing.lg + Spacing.sm + 1);

export const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: Spacing.sm, paddingTop: Spacing.xs, paddingBottom: Spacing.md },
  extendedCard: { paddingHorizontal: 0, marginHorizontal: -Spacing.md },
  monthButton: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: Spacing.xs },
  dateInput: { paddingHorizontal: Spacing.sm, paddingBottom: Spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Rounded down, so that seven columns never exceed the row.
  column: { width: "14.28%" },
  cell: { minHeight: Size.control, padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedTile: { borderColor: colors.onSurface },
  summary: { paddingHorizontal: Spacing.sm, paddingTop: Spacing.xs },
}));
