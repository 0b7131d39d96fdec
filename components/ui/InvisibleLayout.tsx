import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenFocusContext } from "@/hooks/useOverlay";

const styles = StyleSheet.create({ invisible: { opacity: 0, pointerEvents: "none" } });

/** A browser would not lay out a view that unmounts before the next frame. */
function forceLayout(view: View | null): void {
  view?.getBoundingClientRect();
}

/** Mounts and lays out `children` as an unfocused screen that cannot be seen, touched or read by a screen reader. */
export function InvisibleLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <View ref={forceLayout} aria-hidden style={[StyleSheet.absoluteFill, styles.invisible]}>
      <ScreenFocusContext value={false}>{children}</ScreenFocusContext>
    </View>
  );
}
