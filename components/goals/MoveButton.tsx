import type { ReactNode } from "react";
import { Button, Column, ErrorMessage } from "@/components/ui";
import { findMoveTarget, type MoveDirection } from "@/domain/goalEdits";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { moveGoal, undoGoalChange } from "@/store/goalActions";
import { describeMove } from "./changeLabels";
import type { GoalProps } from "./goalProps";
import { useStyles } from "./GoalRows.styles";

/** Renders nothing when the goal cannot move in `direction`. */
export function MoveButton({ funding, progress, direction }: GoalProps & { direction: MoveDirection }): ReactNode {
  const styles = useStyles();
  const move = useAction(moveGoal);
  const context = useAppContext();
  const passed = findMoveTarget(funding.goals, progress, direction);
  if (!passed) return null;

  const { id, name } = progress.goal;
  const label =
    progress.status === "reached"
      ? t("goals.fillFirst", { name: passed.goal.name })
      : t(direction === -1 ? "goals.moveUp" : "goals.moveDown");
  const runMove = async (): Promise<void> => {
    const change = (await move.run(id, direction))?.value;
    const message = change && describeMove(change);
    if (message) showUndoToast(context, message, () => undoGoalChange(context, change));
  };
  return (
    <Column gap="sm" style={styles.trailing}>
      <Button
        variant="secondary"
        icon={direction === -1 ? "arrowUp" : "arrowDown"}
        label={label}
        aria-label={progress.status === "open" ? t("goals.actionLabel", { action: label, name }) : undefined}
        onPress={runMove}
      />
      <ErrorMessage message={move.error} />
    </Column>
  );
}
