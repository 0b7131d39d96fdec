import type { ReactNode } from "react";
import { Platform, StyleSheet, type GestureResponderEvent } from "react-native";
import { Size } from "@/constants/layout";
import type { SpringPressableProps } from "./press/pressFeedback";
import { recordPress } from "./press/repeatedTap";
import { SpringPressable } from "./press/SpringPressable";

export interface TouchableProps extends Omit<SpringPressableProps, "onPress"> {
  onPress(): void;
  /** Accepts quick repeated taps, as a stepper must. Other controls ignore the second tap of a double tap. */
  repeatable?: boolean;
}

const styles = StyleSheet.create({
  target: { minHeight: Size.touchTarget, minWidth: Size.touchTarget, maxWidth: "100%", justifyContent: "center" },
  disabled: { opacity: 0.45 },
});

export function Touchable({ role = "button", onPress, repeatable, style, ...props }: TouchableProps): ReactNode {
  const handlePress = (event: GestureResponderEvent): void => {
    recordPress(event, repeatable);
    onPress();
  };
  // react-native-web activates only the button role with the space key.
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || event.repeat || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <SpringPressable
      role={role}
      onPress={handlePress}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDownCapture: handleKeyDown })}
      {...props}
    />
  );
}
