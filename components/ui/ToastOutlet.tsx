import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Radius, Shadow, Size, Spacing } from "@/constants/layout";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { hideToast } from "@/store/overlayActions";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: "absolute",
    left: Spacing.lg,
    right: Spacing.lg,
    justifyContent: "flex-end",
    borderRadius: Radius.card,
    backgroundColor: colors.onSurface,
    boxShadow: Shadow.floating,
  },
  passive: { pointerEvents: "none" },
  message: { flexGrow: 1, flexBasis: "45%", minHeight: Size.control, padding: Spacing.sm, paddingLeft: Spacing.lg },
  button: { alignItems: "center", paddingHorizontal: Spacing.sm },
  actionLabel: { textDecorationLine: "underline" },
}));

/** Draws the current toast at `position` in its parent. Only the screen or sheet that is in front mounts one. */
export function ToastOutlet({ position }: { position: Pick<ViewStyle, "top" | "bottom"> }): ReactNode {
  const context = useAppContext();
  const styles = useStyles();
  const toast = useAppState((state) => state.toast);
  if (!toast) return null;

  const { message, tone, action } = toast;
  const runAction = (): void => {
    hideToast(context);
    action?.onPress();
  };
  return (
    <Row wrap gap="none" role="status" testID="toast" style={[styles.toast, !action && styles.passive, position]}>
      <Row style={styles.message}>
        {!action && <Icon name={tone === "error" ? "circleAlert" : "circleCheck"} color="surface" />}
        <Text variant="label" color="surface">
          {message}
        </Text>
      </Row>
      {action && (
        <Row gap="none">
          <Touchable testID="toast-action" style={styles.button} onPress={runAction}>
            <Text variant="strong" color="surface" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
          <Touchable aria-label={t("common.hideToast")} style={styles.button} onPress={() => hideToast(context)}>
            <Icon name="x" size={18} color="surface" />
          </Touchable>
        </Row>
      )}
    </Row>
  );
}
