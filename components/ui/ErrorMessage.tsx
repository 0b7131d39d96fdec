import type { ReactNode } from "react";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { LiveText } from "./LiveText";

export function ErrorMessage({ message, testID }: { message?: string | null; testID?: string }): ReactNode {
  if (!message) return null;
  return (
    <Row alignTop role="alert">
      <Icon name="circleAlert" size={18} color="error" />
      <LiveText variant="caption" color="error" testID={testID}>
        {message}
      </LiveText>
    </Row>
  );
}
