import type { ReactNode } from "react";
import { getStatusBadge, getStatusKey } from "@/components/day/dayLabels";
import { Badge, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";

export function TodayBadge(): ReactNode {
  const { icon, label, tone } = getStatusBadge(useAppData((data) => getStatusKey(data.summary.today)));
  return <Badge icon={icon} label={label} tone={tone === "warning" ? tone : "hero"} />;
}

export function TodayCount(): ReactNode {
  const count = useAppData((data) => data.summary.today.count);
  const target = useAppData((data) => data.summary.today.target);
  return (
    <Text color="onHeroVariant">
      <Text variant="subheading" color="onHero" testID="today-count">
        {count}
      </Text>{" "}
      {target === null ? t("home.todayCount", { count }) : t("home.target.ofTarget", { target })}
    </Text>
  );
}
