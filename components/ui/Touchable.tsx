import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { Size } from "@/constants/layout";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: Size.touchTarget, minWidth: Size.touchTarget, maxWidth: "100%", justifyContent: "center" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export function Touchable({ role = "button", onPress, style, ...props }: TouchableProps): ReactNode {
  // react-native-web activates only the button role with the space key.
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || event.repeat || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}
