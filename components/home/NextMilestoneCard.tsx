import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { t } from "@/i18n";
import { useHeroLayout } from "./hero/useHeroLayout";
import { useNextMilestone } from "./useNextMilestone";

/** The next milestone, for the hero layouts that do not show it. */
export function NextMilestoneCard(): ReactNode {
  const layout = useHeroLayout();
  const next = useNextMilestone();
  if (!next || layout === "clock" || layout === "streak") return null;

  const { milestone, remainingTime } = next;
  return (
    <Card list>
      <ListRow
        icon="heartPulse"
        title={milestone.title}
        detail={
          layout === "slip"
            ? t("home.milestone.next", { duration: remainingTime })
            : t("home.milestone.first", { offset: milestone.offsetLabel })
        }
        testID="next-milestone"
        onPress={() => router.navigate("/recovery")}
      />
    </Card>
  );
}
