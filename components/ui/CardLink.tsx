import type { ReactNode } from "react";
import { Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const useStyles = createStylesHook((colors) => ({
  link: { borderTopWidth: 1, borderColor: colors.outline, paddingTop: Spacing.xs, marginBottom: -Spacing.md },
}));

/** The last row of a `Card`, leading to its details. */
export function CardLink({
  label,
  ...props
}: Omit<TouchableProps, "style" | "children"> & { label: string }): ReactNode {
  return (
    <Touchable style={useStyles().link} {...props}>
      <Row spread>
        <Text variant="label">{label}</Text>
        <Icon name="chevronRight" />
      </Row>
    </Touchable>
  );
}
