import type { ReactNode } from "react";
import { View } from "react-native";
import { Radius } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: Radius.pill,
    alignItems: "flex-start",
    backgroundColor: colors.onSurfaceVariant,
  },
  onTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { padding: 4, borderRadius: Radius.pill, backgroundColor: colors.surface },
}));

/** The picture of a switch, for a row that has the switch role and is the touch target. */
export function SwitchIndicator({ isOn, label }: { isOn: boolean; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column aria-hidden gap="none" centered>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={styles.thumb}>
          <Icon name={isOn ? "check" : "x"} size={14} />
        </View>
      </View>
      <Text variant="badge" color="onSurfaceVariant">
        {label}
      </Text>
    </Column>
  );
}
