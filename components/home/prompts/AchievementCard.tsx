import type { ReactNode } from "react";
import { PromptCard, type PromptProps } from "@/components/ui";
import type { Achievement } from "@/domain/achievements";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney, formatNumber } from "@/i18n/format";
import type { AppData } from "@/store/appContext";

function describeTotals({ summary: { mode, saved, cigarettesNotSmoked, currency } }: AppData): string {
  if (mode === "contemplate" || saved === 0) return t("home.achievement.noTotals");
  return t("home.achievement.totals", {
    count: cigarettesNotSmoked,
    cigarettes: formatNumber(cigarettesNotSmoked),
    amount: formatMoney(saved, currency),
  });
}

function describeAchievement(achievement: Achievement, totals: string): PromptProps {
  switch (achievement.type) {
    case "quitStart":
      return { icon: "flag", ...t("home.achievement.quitStart", { returnObjects: true }) };
    case "streak":
      return {
        icon: "partyPopper",
        title: t(`home.achievement.streak.days${achievement.dayCount}`),
        body: totals,
      };
    case "milestone": {
      const { offsetLabel, title, body } = achievement.milestone;
      return { icon: "heartPulse", title: t("home.achievement.milestone", { offset: offsetLabel, title }), body };
    }
  }
}

export function AchievementCard({
  achievement,
  onDismiss,
}: {
  achievement: Achievement;
  onDismiss(): void;
}): ReactNode {
  const totals = useAppData(describeTotals);
  return (
    <PromptCard
      tone="primary"
      testID="achievement"
      onDismiss={onDismiss}
      {...describeAchievement(achievement, totals)}
    />
  );
}
