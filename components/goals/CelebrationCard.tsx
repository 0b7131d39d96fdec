import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Card, IconButton, IconTile, LiveText, Row, ScrollArea, Text } from "@/components/ui";
import { Shadow } from "@/constants/layout";
import { toMinorUnits } from "@/domain/money";
import { useCurrency } from "@/hooks/useAppState";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { createStylesHook } from "@/hooks/useTheme";
import { formatMoney } from "@/i18n/format";
import type { SavingsGoal } from "@/types/model";
import { Confetti } from "./Confetti";

const MAX_NAMED_GOAL_COUNT = 3;

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.primaryContainer, borderColor: colors.primary, boxShadow: Shadow.floating },
}));

export function CelebrationCard({ goals, onClose }: { goals: SavingsGoal[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const isMotionReduced = useReducedMotion();
  const maxHeight = useWindowDimensions().height / 4;
  const names = goals.slice(0, MAX_NAMED_GOAL_COUNT).map((goal) => goal.name);
  if (goals.length > names.length) names.push(t("celebration.moreGoals", { count: goals.length - names.length }));
  const amount = formatMoney(
    goals.reduce((sum, goal) => sum + toMinorUnits(goal.target, currency), 0),
    currency
  );
  return (
    <Card testID="celebration" style={useStyles().card}>
      <Row gap="md">
        <IconTile icon="trophy" tone="solid" />
        <ScrollArea style={{ maxHeight }}>
          <LiveText variant="heading">{t("celebration.title", { count: goals.length })}</LiveText>
          <Text variant="label" color="onSurface">
            {t("celebration.body", { amount, names: names.join(", ") })}
          </Text>
        </ScrollArea>
        <IconButton round icon="x" variant="plain" label={t("celebration.dismiss")} onPress={onClose} />
      </Row>
      {!isMotionReduced && <Confetti />}
    </Card>
  );
}
