import type { ReactNode } from "react";
import { Column, IconTile, Row, Text } from "@/components/ui";
import { countDaysBetween, DAY_MS } from "@/domain/calendar";
import { isBeforeQuitTime } from "@/domain/homeHero";
import { getLatestPeriod } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";
import { useLiveData } from "@/hooks/useLiveData";
import { t } from "@/i18n";
import { formatDate, formatDuration, formatTime } from "@/i18n/format";
import { StreakBadges } from "./Streak";
import { TodayCount } from "./Today";

/** Renders nothing unless the quit time is in the future. */
export function QuitCountdown({ variant }: { variant: "display" | "figure" }): ReactNode {
  const { startAt, startDate } = useAppData((data) => getLatestPeriod(data.history.periods));
  const remainingTime = useLiveData(({ history, summary }, nowMs) => {
    if (!isBeforeQuitTime(history.periods, nowMs)) return null;
    const dayCount = countDaysBetween(summary.today.date, startDate);
    return formatDuration(dayCount >= 2 ? dayCount * DAY_MS : Date.parse(startAt) - nowMs);
  });
  if (!remainingTime) return null;
  return (
    <Row alignTop>
      <Column gap="none" fill>
        <Text variant="label" color="onHeroVariant" headingLevel={2}>
          {t("home.countdown.title")}
        </Text>
        <Text variant={variant} color="onHero" testID="quit-countdown">
          {remainingTime}
        </Text>
        <Text variant="detail" color="onHeroVariant">
          {t("home.countdown.date", { date: formatDate(startDate, "full"), time: formatTime(startAt) })}
        </Text>
      </Column>
      <IconTile icon="flag" tone="hero" />
    </Row>
  );
}

export function CountdownSummary(): ReactNode {
  return (
    <>
      <QuitCountdown variant="display" />
      <Row gap="xs" spread wrap>
        <TodayCount />
        <StreakBadges />
      </Row>
    </>
  );
}
