import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow } from "@/components/ui";
import { useMilestones } from "@/hooks/useMilestones";
import { formatDuration } from "@/i18n/format";

export function NextMilestoneCard(): ReactNode {
  const { t } = useTranslation();
  const next = useMilestones().find(({ status }) => status === "locked");
  const detail = next?.remainingMs
    ? t("home.nextMilestone", { duration: formatDuration(next.remainingMs) })
    : t("home.firstMilestone");
  return (
    <Card list>
      <ListRow
        icon="heartPulse"
        title={next?.milestone.title ?? t("home.allMilestones")}
        detail={next ? detail : t("home.allMilestonesBody")}
        onPress={() => router.navigate("/recovery")}
      />
    </Card>
  );
}
