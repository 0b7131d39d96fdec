import type { ReactNode } from "react";
import { TRIGGER_ICONS } from "@/components/log/TriggerChips";
import { Card, Column, Icon, LinearProgress, Row, Text } from "@/components/ui";
import { rankTriggers, type TriggerCount } from "@/domain/stats";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";

interface TriggerRankingProps {
  title: string;
  caption: string;
  counts: TriggerCount[];
  rowTestID: string;
}

export function TriggerRanking({ title, caption, counts, rowTestID }: TriggerRankingProps): ReactNode {
  return (
    <Card>
      <Column gap="none">
        <Text variant="subheading" headingLevel={2}>
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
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
    </Card>
  );
}
