import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Size, Spacing } from "@/constants/layout";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Tone } from "./tones";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "style" | "children"> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    minHeight: Size.listRow,
    paddingVertical: Spacing.sm,
  },
});

export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing = <Icon name="chevronRight" />,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" fill>
        <Text variant="strong" color={tone === "error" ? "error" : "onSurface"}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      {trailing}
    </Touchable>
  );
}
