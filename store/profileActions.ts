import { getCurrencyDigits } from "@/constants/currencies";
import { generateId } from "@/db/generateId";
import { multiplyLogPrices, repriceLogs } from "@/db/logQueries";
import { loadDayTotals } from "@/db/userData";
import { reopenUnfundedGoals } from "@/domain/goals";
import { parseConversionRate } from "@/domain/inputs";
import { filterReadyChecks } from "@/domain/milestones";
import { toMinorUnits } from "@/domain/money";
import { getQuitAt } from "@/domain/periods";
import { applyProfileChange, checkConversion, isCorrection, type ProfileChange } from "@/domain/profileChange";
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

    const summary = summarizeHistory(history, today);
    const quitAt = getQuitAt(history.periods);
    const isNewQuitDate = quitAt !== null && quitAt !== getQuitAt(data.history.periods);
    const answersAbsence = change.type === "newPeriod" && change.relapseDate !== undefined;
    return {
      history,
      goals: isCorrection(change, today) && summary.saved < data.summary.saved ? reopenUnfundedGoals(data.goals, summary) : data.goals,
      milestoneChecks: isNewQuitDate ? filterReadyChecks(quitAt, data.milestoneChecks, Date.parse(now)) : data.milestoneChecks,
      device: answersAbsence ? { ...data.device, ...NO_ABSENCE } : data.device,
    };
  });
}

/** Multiplies every stored amount by the rate. Prices stay unrounded, so that Saved and Spent convert exactly. */
export function convertCurrency(context: AppContext, currency: string, rateText: string): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data: { profile, history, goals } }) => {
    const rate = parseConversionRate(rateText, currency);
    checkConversion(history, goals, currency, rate);
    await multiplyLogPrices(transaction, rate);
    const revisions = history.revisions.map((revision) => ({ ...revision, packPrice: revision.packPrice * rate }));
    const convertTarget = (target: number): number => Math.max(1, toMinorUnits(target * rate, currency)) / 10 ** getCurrencyDigits(currency);
    return {
      profile: { ...profile, currency },
      history: { ...history, currency, revisions, dayTotals: await loadDayTotals(transaction) },
      goals: goals.map((goal) => ({ ...goal, target: convertTarget(goal.target) })),
    };
  });
}

/** Answers the absence question: the absent days count as they stand. */
export function confirmAbsence(context: AppContext): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({ device: { ...data.device, ...NO_ABSENCE } }));
}
