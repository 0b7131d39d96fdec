import { router } from "expo-router";
import { Fragment, useState, type ReactNode } from "react";
import { Column, ListRow, PromptCard, type IconName } from "@/components/ui";
import { addDays } from "@/domain/calendar";
import { isDismissed } from "@/domain/dismissals";
import { findTopTrigger } from "@/domain/smokingPattern";
import { useAction } from "@/hooks/useAction";
import { useAppData, useToday } from "@/hooks/useAppState";
import { useTimedLogs } from "@/hooks/useTimedLogs";
import { t } from "@/i18n";
import { dismissPrompts } from "@/store/preferenceActions";
import { ReasonPicker } from "../ReasonPicker";

const TRIGGER_SAMPLE_DAYS = 14;
const MEDICINES_STEP_KEY = "preparation:medicines";

interface PreparationStep {
  name: "reason" | "plan" | "goal" | "medicines";
  icon: IconName;
  /** Replaces the step's default explanation. */
  detail?: string | null;
  isDone: boolean;
  onPress(): void;
}

export function PreparationCard(): ReactNode {
  const today = useToday();
  const reason = useAppData((data) => data.profile.quitReason);
  const copingPlans = useAppData((data) => data.copingPlans);
  const hasGoal = useAppData((data) => data.goals.some((goal) => !goal.purchasedAt));
  const hasOpenedHelp = useAppData((data) => isDismissed(data.dismissals, MEDICINES_STEP_KEY, today));
  const topTrigger = findTopTrigger(useTimedLogs(addDays(today, -TRIGGER_SAMPLE_DAYS), today).value ?? []);
  const dismiss = useAction(dismissPrompts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const steps: PreparationStep[] = [
    {
      name: "reason",
      icon: "heart",
      isDone: reason !== null,
      onPress: () => (reason ? router.navigate("/plan") : setIsPickerOpen(!isPickerOpen)),
    },
    {
      name: "plan",
      icon: "notebookPen",
      detail: topTrigger && t("home.preparation.topTrigger", { trigger: t(`home.pattern.triggers.${topTrigger}`) }),
      isDone: copingPlans.some((plan) => topTrigger === null || plan.trigger === topTrigger),
      onPress: () => router.navigate(topTrigger ? `/plan?trigger=${topTrigger}` : "/plan"),
    },
    {
      name: "goal",
      icon: "piggyBank",
      isDone: hasGoal,
      onPress: () => router.navigate(hasGoal ? "/goals" : "/goal-form"),
    },
    {
      name: "medicines",
      icon: "pill",
      isDone: hasOpenedHelp,
      onPress: () => {
        router.navigate("/help");
        void dismiss.run([MEDICINES_STEP_KEY]);
      },
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <PromptCard
      title={t(doneCount === steps.length ? "home.preparation.completeTitle" : "home.preparation.title")}
      body={t("home.preparation.progress", { doneCount, stepCount: steps.length })}
      testID="preparation"
    >
      <Column gap="none">
        {steps.map(({ name, icon, detail, isDone, onPress }) => (
          <Fragment key={name}>
            <ListRow
              icon={isDone ? "check" : icon}
              tone={isDone ? "solid" : "surface"}
              title={t(`home.preparation.${name}.title`)}
              detail={isDone ? t("common.done") : (detail ?? t(`home.preparation.${name}.detail`))}
              onPress={onPress}
            />
            {name === "reason" && !isDone && isPickerOpen && <ReasonPicker />}
          </Fragment>
        ))}
      </Column>
    </PromptCard>
  );
}
