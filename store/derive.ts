import { toLocalDate } from "@/domain/calendar";
import { computeGoalFunding } from "@/domain/goalFunding";
import { reconcileGoals } from "@/domain/goals";
import { isSummaryCurrent, summarizeHistory } from "@/domain/summary";
import { recordOpenedDate } from "@/domain/unconfirmedDays";
import type { Instant } from "@/types/model";
import type { UserData } from "@/types/userData";
import type { AppData } from "./appContext";

/** Adds the summary and the goal funding as of `now`, reusing those of `previous` whose inputs are unchanged. */
export function addDerivedState(data: UserData, now: Instant, previous?: AppData): AppData {
  const canReuseSummary = previous?.history === data.history && isSummaryCurrent(previous.summary, now);
  const summary = canReuseSummary ? previous.summary : summarizeHistory(data.history, now);
  const goalFunding =
    canReuseSummary && previous.goals === data.goals
      ? previous.goalFunding
      : computeGoalFunding(data.history, summary, data.goals);
  return { ...data, summary, goalFunding };
}

/** Adds the derived state, and updates the stored fields that depend on it or on `now`: opened dates and goals. */
export function computeAppData(data: UserData, now: Instant, previous?: AppData): AppData {
  const derived = addDerivedState(recordOpenedDate(data, toLocalDate(now)), now, previous);
  const goals = reconcileGoals(derived.goals, derived.goalFunding.allocations, now);
  return addDerivedState({ ...derived, goals }, now, derived);
}
