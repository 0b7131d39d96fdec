import { createContext, type ComponentType, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

export interface SheetHostProps {
  title: string;
  /** True while a dialog is open above the sheet. */
  isCovered: boolean;
  onRequestClose(): void;
  children: ReactNode;
}

/** Inside a sheet, text fields use the input that keeps the sheet above the keyboard. */
export const TextInputContext = createContext<{ Input: ComponentType<TextInputProps> }>({ Input: TextInput });
