import type { ReactNode } from "react";
import { Column, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { describeFundedAmount } from "./goalLabels";
import type { GoalProps } from "./goalProps";
import { GoalRing } from "./GoalRing";
import { useStyles } from "./GoalRows.styles";

export function GoalHeadline({ funding, progress, percentTestID }: GoalProps & { percentTestID?: string }): ReactNode {
  return (
    <Row gap="md" wrap>
      <GoalRing large progress={progress} />
      <Column gap="none" style={useStyles().trailing}>
        <Text variant="heading">{progress.goal.name}</Text>
        <Text>
          <Text testID={percentTestID}>{t("common.percent", { percent: progress.percent })}</Text> ·{" "}
          {describeFundedAmount(funding, progress)}
        </Text>
      </Column>
    </Row>
  );
}
