import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/ui";
import { findReleaseRecipient } from "@/domain/goalPlan";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";
import { deleteGoal } from "@/store/goalActions";
import type { GoalProps } from "./GoalHeadline";

export function DeleteGoalDialog({
  plan,
  progress: { goal, funded },
  onDeleted,
  onCancel,
}: GoalProps & { onDeleted(): void; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const summary = useAppData((data) => data.summary);
  const remove = useAction(deleteGoal, { repeat: "once" });
  const recipient = findReleaseRecipient(plan, summary, goal.id);
  const destination = recipient ? "toGoal" : funded > 0 ? "toSavings" : "empty";
  return (
    <Dialog
      isDestructive
      title={t("goals.deleteTitle", { name: goal.name })}
      body={t(`goals.deleteBody.${destination}`, {
        amount: formatMoney(funded, summary.currency),
        name: recipient?.name ?? "",
      })}
      confirmLabel={t("common.delete")}
      action={remove}
      onConfirm={async () => (await remove.run(goal.id)) && onDeleted()}
      onCancel={onCancel}
    />
  );
}
