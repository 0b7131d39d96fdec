import { Limits } from "@/constants/limits";
import type { History, Summary } from "@/types/history";
import type { MinorUnits, SavingsGoal } from "@/types/model";
import { RuleError } from "./errors";
import { getMaxPackPrice, parseConversionRate } from "./inputs";
import { toMajorUnits, toMinorUnits } from "./money";
import { getSavedAmount, getSpentAmount } from "./savings";

export interface ConversionInput {
  currency: string;
  /** Units of `currency` per unit of the stored currency. */
  rate: string;
}

/** Returns the rate. Throws if it would put a rounded pack price or a goal target outside its limits. */
export function parseConversion(
  { currency, rate: text }: ConversionInput,
  history: History,
  goals: SavingsGoal[]
): number {
  const rate = parseConversionRate(text, currency);
  const maxPackPrice = getMaxPackPrice(currency);
  const packPrices = history.prices.map((price) => price.packPrice * rate);
  if (packPrices.some((price) => toMinorUnits(price, currency) === 0))
    throw new RuleError("conversionTooSmall", { rate });
  if (
    packPrices.some((price) => price > maxPackPrice) ||
    goals.some((goal) => goal.target * rate > Limits.maxGoalTarget)
  ) {
    throw new RuleError("conversionOutOfRange", { rate, maxPackPrice, maxGoalTarget: Limits.maxGoalTarget });
  }
  return rate;
}

export function convertTotals(
  history: History,
  { today }: Summary,
  currency: string,
  rate: number
): Pick<Summary, "currency" | "saved" | "spent"> & { packPrice: MinorUnits } {
  return {
    currency,
    saved: toMinorUnits(getSavedAmount(today) * rate, currency),
    spent: toMinorUnits(getSpentAmount(history) * rate, currency),
    packPrice: toMinorUnits(today.price.packPrice * rate, currency),
  };
}

/** Rounds to the minor unit of `currency`, and never to 0. */
export function convertGoalTarget(target: number, rate: number, currency: string): number {
  return toMajorUnits(Math.max(1, toMinorUnits(target * rate, currency)), currency);
}
