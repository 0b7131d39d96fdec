import type { ReactNode } from "react";
import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { LiveText } from "./LiveText";

interface ErrorMessageProps {
  message?: string | null;
  /** Adds a surface behind the message, because the error color lacks contrast on the hero gradient. */
  onHero?: boolean;
  testID?: string;
}

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.surface, borderRadius: Radius.control, padding: Spacing.sm },
}));

export function ErrorMessage({ message, onHero, testID }: ErrorMessageProps): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row alignTop role="alert" style={onHero && styles.surface}>
      <Icon name="circleAlert" size={18} color="error" />
      <LiveText variant="caption" color="error" testID={testID}>
        {message}
      </LiveText>
    </Row>
  );
}
