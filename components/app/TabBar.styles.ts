import { Radius, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  dock: { backgroundColor: colors.background, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outline },
  tab: { flex: 1, alignItems: "center", minHeight: Size.listRow, paddingVertical: Spacing.xs },
  indicator: { borderRadius: Radius.pill, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
