import { useState, type ReactNode } from "react";
import { CopingPlanOffer } from "@/components/cravings/CopingPlanOffer";
import { HistoryLink } from "@/components/cravings/HistoryLink";
import { Button, Column, HeroCard, IconTile, Row, Text } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useAppState, useToday } from "@/hooks/useAppState";
import { useResistedCount } from "@/hooks/useCravingQueries";
import { useWordingContext } from "@/hooks/useWordingContext";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { CravingEvent } from "@/types/model";
import { SaveErrorNotice } from "./SaveErrorNotice";

/** Follows a No, with the count for the date of `event` and the offer of a coping plan. */
export function ResistedCravingSheet({ event, onClosed }: { event: CravingEvent; onClosed(): void }): ReactNode {
  const context = useWordingContext();
  const hasSaveError = useAppState((state) => state.craving.hasSaveError);
  const { localDate, trigger } = event;
  const count = useResistedCount(localDate, localDate);
  const countKey = localDate === useToday() ? "followUp.resistedCount" : "followUp.resistedCountOnDate";
  const [isDone, setIsDone] = useState(false);
  return (
    <Sheet
      title={t("followUp.resistedTitle")}
      hasCancelButton={false}
      isDone={isDone}
      onClosed={onClosed}
      actions={<Button grow label={t("common.done")} onPress={() => setIsDone(true)} />}
    >
      <HeroCard>
        <Row gap="md" alignTop>
          <IconTile icon="waves" tone="hero" />
          <Column gap="xs" fill>
            {count && !hasSaveError ? (
              <Text variant="title" color="onHero" testID="resisted-count">
                {t(countKey, { count, date: formatDate(localDate) })}
              </Text>
            ) : null}
            <Text variant="detail" color="onHeroVariant">
              {t("followUp.resistedBody", { context })}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      <SaveErrorNotice />
      <CopingPlanOffer trigger={trigger} onNavigate={onClosed} />
      <HistoryLink onNavigate={onClosed} />
    </Sheet>
  );
}
