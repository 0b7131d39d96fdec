import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, LinearProgress, Row, Text } from "@/components/ui";

export function TransferProgress({ label, percent }: { label: string; percent: number }): ReactNode {
  const { t } = useTranslation();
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
