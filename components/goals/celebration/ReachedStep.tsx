import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Button, Card, Column, ErrorMessage, Row, Text } from "@/components/ui";
import type { GoalProgress } from "@/domain/goalFunding";
import { getGoalIcon } from "@/domain/goalIcons";
import { sumFunding } from "@/domain/goals";
import { useAction } from "@/hooks/useAction";
import { useCurrency } from "@/hooks/useAppState";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import { setGoalPurchased } from "@/store/goalActions";
import { ContributionFigures } from "../ContributionFigures";
import { ReachedBadge } from "../ReachedBadge";
import { useStyles } from "./Celebration.styles";
import { CelebrationFrame } from "./CelebrationFrame";
import { Confetti } from "./Confetti";
import { Medallion } from "./Medallion";

const MAX_LISTED_GOAL_COUNT = 5;

interface ReachedStepProps {
  goals: GoalProgress[];
  onAnswered(): void;
  onClose(): void;
}

function PurchaseList({ goals, onPurchase }: { goals: GoalProgress[]; onPurchase(goalId: string): void }): ReactNode {
  const styles = useStyles();
  const currency = useCurrency();
  return (
    <Card>
      {goals.slice(0, MAX_LISTED_GOAL_COUNT).map(({ goal: { id, name }, target, status }) => (
        <Row wrap key={id} style={styles.listRow}>
          <Column gap="none" style={styles.listLabels}>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption">{formatMoney(target, currency)}</Text>
          </Column>
          {status === "purchased" ? (
            <Badge icon="check" label={t("goals.status.purchased")} />
          ) : (
            <Button
              label={t("goals.bought")}
              aria-label={t("goals.actionLabel", { action: t("goals.bought"), name })}
              onPress={() => onPurchase(id)}
            />
          )}
        </Row>
      ))}
      {goals.length > MAX_LISTED_GOAL_COUNT && (
        <Text variant="detail">{t("celebration.moreGoals", { count: goals.length - MAX_LISTED_GOAL_COUNT })}</Text>
      )}
    </Card>
  );
}

export function ReachedStep({ goals, onAnswered, onClose }: ReachedStepProps): ReactNode {
  const styles = useStyles();
  const currency = useCurrency();
  const isMotionReduced = useReducedMotion();
  const purchase = useAction(setGoalPurchased);
  const onlyGoal = goals.length === 1 ? goals[0].goal : null;
  const hasPurchase = goals.some(({ status }) => status === "purchased");
  const purchaseGoal = (goalId: string): void => void purchase.run(goalId, true);
  const actions = (
    <>
      <ErrorMessage message={purchase.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t(hasPurchase ? "celebration.continue" : "celebration.notYet")}
          onPress={onAnswered}
        />
        {onlyGoal && (
          <Button grow icon="shoppingBag" label={t("goals.bought")} onPress={() => purchaseGoal(onlyGoal.id)} />
        )}
      </Row>
    </>
  );
  return (
    <CelebrationFrame title={t("celebration.title", { count: goals.length })} actions={actions} onClose={onClose}>
      <View>
        {!isMotionReduced && <Confetti />}
        <Medallion large={onlyGoal !== null} icons={goals.map(({ goal }) => getGoalIcon(goal))} />
      </View>
      <Column centered gap="xs">
        <ReachedBadge />
        {onlyGoal && (
          <Text variant="figure" headingLevel={2} centered style={styles.stretched}>
            {onlyGoal.name}
          </Text>
        )}
        <Text centered>{t("celebration.body", { amount: formatMoney(sumFunding(goals), currency) })}</Text>
      </Column>
      {!onlyGoal && <PurchaseList goals={goals} onPurchase={purchaseGoal} />}
      <ContributionFigures ranges={goals} />
    </CelebrationFrame>
  );
}
