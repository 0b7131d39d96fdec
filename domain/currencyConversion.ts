import { Limits } from "@/constants/limits";
import type { History } from "@/types/history";
import type { SavingsGoal } from "@/types/model";
import { RuleError } from "./errors";
import { getMaxPackPrice, parseConversionRate } from "./inputs";
import { toMajorUnits, toMinorUnits } from "./money";

export interface ConversionInput {
  currency: string;
  /** Units of `currency` per unit of the stored currency. */
  rate: string;
}

/** Returns the rate. Throws if it would put a pack price or a goal target past its limit. */
export function parseConversion(input: ConversionInput, history: History, goals: SavingsGoal[]): number {
  const rate = parseConversionRate(input.rate, input.currency);
  const maxPackPrice = getMaxPackPrice(input.currency);
  if (
    history.revisions.some((revision) => revision.packPrice * rate > maxPackPrice) ||
    goals.some((goal) => goal.target * rate > Limits.maxGoalTarget)
  ) {
    throw new RuleError("conversionOutOfRange", { maxPackPrice, maxGoalTarget: Limits.maxGoalTarget });
  }
  return rate;
}

/** Rounds to the minor unit of `currency`, and never to 0. */
export function convertGoalTarget(target: number, rate: number, currency: string): number {
  return toMajorUnits(Math.max(1, toMinorUnits(target * rate, currency)), currency);
}
