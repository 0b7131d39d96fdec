import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View, type GestureResponderHandlers } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Spacing } from "@/constants/layout";
import { useIsScreenFocused, useIsSheetOpen } from "@/hooks/useOverlay";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { IconButton } from "./Button";
import { Column, Row } from "./Flex";
import { Gradient } from "./Gradient";
import { useStyles } from "./Screen.styles";
import { ScrollArea, VirtualList, type ScrollAreaProps, type VirtualListProps } from "./ScrollArea";
import { SheetUnderlay } from "./sheet/SheetUnderlay";
import { Text } from "./Text";
import { ToastOutlet } from "./ToastOutlet";

export interface ScreenProps {
  title: string;
  /** Shows a back button. */
  onBack?: () => void;
  headerAction?: ReactNode;
  headerGestures?: GestureResponderHandlers;
  /** Actions that stay in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Below a tab, the tab bar covers the bottom inset. A modal is not the page's main landmark. */
  placement?: "tab" | "modal";
  children: ReactNode;
}

const TOAST_POSITION = { bottom: Spacing.sm };

/** In a browser, `KeyboardAvoidingView` avoids nothing, yet measures itself whenever its screen is shown or covered. */
const KeyboardSafeView = Platform.OS === "web" ? View : KeyboardAvoidingView;

function ScreenToast(): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  return useIsScreenFocused() && !isSheetOpen && <ToastOutlet position={TOAST_POSITION} />;
}

/** A screen whose `children` scroll by themselves. */
export function ScreenFrame({
  title,
  onBack,
  headerAction,
  headerGestures,
  footer,
  placement,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heading = (
    <Text variant="heading" headingLevel={1}>
      {title}
    </Text>
  );
  return (
    <SheetUnderlay
      role={placement === "modal" ? undefined : "main"}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: placement === "tab" ? 0 : insets.bottom }]}
    >
      <Gradient direction="bottom" colors={[colors.headerGradient, colors.background]} style={styles.gradient} />
      <KeyboardSafeView behavior="padding" style={styles.fill}>
        <Row spread wrap style={styles.header} {...headerGestures}>
          {onBack ? (
            <Row gap="md" style={styles.title}>
              <IconButton round icon="arrowLeft" label={t("common.back")} onPress={onBack} />
              {heading}
            </Row>
          ) : (
            heading
          )}
          {headerAction}
        </Row>
        <View style={styles.fill}>
          {children}
          {placement !== "modal" && <ScreenToast />}
        </View>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardSafeView>
    </SheetUnderlay>
  );
}

export function ScreenScroll({ contentContainerStyle, ...props }: ScrollAreaProps): ReactNode {
  return <ScrollArea contentContainerStyle={[useStyles().content, contentContainerStyle]} {...props} />;
}

export function ScreenList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <VirtualList contentContainerStyle={useStyles().listContent} {...props} />;
}

export function Screen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...props}>
      <ScreenScroll>{children}</ScreenScroll>
    </ScreenFrame>
  );
}
