import type { Summary } from "@/types/history";
import { getFundedAmount, type SavedRange } from "./goals";
import { getPricePerCigarette, toMajorUnits, toMinorUnits } from "./money";

/** The days and cigarettes whose savings filled some goals. */
export interface Contribution {
  smokeFreeDayCount: number;
  /** Days on which the user smoked, but less than the baseline. */
  reducedDayCount: number;
  unconfirmedDayCount: number;
  cigaretteCount: number;
}

/** A day contributes the amount by which it raised the peak of Saved within `ranges`, at that day's price. */
export function getContribution({ days, currency }: Summary, ranges: SavedRange[]): Contribution {
  const contribution = { smokeFreeDayCount: 0, reducedDayCount: 0, unconfirmedDayCount: 0, cigaretteCount: 0 };
  let peakFunding = 0;
  for (let index = 1; index < days.length; index++) {
    const saved = toMinorUnits(days[index].openingSaved, currency);
    const funding = ranges.reduce((sum, range) => sum + getFundedAmount(range, saved), 0);
    if (funding <= peakFunding) continue;

    const { hasSmoked, isUnconfirmed, price } = days[index - 1];
    contribution[isUnconfirmed ? "unconfirmedDayCount" : hasSmoked ? "reducedDayCount" : "smokeFreeDayCount"]++;
    contribution.cigaretteCount += toMajorUnits(funding - peakFunding, currency) / getPricePerCigarette(price);
    peakFunding = funding;
  }
  return { ...contribution, cigaretteCount: Math.max(1, Math.round(contribution.cigaretteCount)) };
}
