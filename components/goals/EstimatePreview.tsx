import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import { getNow } from "@/domain/calendar";
import { appendGoal, updateGoal } from "@/domain/goalEdits";
import { computeGoalFunding, findGoalProgress } from "@/domain/goalFunding";
import { parseGoalTarget } from "@/domain/inputs";
import { tryParse } from "@/hooks/describeError";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { GoalInput } from "@/store/goalActions";
import type { SavingsGoal } from "@/types/model";
import { describeEstimate } from "./goalLabels";

/** Shows the parsed amount and the estimate that saving the surrounding form would give. */
export function EstimatePreview({ goals, goalId = "" }: { goals: SavingsGoal[]; goalId?: string }): ReactNode {
  const { history, summary } = useAppData((data) => data);
  const targetText = useWatch<GoalInput, "target">({ name: "target" });
  const editedGoals = tryParse(() =>
    (goalId ? updateGoal : appendGoal)(
      { goals, summary, now: getNow() },
      { id: goalId, name: "", icon: null, target: parseGoalTarget(targetText, summary.currency) }
    )
  ).value;
  const funding = editedGoals && computeGoalFunding(history, summary, editedGoals);
  const progress = funding && findGoalProgress(funding, goalId);
  if (!progress) return <Notice icon="calendarDays" tone="neutral" message={t("goals.form.awaitingTarget")} />;

  const estimate = progress.status === "open" ? describeEstimate(funding, progress) : t("goals.form.alreadyFunded");
  return (
    <Notice
      icon="calendarDays"
      tone="primary"
      message={`${formatMoney(progress.target, summary.currency)} · ${estimate}`}
    />
  );
}
