import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { getStatusBadge, getStatusKey } from "@/components/day/dayLabels";
import { DayMarkButton } from "@/components/day/DayMarkButton";
import { describeMark } from "@/components/day/describeMark";
import { Badge, Card, Column, Icon, Notice, Row, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { formatNumber } from "@/i18n/format";
import { TodayCounter } from "./TodayCounter";

function StreakCount(): ReactNode {
  const { t } = useTranslation();
  const streakDays = useAppData((data) => data.summary.streakDays);
  return (
    <Text variant="title">
      <Text variant="hero" testID="streak-days">
        {streakDays}
      </Text>{" "}
      {t("home.streak")}
    </Text>
  );
}

function TodayBadge(): ReactNode {
  const statusKey = useAppData((data) => getStatusKey(data.summary.today));
  return <Badge {...getStatusBadge(statusKey)} />;
}

function StreakFacts(): ReactNode {
  const { t } = useTranslation();
  const { streakDays, shieldedDays, longestStreakDays, smokeFreeDays, notSmokedCount, isPending, mode } = useAppData(
    useShallow(({ summary }) => ({
      streakDays: summary.streakDays,
      shieldedDays: summary.shieldedDaysInStreak,
      longestStreakDays: summary.longestStreakDays,
      smokeFreeDays: summary.smokeFreeDays,
      notSmokedCount: summary.cigarettesNotSmoked,
      isPending: summary.today.status === "pending",
      mode: summary.mode,
    }))
  );
  const hasRestarted = longestStreakDays > streakDays || smokeFreeDays > streakDays;
  const facts = [
    shieldedDays > 0 && t("home.shieldedDays", { count: shieldedDays }),
    hasRestarted && t("home.longestStreak", { count: longestStreakDays }),
    hasRestarted && smokeFreeDays > 0 && t("home.smokeFreeDays", { count: smokeFreeDays }),
    notSmokedCount > 0 && t("home.notSmoked", { amount: formatNumber(notSmokedCount) }),
  ].filter(Boolean);
  if (facts.length === 0 && !isPending) return null;
  return (
    <Row gap="xs">
      {shieldedDays > 0 && <Icon name="shieldCheck" size={16} color="info" />}
      <Text variant="caption">{facts.join(" · ") || t(`home.firstDay.${mode ?? "contemplate"}`)}</Text>
    </Row>
  );
}

function TodayMark(): ReactNode {
  const today = useAppData((data) => data.summary.today);
  const message = useAppData((data) => data.summary.today.status === "smokeFree" && describeMark(data));
  return (
    <>
      {message && <Notice tone="primary" icon="circleCheck" message={message} />}
      <DayMarkButton day={today} usesTapDate />
    </>
  );
}

/** Each part selects its own figures, so that a log renders only the parts that it changes. */
export function StreakCard(): ReactNode {
  return (
    <Card>
      <Column gap="none">
        <Row spread wrap alignTop>
          <StreakCount />
          <TodayBadge />
        </Row>
        <StreakFacts />
      </Column>
      <TodayMark />
      <TodayCounter />
    </Card>
  );
}
