import type { ReactNode } from "react";
import { View } from "react-native";
import { Size } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.surfaceVariant },
  column: { flex: 1, width: "100%", maxWidth: Size.maxContentWidth, backgroundColor: colors.background },
}));

/** Centers the app as a phone-width column on a wide window. */
export function AppColumn({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}
