import type { ReactNode } from "react";
import type { ColorToken } from "@/constants/colors";
import { useStyles } from "./Button.styles";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const FOREGROUNDS = {
  primary: "onPrimary",
  tonal: "primary",
  secondary: "onSurface",
  outlined: "onSurface",
  plain: "primary",
  ghost: "onSurfaceVariant",
  destructive: "error",
  sos: "onSos",
  hero: "heroEnd",
  heroTonal: "onHero",
} as const satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<TouchableProps, "style" | "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof FOREGROUNDS;
}

/** With `grow`, the button shares a wrapping row with one other. */
export function Button({
  label,
  icon,
  variant = "primary",
  grow,
  ...props
}: ButtonProps & { grow?: boolean }): ReactNode {
  const styles = useStyles();
  const isLarge = variant === "sos";
  return (
    <Touchable style={[styles.base, styles.labelled, styles[variant], grow && styles.grow]} {...props}>
      {icon && <Icon name={icon} size={isLarge ? 24 : 20} color={FOREGROUNDS[variant]} />}
      <Text variant={isLarge ? "title" : "strong"} color={FOREGROUNDS[variant]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  variant = "secondary",
  round,
  ...props
}: ButtonProps & { icon: IconName; round?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, styles[variant], round && styles.round]} {...props}>
      <Icon name={icon} color={FOREGROUNDS[variant]} />
    </Touchable>
  );
}
