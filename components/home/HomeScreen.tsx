import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FutureEntriesCard } from "@/components/day/FutureEntriesCard";
import { ActiveGoalCard } from "@/components/goals/ActiveGoalCard";
import { Icon, Row, Screen, Text, Touchable } from "@/components/ui";
import { useAppData, useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { DayPills } from "./DayPills";
import { HomeHero } from "./hero/HomeHero";
import { NextMilestoneCard } from "./NextMilestoneCard";
import { PatternCard } from "./PatternCard";
import { CurrentPrompt } from "./prompts/CurrentPrompt";
import { QuitInvitationCard } from "./QuitInvitationCard";
import { SavingsCard } from "./SavingsCard";
import { SetupCard } from "./SetupCard";

function CalendarButton(): ReactNode {
  const today = useToday();
  return (
    <Touchable testID="calendar-open" onPress={() => router.navigate(`/day/${today}`)}>
      <Row>
        <Text variant="caption">{formatDate(today, "full")}</Text>
        <View role="img" aria-label={t("home.openCalendar")}>
          <Icon name="calendarDays" color="primary" />
        </View>
      </Row>
    </Touchable>
  );
}

export function HomeScreen(): ReactNode {
  const isContemplating = useAppData((data) => data.summary.mode === "contemplate");
  return (
    <Screen placement="tab" title={t("home.title")} headerAction={<CalendarButton />}>
      <DayPills />
      <HomeHero />
      <CurrentPrompt />
      {isContemplating ? <PatternCard /> : <SavingsCard />}
      <FutureEntriesCard />
      <SetupCard hasPriority={false} />
      <QuitInvitationCard />
      <ActiveGoalCard />
      <NextMilestoneCard />
    </Screen>
  );
}
