import { memo, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { Badge, Card, ErrorMessage, Row, Text, Touchable, type BadgeProps } from "@/components/ui";
import type { MilestoneStatus } from "@/domain/milestones";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { setMilestoneChecked } from "@/store/milestoneActions";
import type { Milestone } from "@/types/content";
import { useStyles } from "./MilestoneRow.styles";

const STATUS_APPEARANCE: Record<MilestoneStatus, Omit<BadgeProps, "label">> = {
  locked: { icon: "lock", tone: "neutral" },
  ready: { icon: "circleDot", tone: "info" },
  checked: { icon: "circleCheck", tone: "primary" },
};

interface MilestoneRowProps {
  milestone: Milestone;
  status: MilestoneStatus;
  /** The formatted time until a locked milestone is Ready. */
  remainingTime: string | null;
  isNext: boolean;
  isRestarted: boolean;
  ref?: Ref<View>;
}

export const MilestoneRow = memo(function MilestoneRow({
  milestone,
  status,
  remainingTime,
  isNext,
  isRestarted,
  ref,
}: MilestoneRowProps): ReactNode {
  const styles = useStyles();
  const check = useAction(setMilestoneChecked);
  const isLocked = status === "locked";
  const isMuted = isLocked && !isNext;
  const card = (
    <Card gap="xs" highlighted={isNext} style={isMuted && styles.mutedCard}>
      <Row spread wrap>
        <Text variant="label" color={isMuted ? "onSurfaceVariant" : "primary"}>
          {milestone.offsetLabel}
        </Text>
        <Badge {...STATUS_APPEARANCE[status]} label={t(`recovery.status.${status}`)} />
      </Row>
      <Text variant="strong" color={isMuted ? "onSurfaceVariant" : "onSurface"}>
        {milestone.title}
      </Text>
      <Text variant="caption">{milestone.body}</Text>
      {isRestarted && !isLocked && (
        <Text variant="label" color="warning">
          {t("recovery.restarted")}
        </Text>
      )}
      {remainingTime && (
        <Text variant="label" color={isMuted ? "onSurfaceVariant" : "primary"}>
          {t(isNext ? "recovery.next" : "recovery.unlocksIn", { duration: remainingTime })}
        </Text>
      )}
      {status === "ready" && (
        <Text variant="label" color="info">
          {t("recovery.check")}
        </Text>
      )}
    </Card>
  );
  return (
    <View ref={ref} testID="milestone-row" style={[styles.row, !isLocked && styles.reachedRow]}>
      <View style={[styles.dot, !isLocked && styles.reachedDot]} />
      {isLocked ? (
        card
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={status === "checked"}
          onPress={() => check.run(milestone.key, status === "ready")}
        >
          {card}
        </Touchable>
      )}
      <ErrorMessage message={check.error} />
    </View>
  );
});
