import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, ErrorMessage, Row, Text } from "@/components/ui";
import type { ShieldProgress } from "@/domain/shield";
import type { LocalDate } from "@/types/model";

export interface ActivityProps {
  slipDate: LocalDate;
  progress: ShieldProgress;
}

interface ActivityCardProps {
  title: string;
  isDone: boolean;
  error: string | null;
  /** Shown until the activity is done. */
  children: ReactNode;
}

export function ActivityCard({ title, isDone, error, children }: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="title" headingLevel={2}>
          {title}
        </Text>
        {isDone ? (
          <Badge icon="check" label={t("common.done")} />
        ) : (
          <Badge icon="circleDot" tone="neutral" label={t("shield.toDo")} />
        )}
      </Row>
      {!isDone && children}
      <ErrorMessage message={error} />
    </Card>
  );
}
