import type { ReactNode } from "react";
import { Column, Row } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { SmokeFreeTime } from "./ElapsedFigures";
import { MilestoneLink, MilestoneRing } from "./MilestoneProgress";
import { SlipMessage } from "./SlipMessage";
import { StreakBadges, StreakFigure, StreakRecord } from "./Streak";

function MilestoneLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Row alignTop>
        <Column gap="xs" fill alignStart>
          {children}
        </Column>
        <MilestoneRing />
      </Row>
      <StreakRecord />
      <MilestoneLink />
    </Column>
  );
}

export function StreakSummary(): ReactNode {
  return (
    <MilestoneLayout>
      <StreakFigure />
      <SmokeFreeTime />
    </MilestoneLayout>
  );
}

export function ClockSummary(): ReactNode {
  return (
    <MilestoneLayout>
      <SmokeFreeTime variant="display" />
      <StreakBadges />
    </MilestoneLayout>
  );
}

export function SlipSummary(): ReactNode {
  const isStreakOver = useAppData((data) => data.summary.streakDays === 0);
  return (
    <Column gap="sm">
      <SlipMessage />
      <Row gap="xs" spread wrap>
        <SmokeFreeTime />
        <StreakBadges />
      </Row>
      {isStreakOver && <StreakRecord />}
    </Column>
  );
}
