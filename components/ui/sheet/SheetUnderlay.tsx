import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useIsSheetOpen } from "@/hooks/useOverlay";

/** A view that TalkBack skips while a sheet covers it. Android has no equivalent of `accessibilityViewIsModal`. */
export function SheetUnderlay(props: ViewProps): ReactNode {
  return (
    <View
      collapsable={false}
      importantForAccessibility={useIsSheetOpen() ? "no-hide-descendants" : "auto"}
      {...props}
    />
  );
}
