import { Radius, Shadow, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  base: { flexDirection: "row", alignItems: "center", gap: Spacing.sm, borderRadius: Radius.control },
  labelled: { minHeight: Size.control, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm },
  grow: { flexGrow: 1, minWidth: "40%" },
  round: { borderRadius: Radius.pill },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  secondary: { backgroundColor: colors.surfaceVariant, borderWidth: 1, borderColor: colors.outline },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  plain: {},
  ghost: {},
  destructive: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.error },
  sos: { backgroundColor: colors.sos, borderRadius: Radius.pill, minHeight: Size.listRow, boxShadow: Shadow.floating },
  hero: { backgroundColor: colors.onHero },
  heroTonal: { backgroundColor: colors.heroControl },
}));
