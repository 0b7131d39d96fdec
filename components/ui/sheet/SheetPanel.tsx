import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DurationMs, Size, Spacing } from "@/constants/layout";
import { Column } from "../Flex";
import { useStyles } from "../Overlay.styles";
import { Scrim } from "../Scrim";
import { ToastOutlet } from "../ToastOutlet";
import { TextInputContext } from "./sheetContext";
import { SheetTextInput } from "./SheetHost";
import { SheetBackground, SheetFooter, SheetFooterContext, SheetHandle } from "./SheetParts";

interface SheetPanelProps {
  children: ReactNode;
  footer: ReactNode;
  /** Slides the panel out. */
  isClosing: boolean;
  reopensAfterSwipe: boolean;
  onScrimPress(): void;
  onSwipeAway(): void;
}

const ANIMATION = { duration: DurationMs.sheet, easing: Easing.out(Easing.cubic) };
const SHEET_INPUT = { Input: SheetTextInput };

/** The scrim and the draggable panel of a sheet. It slides in when it mounts. */
export function SheetPanel({
  children,
  footer,
  isClosing,
  reopensAfterSwipe,
  onScrimPress,
  onSwipeAway,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  // Starting from the height of one row of buttons saves most sheets a second layout before they slide in.
  const [footerHeight, setFooterHeight] = useState(Spacing.md + Size.control + Spacing.lg + insets.bottom);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [isClosing]);

  const handleClose = (): void => {
    if (isClosing) return;
    if (reopensAfterSwipe) sheet.current?.expand();
    onSwipeAway();
  };

  const measuredFooter = (
    <Column
      gap="sm"
      testID="sheet-footer"
      style={[styles.sheetFooter, { paddingBottom: insets.bottom + Spacing.lg }]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </Column>
  );

  return (
    <GestureHandlerRootView>
      <Scrim onPress={onScrimPress} />
      <View style={styles.column}>
        <SheetFooterContext value={measuredFooter}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            // Over-drag adds padding below the sheet, which a browser would scroll into view on focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            topInset={insets.top + Spacing.lg}
            animationConfigs={ANIMATION}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={SheetFooter}
            onClose={handleClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.sheetContent, { paddingBottom: footerHeight + Spacing.sm }]}>
                <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetFooterContext>
        {!isClosing && <ToastOutlet position={{ top: insets.top + Spacing.sm }} />}
      </View>
    </GestureHandlerRootView>
  );
}
