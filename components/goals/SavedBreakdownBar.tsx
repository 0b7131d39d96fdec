import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import type { SavedBreakdown } from "@/domain/goalFunding";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatMoney, formatMoneyChange } from "@/i18n/format";

const PARTS = ["purchased", "reached", "open", "unassigned", "shortfall"] as const;

const useStyles = createStylesHook((colors) => ({
  bar: { gap: 3 },
  segment: { height: Spacing.sm, width: Spacing.sm, borderRadius: Radius.pill },
  legend: { columnGap: Spacing.md },
  legendItem: { flexGrow: 1, maxWidth: "100%" },
  purchased: { backgroundColor: colors.onHero, opacity: 0.45 },
  reached: { backgroundColor: colors.onHero },
  open: { backgroundColor: colors.heroAccent },
  unassigned: { borderWidth: 1, borderColor: colors.onHeroVariant },
}));

/** The parts of Saved that are not 0, as a segmented bar with a legend, for the hero gradient. */
export function SavedBreakdownBar({ breakdown, currency }: { breakdown: SavedBreakdown; currency: string }): ReactNode {
  const styles = useStyles();
  const parts = PARTS.filter((part) => breakdown[part] > 0);
  if (parts.length === 0) return null;
  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.bar}>
        {parts.map(
          (part) =>
            part !== "shortfall" && (
              <View key={part} style={[styles.segment, styles[part], { flexGrow: breakdown[part] }]} />
            )
        )}
      </Row>
      <Row wrap alignTop style={styles.legend}>
        {parts.map((part) => (
          <Column accessible key={part} gap="none" style={styles.legendItem}>
            <Row gap="xs">
              {part !== "shortfall" && <View style={[styles.segment, styles[part]]} />}
              <Text variant="caption" color="onHeroVariant">
                {t(`goals.parts.${part}`)}
              </Text>
            </Row>
            <Text variant="subheading" color="onHero" testID={`goals-${part}`}>
              {part === "shortfall"
                ? formatMoneyChange(-breakdown[part], currency)
                : formatMoney(breakdown[part], currency)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
