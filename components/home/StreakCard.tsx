import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getStatusBadge, getStatusKey } from "@/components/day/dayLabels";
import { DayMarkButton } from "@/components/day/DayMarkButton";
import { describeMark } from "@/components/day/describeMark";
import { Badge, Card, Column, Icon, Notice, Row, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { formatNumber } from "@/i18n/format";
import type { Summary } from "@/types/history";
import { TodayCounter } from "./TodayCounter";

function StreakFacts({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { streakDays, shieldedDaysInStreak, longestStreakDays, smokeFreeDays, cigarettesNotSmoked } = summary;
  const hasRestarted = longestStreakDays > streakDays || smokeFreeDays > streakDays;
  const facts = [
    shieldedDaysInStreak > 0 && t("home.shieldedDays", { count: shieldedDaysInStreak }),
    hasRestarted && t("home.longestStreak", { count: longestStreakDays }),
    hasRestarted && smokeFreeDays > 0 && t("home.smokeFreeDays", { count: smokeFreeDays }),
    cigarettesNotSmoked > 0 && t("home.notSmoked", { amount: formatNumber(cigarettesNotSmoked) }),
  ].filter(Boolean);
  if (facts.length === 0 && summary.today.status !== "pending") return null;
  return (
    <Row gap="xs">
      {shieldedDaysInStreak > 0 && <Icon name="shieldCheck" size={16} color="info" />}
      <Text variant="caption">{facts.join(" · ") || t(`home.firstDay.${summary.mode ?? "contemplate"}`)}</Text>
    </Row>
  );
}

export function StreakCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useAppData((data) => data.summary);
  const markMessage = useAppData((data) => data.summary.today.status === "smokeFree" && describeMark(data));
  return (
    <Card>
      <Column gap="none">
        <Row spread wrap alignTop>
          <Text variant="title">
            <Text variant="hero" testID="streak-days">
              {summary.streakDays}
            </Text>{" "}
            {t("home.streak")}
          </Text>
          <Badge {...getStatusBadge(getStatusKey(summary.today))} />
        </Row>
        <StreakFacts summary={summary} />
      </Column>
      {markMessage && <Notice tone="primary" icon="circleCheck" message={markMessage} />}
      <DayMarkButton day={summary.today} usesTapDate />
      <TodayCounter />
    </Card>
  );
}
