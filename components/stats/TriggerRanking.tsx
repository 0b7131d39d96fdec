import type { ReactNode } from "react";
import { TRIGGER_ICONS } from "@/components/log/TriggerChips";
import { Column, Icon, LinearProgress, Row, Text } from "@/components/ui";
import { rankTriggers, type TriggerCount } from "@/domain/stats";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { StatsCard } from "./StatsCard";

interface TriggerRankingProps {
  title: string;
  caption: string;
  counts: TriggerCount[];
  rowTestID: string;
}

export function TriggerRanking({ title, caption, counts, rowTestID }: TriggerRankingProps): ReactNode {
  return (
    <StatsCard title={title} caption={caption}>
      {rankTriggers(counts).map(({ trigger, count, percent }) => (
        <Column key={trigger} gap="xs" testID={rowTestID}>
          <Row spread wrap>
            <Row>
              <Icon name={TRIGGER_ICONS[trigger]} size={18} color="primary" />
              <Text variant="strong">{t(`triggers.${trigger}`)}</Text>
            </Row>
            <Text variant="label">{t("stats.triggerValue", { amount: formatNumber(count), percent })}</Text>
          </Row>
          <LinearProgress label={t(`triggers.${trigger}`)} percent={percent} />
        </Column>
      ))}
    </StatsCard>
  );
}
