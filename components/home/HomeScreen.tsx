import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Screen, Text, Touchable } from "@/components/ui";
import { useToday } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { AbsenceCard } from "./AbsenceCard";
import { ActiveGoalCard } from "./ActiveGoalCard";
import { DayPills } from "./DayPills";
import { FigureCards } from "./FigureCards";
import { NextMilestoneCard } from "./NextMilestoneCard";
import { QuitCountdownCard } from "./QuitCountdownCard";
import { QuitInvitationCard } from "./QuitInvitationCard";
import { RecentSlips } from "./RecentSlips";
import { StreakCard } from "./StreakCard";

function CalendarButton(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = formatDate(today, "full");
  return (
    <Touchable aria-label={t("home.openCalendar", { date })} onPress={() => router.navigate(`/day/${today}`)}>
      <Row>
        <Text variant="caption">{date}</Text>
        <Icon name="calendarDays" color="primary" />
      </Row>
    </Touchable>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen placement="tab" title={t("home.title")} headerAction={<CalendarButton />}>
      <DayPills />
      <AbsenceCard />
      <QuitCountdownCard />
      <StreakCard />
      <RecentSlips />
      <FigureCards />
      <QuitInvitationCard />
      <ActiveGoalCard />
      <NextMilestoneCard />
    </Screen>
  );
}
