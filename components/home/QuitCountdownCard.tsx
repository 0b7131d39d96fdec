import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Text } from "@/components/ui";
import { countDaysBetween, DAY_MS } from "@/domain/calendar";
import { getLatestPeriod } from "@/domain/periods";
import { useAppData, useClock, useToday } from "@/hooks/useAppState";
import { formatDate, formatDuration, formatTime } from "@/i18n/format";

export function QuitCountdownCard(): ReactNode {
  const { t } = useTranslation();
  const { mode, startAt, startDate } = useAppData((data) => getLatestPeriod(data.history.periods));
  const dayCount = countDaysBetween(useToday(), startDate);
  const countdown = useClock((nowMs) => {
    const remainingMs = Date.parse(startAt) - nowMs;
    return mode === "quit" && remainingMs > 0 && formatDuration(dayCount >= 2 ? dayCount * DAY_MS : remainingMs);
  });
  if (!countdown) return null;
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" headingLevel={2}>
          {t("home.countdown.title")}
        </Text>
        <Text variant="figure" color="primary" testID="quit-countdown">
          {countdown}
        </Text>
        <Text variant="caption">
          {t("home.countdown.date", { date: formatDate(startDate, "full"), time: formatTime(startAt) })}
        </Text>
      </Column>
      <Button
        variant="tonal"
        icon="notebookPen"
        label={t("home.countdown.action")}
        onPress={() => router.navigate("/plan")}
      />
    </Card>
  );
}
