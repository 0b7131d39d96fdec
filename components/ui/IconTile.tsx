import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Radius } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { TONES, type Tone } from "./tones";

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: Radius.control, alignItems: "center", justifyContent: "center" },
  large: { width: 64, height: 64, borderRadius: Radius.pill },
});

export function IconTile({
  icon,
  tone = "primary",
  large,
}: {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: useTheme().colors[background] }]}>
      <Icon name={icon} size={large ? 30 : 20} color={foreground} />
    </View>
  );
}
