import { BottomSheetFooter, type BottomSheetBackgroundProps, type BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useStyles } from "../Overlay.styles";

/** The footer arrives by context because a new `footerComponent` would remount it on every render. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(SheetFooterContext)}</BottomSheetFooter>;
}

/** The library's own background and handle expose a slider role without a value. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().sheet]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} testID="sheet-handle" />;
}
