import type { GestureResponderEvent, ViewProps } from "react-native";

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.75;

export interface SpringPressableProps extends Omit<ViewProps, "onBlur" | "onFocus"> {
  disabled?: boolean;
  onPress(event: GestureResponderEvent): void;
}
