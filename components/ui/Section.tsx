import type { ReactNode } from "react";
import { Column } from "./Flex";
import { Text } from "./Text";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" headingLevel={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
