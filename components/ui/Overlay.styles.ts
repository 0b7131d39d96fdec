import { Radius, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  column: { flex: 1, width: "100%", maxWidth: Size.maxContentWidth, alignSelf: "center", pointerEvents: "box-none" },
  dialogPosition: { justifyContent: "center", padding: Spacing.lg },
  dialog: { maxHeight: "90%", overflow: "hidden", backgroundColor: colors.surface, borderRadius: Radius.sheet },
  dialogContent: { gap: Spacing.lg, padding: Spacing.lg, paddingTop: Spacing.xl, paddingBottom: Spacing.sm },
  dialogFooter: { padding: Spacing.lg },
  sheet: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: Spacing.xs,
    marginVertical: Spacing.md,
    borderRadius: Radius.pill,
    backgroundColor: colors.outline,
  },
  sheetContent: { gap: Spacing.lg, paddingHorizontal: Spacing.lg },
  sheetFooter: { backgroundColor: colors.surface, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
}));
