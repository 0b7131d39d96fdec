import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Radius, Spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { LiveText } from "./LiveText";
import { TONES, type Tone } from "./tones";

const styles = StyleSheet.create({ notice: { borderRadius: Radius.control, padding: Spacing.md } });

export function Notice({
  message,
  icon = "info",
  tone = "info",
}: {
  message: string;
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row alignTop style={[styles.notice, { backgroundColor: useTheme().colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <LiveText variant="label" color={foreground}>
        {message}
      </LiveText>
    </Row>
  );
}
