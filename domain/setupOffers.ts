import type { UserData } from "@/types/userData";
import { DAY_MS, HOUR_MS, toLocalDate } from "./calendar";
import { isDismissed } from "./dismissals";
import { isBeforeQuitTime } from "./homeHero";

const OFFER_DURATION_MS = 2 * DAY_MS;
const PRIORITY_DURATION_MS = HOUR_MS;

export interface SetupOffer {
  /** Also the offer's dismissal key. */
  name: "reasonOffer" | "reminderOffer";
  /** True just after onboarding, when the offer is Home's prompt. Later it follows the figures. */
  hasPriority: boolean;
}

/** Returns the next optional setting to offer in the 2 days after onboarding. */
export function findSetupOffer(
  { profile, history, dismissals }: Pick<UserData, "profile" | "history" | "dismissals">,
  nowMs: number
): SetupOffer | null {
  const profileAgeMs = nowMs - Date.parse(profile.createdAt);
  if (profileAgeMs < 0 || profileAgeMs >= OFFER_DURATION_MS) return null;

  // Before the quit time, the preparation list is the prompt, and it asks for the reason.
  const isPreparing = isBeforeQuitTime(history.periods, nowMs);
  const names: SetupOffer["name"][] = [];
  if (!profile.quitReason && !isPreparing) names.push("reasonOffer");
  if (!profile.remindersOn) names.push("reminderOffer");
  const name = names.find((key) => !isDismissed(dismissals, key, toLocalDate(nowMs)));
  return name ? { name, hasPriority: profileAgeMs < PRIORITY_DURATION_MS && !isPreparing } : null;
}
