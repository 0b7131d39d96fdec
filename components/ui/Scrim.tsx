import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { useStyles } from "./Overlay.styles";
import { recordPress } from "./press/repeatedTap";

/** Not focusable: keyboards and screen readers dismiss an overlay with Escape or its own buttons. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  const handleRelease = (event: GestureResponderEvent): void => {
    recordPress(event);
    onPress();
  };
  return (
    <View
      aria-hidden
      testID="scrim"
      style={useStyles().scrim}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    />
  );
}
