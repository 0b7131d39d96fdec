import { generateId } from "@/db/generateId";
import { multiplyLogPrices, repriceLogs } from "@/db/logQueries";
import { loadDayTotals } from "@/db/userData";
import { convertGoalTarget, parseConversion, type ConversionInput } from "@/domain/currencyConversion";
import { reopenUnfundedGoals } from "@/domain/goals";
import { filterReadyChecks, getMinutesSinceQuit } from "@/domain/milestones";
import { getQuitAt } from "@/domain/periods";
import { applyProfileChange, isCorrection, type ProfileChange } from "@/domain/profileChange";
import { summarizeHistory } from "@/domain/summary";
import type { Summary } from "@/types/history";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

const NO_ABSENCE = { absenceFirstDate: null, absenceLastDate: null };

/** Returns the figures that `change` would produce, without storing anything. */
export function previewProfileChange({ history, summary }: AppData, change: ProfileChange): Summary {
  const today = summary.today.date;
  return summarizeHistory(applyProfileChange(history, change, today, "preview").history, today);
}

export function changeProfile(context: AppContext, change: ProfileChange): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data, now, today }) => {
    const { history, repricing } = applyProfileChange(data.history, change, today, await generateId(transaction));
    if (repricing) await repriceLogs(transaction, repricing);

    const corrected = isCorrection(change, today) ? summarizeHistory(history, today) : data.summary;
    const quitAt = getQuitAt(history.periods);
    const isNewQuitDate = quitAt !== null && quitAt !== getQuitAt(data.history.periods);
    const answersAbsence = change.type === "newPeriod" && change.relapseDate !== undefined;
    return {
      history,
      goals: corrected.saved < data.summary.saved ? reopenUnfundedGoals(data.goals, corrected) : data.goals,
      milestoneChecks: isNewQuitDate
        ? filterReadyChecks(getMinutesSinceQuit(history.periods, Date.parse(now)), data.milestoneChecks)
        : data.milestoneChecks,
      device: answersAbsence ? { ...data.device, ...NO_ABSENCE } : data.device,
    };
  });
}

/** Multiplies every stored amount by the rate. Prices stay unrounded, so that Saved and Spent convert exactly. */
export function convertCurrency(context: AppContext, input: ConversionInput): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data: { profile, history, goals } }) => {
    const { currency } = input;
    const rate = parseConversion(input, history, goals);
    await multiplyLogPrices(transaction, rate);
    const revisions = history.revisions.map((revision) => ({ ...revision, packPrice: revision.packPrice * rate }));
    return {
      profile: { ...profile, currency },
      history: { ...history, currency, revisions, dayTotals: await loadDayTotals(transaction) },
      goals: goals.map((goal) => ({ ...goal, target: convertGoalTarget(goal.target, rate, currency) })),
    };
  });
}

/** Answers the absence question: the absent days count as they stand. */
export function confirmAbsence(context: AppContext): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({ device: { ...data.device, ...NO_ABSENCE } }));
}
