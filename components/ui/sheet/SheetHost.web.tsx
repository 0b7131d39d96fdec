import type { ReactNode } from "react";
import { Modal, View } from "react-native";
import type { SheetHostProps } from "./sheetContext";

// BottomSheetTextInput throws on blur in a browser.
export { TextInput as SheetTextInput } from "react-native";

/** The web Modal supplies the dialog role, the focus trap, focus return and Escape. */
export function SheetHost({ title, isCovered, onRequestClose, children }: SheetHostProps): ReactNode {
  return (
    <Modal transparent aria-label={title} aria-hidden={isCovered} onRequestClose={onRequestClose}>
      {/* Takes the initial focus. Focusing a control that is still sliding in would scroll the sheet. */}
      <View tabIndex={-1} />
      {children}
    </Modal>
  );
}
