import type { ReactNode } from "react";
import { View } from "react-native";
import { useStyles } from "./Overlay.styles";

/** Not focusable: keyboards and screen readers dismiss an overlay with Escape or its own buttons. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <View
      aria-hidden
      style={useStyles().scrim}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
