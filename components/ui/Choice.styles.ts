import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.surfaceVariant, borderColor: colors.outline, borderWidth: 1 },
  option: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  chip: { borderRadius: Radius.pill, paddingHorizontal: Spacing.md },
  cell: { borderRadius: Radius.control, flex: 1 },
  card: {
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    paddingHorizontal: Spacing.md,
  },
  segments: { borderRadius: Radius.card, padding: Spacing.xs },
  segment: { borderRadius: Radius.control, flexGrow: 1, minWidth: "30%", paddingHorizontal: Spacing.xs },
  selectedSegment: { backgroundColor: colors.primary },
}));
