import type { History, Summary } from "@/types/history";
import { getQuitAt } from "./periods";
import { getLatestTarget } from "./targets";

const QUALIFYING_DAY_COUNT = 7;
const REDUCTION_RATIO = 0.2;
const MAX_TARGET_FOR_QUIT_INVITATION = 5;

export const TARGET_OFFER_KEY = "targetOffer";
export const TARGET_OFFER_SNOOZE_DAYS = 7;

export type TargetOffer =
  | { type: "lowerTarget"; currentTarget: number; suggestedTarget: number }
  | { type: "quitInvitation"; currentTarget: number };

/** Returns the next step after 7 confirmed days in a row at or under the current target. */
export function findTargetOffer({ periods, targets }: History, { days, today }: Summary): TargetOffer | null {
  const currentTarget = today.target;
  if (currentTarget === null || currentTarget !== getLatestTarget(targets) || getQuitAt(periods)) return null;

  const recentDays = days.slice(-1 - QUALIFYING_DAY_COUNT);
  const isQualified =
    recentDays.length > QUALIFYING_DAY_COUNT &&
    recentDays.every((day) => day.target === currentTarget && day.count <= currentTarget && !day.isUnconfirmed);
  if (!isQualified) return null;
  return currentTarget <= MAX_TARGET_FOR_QUIT_INVITATION
    ? { type: "quitInvitation", currentTarget }
    : { type: "lowerTarget", currentTarget, suggestedTarget: Math.round(currentTarget * (1 - REDUCTION_RATIO)) };
}
