import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { getContribution } from "@/domain/goalContribution";
import type { SavedRange } from "@/domain/goals";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";

const FIGURES = ["smokeFreeDayCount", "reducedDayCount", "unconfirmedDayCount", "cigaretteCount"] as const;

const styles = StyleSheet.create({
  row: { alignSelf: "stretch", justifyContent: "center" },
  figure: { flexGrow: 1, flexBasis: 84, maxWidth: 150 },
});

/** The days and the cigarettes not smoked whose savings filled `ranges`. */
export function ContributionFigures({ ranges }: { ranges: SavedRange[] }): ReactNode {
  const contribution = getContribution(
    useAppData((data) => data.summary),
    ranges
  );
  return (
    <Row wrap alignTop gap="md" style={styles.row} testID="goal-contribution">
      {FIGURES.filter((figure) => contribution[figure] > 0).map((figure) => (
        <Column accessible centered key={figure} gap="none" style={styles.figure}>
          <Text variant="figure">{formatNumber(contribution[figure])}</Text>
          <Text variant="caption" centered>
            {t(`goals.contribution.${figure}`, { count: contribution[figure] })}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
