import type { PressableProps, StyleProp, ViewStyle } from "react-native";

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.75;

export interface SpringPressableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}
