import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button, ErrorMessage, LiveText, PromptCard } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { saveCopingPlan } from "@/store/copingActions";
import type { Trigger } from "@/types/model";
import { PlanSuggestions } from "./PlanSuggestions";
import { useCopingPlanText } from "./useCopingPlanText";

interface CopingPlanOfferProps {
  trigger: Trigger | null;
  /** Called before the editor opens. */
  onNavigate?: () => void;
}

/** Offers a coping plan for `trigger`, and confirms the one adopted. Renders nothing if `trigger` already had one. */
export function CopingPlanOffer({ trigger, onNavigate }: CopingPlanOfferProps): ReactNode {
  const planText = useCopingPlanText(trigger);
  const save = useAction(saveCopingPlan);
  const [adoptedText, setAdoptedText] = useState<string>();
  if (!trigger || (planText && planText !== adoptedText)) return null;

  const adoptPlan = (text: string): void => {
    setAdoptedText(text);
    void save.run({ trigger, text });
  };
  const openEditor = (): void => {
    onNavigate?.();
    router.navigate({ pathname: "/plan", params: { trigger } });
  };
  return (
    <PromptCard
      icon={planText ? "circleCheck" : "notebookPen"}
      title={t(planText ? "plan.adoptedTitle" : "plan.offerTitle")}
      body={t(`plan.prompt.${trigger}`)}
      testID="plan-offer"
    >
      {planText ? (
        <LiveText variant="title" centered>
          {planText}
        </LiveText>
      ) : (
        <PlanSuggestions trigger={trigger} onSelect={adoptPlan} />
      )}
      <ErrorMessage message={save.error} />
      <Button variant="ghost" icon="pencil" label={t(planText ? "plan.edit" : "plan.writeOwn")} onPress={openEditor} />
    </PromptCard>
  );
}
