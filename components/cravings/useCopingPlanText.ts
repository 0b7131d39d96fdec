import { useAppData } from "@/hooks/useAppState";
import type { Trigger } from "@/types/model";

export function useCopingPlanText(trigger: Trigger | null): string | undefined {
  return useAppData((data) => data.copingPlans.find((plan) => plan.trigger === trigger)?.text);
}
