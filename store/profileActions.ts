import { generateId } from "@/db/generateId";
import { multiplyLogPrices, repriceLogs } from "@/db/logQueries";
import { toLocalDate } from "@/domain/calendar";
import { resolveClockConflict } from "@/domain/clockConflict";
import { convertGoalTarget, parseConversion, type ConversionInput } from "@/domain/currencyConversion";
import { filterReadyChecks, getMinutesSinceQuit } from "@/domain/milestones";
import { getQuitAt, listCreditStartDates } from "@/domain/periods";
import { applyProfileChange, type ProfileChange } from "@/domain/profileChange";
import type { Instant } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch, previewPatch, type Patch, type PatchResult, type WriteScope } from "./commit";
import { reloadLogData } from "./logActions";

async function writeProfileChange(scope: WriteScope, change: ProfileChange, effectiveAt = scope.now): Promise<Patch> {
  const { transaction, data } = scope;
  const current = resolveClockConflict(data.history, toLocalDate(effectiveAt));
  const { history, repricing } = applyProfileChange(current, change, effectiveAt, await generateId(transaction));
  if (repricing) await repriceLogs(transaction, repricing);
  const quitAt = getQuitAt(history.periods);
  const isNewQuitDate = quitAt !== null && quitAt !== getQuitAt(data.history.periods);
  return {
    ...(await reloadLogData(scope, history, repricing ? undefined : listCreditStartDates(history.periods))),
    milestoneChecks: isNewQuitDate
      ? filterReadyChecks(getMinutesSinceQuit(history.periods, Date.parse(effectiveAt)), data.milestoneChecks)
      : data.milestoneChecks,
  };
}

/** `effectiveAt` replaces the device's time when the user said that it is wrong. */
export function changeProfile(context: AppContext, change: ProfileChange, effectiveAt?: Instant): Promise<AppData> {
  return commitPatch(context, (scope) => writeProfileChange(scope, change, effectiveAt));
}

/** Returns the data before and after `change`, both as of `effectiveAt`, without storing anything. */
export function previewProfileChange(
  context: AppContext,
  change: ProfileChange,
  effectiveAt?: Instant
): Promise<PatchResult> {
  return previewPatch(context, (scope) => writeProfileChange(scope, change), effectiveAt);
}

/** Multiplies every stored amount by the rate. Prices stay unrounded, so that Saved and Spent convert exactly. */
export function convertCurrency(context: AppContext, input: ConversionInput): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    const { profile, history, goals } = scope.data;
    const { currency } = input;
    const rate = parseConversion(input, history, goals);
    await multiplyLogPrices(scope.transaction, rate);
    const prices = history.prices.map((price) => ({ ...price, packPrice: price.packPrice * rate }));
    return {
      ...(await reloadLogData(scope, { ...history, currency, prices })),
      profile: { ...profile, currency },
      goals: goals.map((goal) => ({ ...goal, target: convertGoalTarget(goal.target, rate, currency) })),
    };
  });
}
