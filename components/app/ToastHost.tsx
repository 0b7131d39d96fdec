import { useEffect, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, LiveText, Row } from "@/components/ui";
import { DurationMs, Radius, Shadow, Spacing } from "@/constants/layout";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { hideToast } from "@/store/overlayActions";

/** Clears the tab bar and the SOS button. */
const BOTTOM_OFFSET = 140;

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: "absolute",
    left: Spacing.lg,
    right: Spacing.lg,
    padding: Spacing.md,
    borderRadius: Radius.card,
    backgroundColor: colors.onSurface,
    boxShadow: Shadow.floating,
    pointerEvents: "none",
  },
}));

export function ToastHost(): ReactNode {
  const context = useAppContext();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => hideToast(context), DurationMs.toast);
    return () => clearTimeout(timeout);
  }, [context, toast]);

  if (!toast) return null;
  return (
    <Row role="status" testID="toast" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Icon name={toast.tone === "error" ? "circleAlert" : "circleCheck"} color="surface" />
      <LiveText variant="label" color="surface">
        {toast.message}
      </LiveText>
    </Row>
  );
}
