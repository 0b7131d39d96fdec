import { Radius, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { getVariantStyle } from "../Text.styles";

export const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: Size.control,
    paddingHorizontal: Spacing.md,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: Radius.control,
  },
  text: { fontSize: getVariantStyle("body").fontSize, color: colors.onSurface },
  multiline: { minHeight: 72, paddingVertical: Spacing.md, textAlignVertical: "top" },
  invalid: { borderColor: colors.error },
  outlined: { backgroundColor: colors.surface },
  stepper: { flexGrow: 1, paddingHorizontal: 0 },
  stepperInput: {
    flexGrow: 1,
    width: Size.touchTarget,
    minHeight: Size.touchTarget,
    padding: 0,
    textAlign: "center",
    fontSize: getVariantStyle("columnValue").fontSize,
    fontWeight: getVariantStyle("columnValue").fontWeight,
  },
  picker: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: Spacing.sm,
  },
}));
