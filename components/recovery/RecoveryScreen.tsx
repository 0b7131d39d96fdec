import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BelowFold, Column, Notice, Screen, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { useMilestones } from "@/hooks/useMilestones";
import { formatDuration } from "@/i18n/format";
import { MilestoneRow } from "./MilestoneRow";

/** Enough rows to fill a tall phone. */
const FIRST_ROW_COUNT = 6;

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const milestones = useMilestones();
  const isQuitting = useAppData((data) => data.summary.mode === "quit");
  const reachedCount = milestones.filter(({ status }) => status !== "locked").length;
  const rows = milestones.map(({ milestone, status, remainingMs }) => (
    <MilestoneRow
      key={milestone.key}
      milestone={milestone}
      status={status}
      wait={remainingMs === null ? null : formatDuration(remainingMs)}
    />
  ));
  return (
    <Screen
      placement="tab"
      title={t("recovery.title")}
      headerAction={
        isQuitting && (
          <Text variant="label">{t("recovery.reached", { count: reachedCount, total: milestones.length })}</Text>
        )
      }
    >
      <Text color="onSurfaceVariant">{t("recovery.intro")}</Text>
      {!isQuitting && <Notice icon="flag" message={t("recovery.inactive")} />}
      <Column gap="none">
        {rows.slice(0, FIRST_ROW_COUNT)}
        <BelowFold>{rows.slice(FIRST_ROW_COUNT)}</BelowFold>
      </Column>
      <Text variant="caption">{t("recovery.footnote")}</Text>
    </Screen>
  );
}
