import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useOverlay } from "@/hooks/useOverlay";

interface ModalLayerProps {
  label: string;
  /** Called for Back and Escape, when a link or notification arrives, and when the screen beneath loses focus. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A transparent layer over the whole window, shown while it is mounted. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  if (!useOverlay("dialog", onRequestClose)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
