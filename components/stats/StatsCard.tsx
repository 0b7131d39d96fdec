import type { ReactNode } from "react";
import { Card, Column, Text } from "@/components/ui";

interface StatsCardProps {
  title: string;
  caption: string;
  children: ReactNode;
}

export function StatsCard({ title, caption, children }: StatsCardProps): ReactNode {
  return (
    <Card>
      <Column gap="none">
        <Text variant="subheading" headingLevel={2}>
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
      {children}
    </Card>
  );
}
