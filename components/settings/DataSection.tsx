import type { ReactNode } from "react";
import { EraseRow } from "@/components/backup/EraseRow";
import { ExportRow } from "@/components/backup/ExportRow";
import { RestoreRow } from "@/components/backup/RestoreRow";
import { Card, Section, Text } from "@/components/ui";
import { toLocalDate } from "@/domain/calendar";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";

export function DataSection(): ReactNode {
  const lastExportAt = useAppData((data) => data.device.lastExportAt);
  return (
    <Section title={t("settings.data")}>
      <Card tone="info" gap="none">
        <Text variant="subheading" testID="last-export">
          {lastExportAt
            ? t("settings.lastExport", { date: formatDate(toLocalDate(lastExportAt)) })
            : t("settings.neverExported")}
        </Text>
        <Text variant="detail">{t("settings.dataHint")}</Text>
      </Card>
      <Card list>
        <ExportRow />
        <RestoreRow />
        <EraseRow />
      </Card>
    </Section>
  );
}
