import type { ReactNode } from "react";
import { Column, RingProgress, Row, Text } from "@/components/ui";
import { getLatestTarget } from "@/domain/targets";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { SinceLastLog } from "./ElapsedFigures";
import { QuitCountdown } from "./QuitCountdown";
import { SlipMessage } from "./SlipMessage";
import { StreakBadges } from "./Streak";
import { TodayBadge, TodayCount } from "./Today";

const RING_SIZE = 112;

function TargetRing(): ReactNode {
  const count = useAppData((data) => data.summary.today.count);
  const target = useAppData((data) => data.summary.today.target);
  const caption = target === null ? t("home.target.none") : t("home.target.ofTarget", { target });
  const percent = target === null || count === 0 ? 0 : Math.min(100, (100 * count) / target);
  return (
    <RingProgress onHero size={RING_SIZE} percent={percent} label={`${count} ${caption}`}>
      <Text variant="display" color="onHero" testID="today-count">
        {count}
      </Text>
      <Text variant="dialLabel" color="onHeroVariant">{` ${caption}`}</Text>
    </RingProgress>
  );
}

function TargetNote(): ReactNode {
  const note = useAppData(({ history, summary: { today } }) => {
    const target = getLatestTarget(history.targets);
    if (target !== null && target !== today.target) return t("home.target.startsTomorrow", { target });
    return today.count > 0 && today.count === today.target ? t("home.target.reached") : null;
  });
  return (
    note && (
      <Text variant="detail" color="onHeroVariant">
        {note}
      </Text>
    )
  );
}

export function ReduceSummary(): ReactNode {
  const isPending = useAppData((data) => data.summary.today.status === "pending");
  return (
    <>
      <QuitCountdown variant="figure" />
      <Row gap="lg">
        <TargetRing />
        <Column gap="xs" fill>
          <SinceLastLog variant="figure" />
          <Row gap="xs" wrap>
            <StreakBadges />
            {!isPending && <TodayBadge />}
          </Row>
          <TargetNote />
        </Column>
      </Row>
    </>
  );
}

export function OverTargetSummary(): ReactNode {
  return (
    <Column gap="sm">
      <SlipMessage />
      <Column gap="xs">
        <Row gap="xs" spread wrap>
          <TodayCount />
          <TodayBadge />
        </Row>
        <Row gap="xs" spread wrap>
          <SinceLastLog />
          <StreakBadges />
        </Row>
      </Column>
    </Column>
  );
}
