import type { ReactNode } from "react";
import { Column, LinearProgress, Row, Text } from "@/components/ui";
import { t } from "@/i18n";

export function TransferProgress({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <Column gap="xs" testID="backup-progress">
      <LinearProgress label={label} percent={percent} />
      <Row spread>
        <Text variant="caption">{label}</Text>
        <Text variant="caption">{t("common.percent", { percent })}</Text>
      </Row>
    </Column>
  );
}
