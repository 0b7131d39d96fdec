import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SheetBackground, SheetFooter } from "./SheetParts";

const HIDDEN = { display: "none" } as const;

/** Has its own module because Metro evaluates a default import with the importing module, not on first use. */
export function HiddenSheet(): ReactNode {
  return (
    <GestureHandlerRootView style={HIDDEN}>
      <BottomSheet index={-1} backgroundComponent={SheetBackground} footerComponent={SheetFooter}>
        <BottomSheetScrollView>{null}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
