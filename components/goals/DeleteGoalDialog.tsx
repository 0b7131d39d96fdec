import type { ReactNode } from "react";
import { Dialog } from "@/components/ui";
import { getNow } from "@/domain/calendar";
import { removeGoal } from "@/domain/goalEdits";
import { computeGoalFunding } from "@/domain/goalFunding";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { deleteGoal, undoGoalChange } from "@/store/goalActions";
import { describeDeletionEffect } from "./changeLabels";
import type { GoalProps } from "./goalProps";

export function DeleteGoalDialog({
  funding,
  progress,
  onDeleted,
  onCancel,
}: GoalProps & { onDeleted(): void; onCancel(): void }): ReactNode {
  const { history, summary } = useAppData((data) => data);
  const deletion = useAction(deleteGoal, { repeat: "once" });
  const context = useAppContext();
  const { id, name } = progress.goal;
  const goals = funding.allocations.map(({ goal }) => goal);
  const preview = computeGoalFunding(history, summary, removeGoal({ goals, summary, now: getNow() }, id));

  const confirmDeletion = async (): Promise<void> => {
    const change = (await deletion.run(id))?.value;
    if (!change) return;
    onDeleted();
    showUndoToast(context, t("goals.changes.deleted", { name, effect: describeDeletionEffect(change, progress) }), () =>
      undoGoalChange(context, change)
    );
  };
  return (
    <Dialog
      isDestructive
      title={t("goals.deleteTitle", { name })}
      body={describeDeletionEffect({ before: funding, after: preview }, progress)}
      confirmLabel={t("common.delete")}
      action={deletion}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
