import type { ReactNode } from "react";
import { Column, Row, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { SinceLastLog } from "./ElapsedFigures";
import { StreakBadges } from "./Streak";

function TodayFigure(): ReactNode {
  const count = useAppData((data) => data.summary.today.count);
  return (
    <Column gap="none">
      <Text variant="label" color="onHeroVariant">
        {t("home.title")}
      </Text>
      <Text variant="display" color="onHero">
        <Text variant="display" color="onHero" testID="today-count">
          {count}
        </Text>
        <Text variant="unit" color="onHero">{` ${t("home.cigarettes", { count })}`}</Text>
      </Text>
    </Column>
  );
}

export function ContemplateSummary(): ReactNode {
  return (
    <Row spread wrap alignTop>
      <TodayFigure />
      <SinceLastLog variant="heading" />
      <StreakBadges />
    </Row>
  );
}
