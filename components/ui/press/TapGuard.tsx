import { useRef, type ReactNode } from "react";
import { Keyboard, type FocusEvent, type GestureResponderEvent } from "react-native";
import { Column } from "../Flex";
import { consumeRepeatedTap } from "./repeatedTap";

/**
 * Takes a repeated tap away from every view inside it. Responder events follow the React tree, so that includes the
 * content of a native Modal. Mount it once, at the root.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const ignoredTarget = useRef<unknown>(null);

  const captureRepeatedTap = ({ nativeEvent, target }: GestureResponderEvent): boolean => {
    const isRepeat = consumeRepeatedTap(nativeEvent, target);
    ignoredTarget.current = isRepeat ? target : null;
    return isRepeat;
  };

  // The system focuses a tapped text input whichever view is the responder.
  const revertIgnoredFocus = ({ target }: FocusEvent): void => {
    if (target === ignoredTarget.current) Keyboard.dismiss();
    ignoredTarget.current = null;
  };

  return (
    <Column fill gap="none" onStartShouldSetResponderCapture={captureRepeatedTap} onFocus={revertIgnoredFocus}>
      {children}
    </Column>
  );
}
