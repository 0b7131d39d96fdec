import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useBackAction } from "@/hooks/useBackAction";
import type { SheetHostProps } from "./sheetContext";

export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";

/** Covers its parent, confines VoiceOver, and handles the system's back action. */
export function SheetHost({ isCovered, onRequestClose, children }: SheetHostProps): ReactNode {
  useBackAction(onRequestClose);
  return (
    <View accessibilityViewIsModal={!isCovered} onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
