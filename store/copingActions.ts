import { parseNote } from "@/domain/inputs";
import { TRIGGERS, type CopingPlan, type TipState, type Trigger } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

export type CopingPlansInput = Record<Trigger | "quitReason", string>;

/** Stores the reason for quitting and each coping plan. An empty text removes its entry. */
export function saveCopingPlans(context: AppContext, input: CopingPlansInput): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({
    profile: { ...data.profile, quitReason: parseNote(input.quitReason) },
    copingPlans: TRIGGERS.flatMap((trigger) => {
      const text = parseNote(input[trigger]);
      return text === null ? [] : [{ trigger, text }];
    }),
  }));
}

/** Stores `plan` in place of any other for its trigger. */
export function saveCopingPlan(context: AppContext, plan: CopingPlan): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({
    copingPlans: [...data.copingPlans.filter(({ trigger }) => trigger !== plan.trigger), plan],
  }));
}

function addMissingTipStates(states: TipState[], tipIds: string[]): TipState[] {
  const missingIds = tipIds.filter((tipId) => !states.some((state) => state.tipId === tipId));
  return [...states, ...missingIds.map((tipId) => ({ tipId, shown: false, helpful: false }))];
}

export function saveTipRotation(context: AppContext, shownIds: string[]): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({
    tipStates: addMissingTipStates(data.tipStates, shownIds).map((state) =>
      state.shown === shownIds.includes(state.tipId) ? state : { ...state, shown: !state.shown }
    ),
  }));
}

export function setTipHelpful(context: AppContext, tipId: string, helpful: boolean): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({
    tipStates: addMissingTipStates(data.tipStates, [tipId]).map((state) =>
      state.tipId === tipId ? { ...state, helpful } : state
    ),
  }));
}
