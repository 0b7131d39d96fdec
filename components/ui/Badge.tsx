import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Radius, Spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

const styles = StyleSheet.create({
  badge: { borderRadius: Radius.card, paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs, maxWidth: "100%" },
});

export function Badge({
  label,
  icon,
  tone = "primary",
  testID,
}: Omit<BadgeProps, "label"> & { label: ReactNode; testID?: string }): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" testID={testID} style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}
