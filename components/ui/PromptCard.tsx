import type { ReactNode } from "react";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Tone } from "./tones";

export interface PromptProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

/** A card with an icon, a heading, an explanation and its actions as `children`. */
export function PromptCard({ icon, tone, title, body, children }: PromptProps): ReactNode {
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text variant="title" headingLevel={2}>
            {title}
          </Text>
        </Column>
      </Row>
      <Text color="onSurfaceVariant">{body}</Text>
      {children}
    </Card>
  );
}
