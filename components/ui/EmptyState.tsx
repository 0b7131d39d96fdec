import type { ReactNode } from "react";
import { Card } from "./Card";
import { Column } from "./Flex";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";
import type { PromptProps } from "./PromptCard";
import { Text } from "./Text";

export function EmptyState({ icon, tone, title, body, children }: PromptProps & { icon: IconName }): ReactNode {
  return (
    <Card>
      <Column gap="sm" centered>
        <IconTile icon={icon} tone={tone} large />
        <Text variant="title" headingLevel={2} centered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" centered>
          {body}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
