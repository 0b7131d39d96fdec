import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DurationMs, Spacing } from "@/constants/layout";
import { Button } from "../Button";
import { DiscardDialog } from "../Dialog";
import { ErrorMessage } from "../ErrorMessage";
import { Column, Row } from "../Flex";
import { useStyles } from "../Overlay.styles";
import { Scrim } from "../Scrim";
import { Text } from "../Text";
import { TextInputContext } from "./sheetContext";
import { SheetHost, SheetTextInput } from "./SheetHost";
import { SheetBackground, SheetFooter, SheetFooterContext, SheetHandle } from "./SheetParts";

interface SheetProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  /** A `Dialog` that is open above the sheet. */
  dialog?: ReactNode;
  hasCancelButton?: boolean;
  error?: string | null;
  /** Makes every dismissal ask first. */
  hasUnsavedText?: boolean;
  /** Closes the sheet without asking. */
  isDone?: boolean;
  /** Called once the sheet is off screen. The caller then unmounts it. */
  onClosed(): void;
}

const ANIMATION = { duration: DurationMs.sheet };
const SHEET_INPUT = { Input: SheetTextInput };

export function Sheet({
  title,
  subtitle,
  children,
  actions,
  dialog,
  hasCancelButton = true,
  error,
  hasUnsavedText,
  isDone,
  onClosed,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [phase, setPhase] = useState<"open" | "confirmingDiscard" | "closing" | "swipedAway">("open");
  const isClosing = isDone || phase === "closing" || phase === "swipedAway";

  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
    // The library reports no close for a sheet that had not finished opening, so this does not wait for `onClose`.
    const timeout = setTimeout(handleClosed, phase === "swipedAway" ? 0 : DurationMs.sheet);
    return () => clearTimeout(timeout);
  }, [isClosing, phase]);

  const requestClose = (): void => {
    if (!isClosing) setPhase(hasUnsavedText ? "confirmingDiscard" : "closing");
  };

  const handleSwipeAway = (): void => {
    if (isClosing) return;
    if (hasUnsavedText) sheet.current?.expand();
    setPhase(hasUnsavedText ? "confirmingDiscard" : "swipedAway");
  };

  const footer = (
    <Column
      gap="sm"
      testID="sheet-footer"
      style={[styles.sheetFooter, { paddingBottom: insets.bottom + Spacing.lg }]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ErrorMessage message={error} />
      <Row wrap>
        {hasCancelButton && <Button grow variant="secondary" label={t("common.cancel")} onPress={requestClose} />}
        {actions}
      </Row>
    </Column>
  );

  const openDialog =
    phase === "confirmingDiscard" ? (
      <DiscardDialog onConfirm={() => setPhase("closing")} onCancel={() => setPhase("open")} />
    ) : (
      dialog
    );

  return (
    <SheetHost title={title} isCovered={Boolean(openDialog)} onRequestClose={requestClose}>
      <GestureHandlerRootView>
        <Scrim onPress={requestClose} />
        <View style={styles.column}>
          <SheetFooterContext value={footer}>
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
              onClose={handleSwipeAway}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.sheetContent, { paddingBottom: footerHeight + Spacing.sm }]}>
                  <Column gap="none">
                    <Text variant="heading" headingLevel={1}>
                      {title}
                    </Text>
                    {subtitle && <Text variant="caption">{subtitle}</Text>}
                  </Column>
                  <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </SheetFooterContext>
        </View>
      </GestureHandlerRootView>
      {openDialog}
    </SheetHost>
  );
}
