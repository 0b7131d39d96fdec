import type { ReactNode } from "react";
import { HeroCard, Text } from "@/components/ui";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import type { CravingHistory } from "@/store/cravingQueries";

/** Leads with the cravings answered No, or with all recorded cravings while there is no such answer. */
export function CravingSummaryCard({ totals, trend }: Pick<CravingHistory, "totals" | "trend">): ReactNode {
  const { resistedCount, answeredCount, eventCount } = totals;
  const week = t("cravings.summary.week", { count: trend.weekCount });
  return (
    <HeroCard gap="xs">
      <Text variant="label" color="onHeroVariant" headingLevel={2}>
        {t(resistedCount > 0 ? "cravings.summary.title" : "cravings.summary.recorded")}
      </Text>
      <Text variant="display" color="onHero" testID="craving-overall">
        {formatNumber(resistedCount || eventCount)}
        {resistedCount > 0 && (
          <Text variant="title" color="onHero">
            {` ${t("cravings.summary.total", { total: formatNumber(answeredCount) })}`}
          </Text>
        )}
      </Text>
      <Text variant="detail" color="onHeroVariant" testID="craving-weeks">
        {trend.previousWeekCount === null
          ? week
          : t("cravings.summary.weeks", { week, previousCount: trend.previousWeekCount })}
      </Text>
    </HeroCard>
  );
}
