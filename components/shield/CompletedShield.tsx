import type { ReactNode } from "react";
import { CopingPlanOffer } from "@/components/cravings/CopingPlanOffer";
import { Column, HeroCard, IconTile, LiveText, Text } from "@/components/ui";
import { countDaysBetween } from "@/domain/calendar";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { loadSlipTrigger } from "@/store/dayQueries";
import type { Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { describeShieldDeadline } from "./shieldLabels";

function describeOutcome({ shieldableDates, streakDays, today }: Summary, slipDate: LocalDate): string {
  if (shieldableDates.length > 0) {
    return t("shield.completed.bodyWithOffer", {
      deadline: describeShieldDeadline(shieldableDates[0], today.date),
    });
  }
  const isInStreak = streakDays >= countDaysBetween(slipDate, today.date);
  return isInStreak ? t("shield.completed.body", { count: streakDays }) : t("day.explanation.shielded");
}

export function CompletedShield({ slipDate }: { slipDate: LocalDate }): ReactNode {
  const outcome = useAppData(({ summary }) => describeOutcome(summary, slipDate));
  const trigger = useQuery(loadSlipTrigger, { argument: slipDate }).value ?? null;
  return (
    <>
      <HeroCard>
        <Column gap="sm" centered>
          <IconTile icon="shieldCheck" tone="hero" large />
          <Text variant="figure" color="onHero" headingLevel={2}>
            {t("shield.completed.title")}
          </Text>
          <LiveText color="onHeroVariant" centered>
            {outcome}
          </LiveText>
        </Column>
      </HeroCard>
      <CopingPlanOffer trigger={trigger} />
    </>
  );
}
