import type { ReactNode } from "react";
import { Card, Column, ErrorMessage, IconTile, Row, Text, type IconName } from "@/components/ui";
import type { ShieldProgress } from "@/domain/shield";
import { t } from "@/i18n";
import type { LocalDate } from "@/types/model";

export interface ActivityProps {
  slipDate: LocalDate;
  progress: ShieldProgress;
}

interface ActivityCardProps {
  icon: IconName;
  title: string;
  /** Shown until the activity is done. */
  detail: string;
  isDone: boolean;
  error?: string | null;
  children: ReactNode;
}

export function ActivityCard({ icon, title, detail, isDone, error, children }: ActivityCardProps): ReactNode {
  return (
    <Card testID="shield-activity">
      <Row gap="md" alignTop>
        <IconTile icon={isDone ? "check" : icon} tone={isDone ? "solid" : "info"} />
        <Column gap="none" fill>
          <Text variant="subheading" headingLevel={2}>
            {title}
          </Text>
          <Text variant="detail" color={isDone ? "primary" : undefined}>
            {isDone ? t("common.done") : detail}
          </Text>
        </Column>
      </Row>
      {children}
      <ErrorMessage message={error} />
    </Card>
  );
}
