import { Radius, Size, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

export const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", gap: Spacing.xl, padding: Spacing.lg },
  medallion: { flexDirection: "row", alignSelf: "center" },
  halo: { padding: Spacing.md, borderRadius: Radius.pill, backgroundColor: colors.primaryContainer },
  overlapped: { marginStart: -Spacing.xl },
  disc: { borderRadius: Radius.pill, alignItems: "center", justifyContent: "center" },
  listRow: { minHeight: Size.control },
  listLabels: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  stretched: { alignSelf: "stretch" },
}));
