import type { Summary } from "@/types/history";
import type { LocalDate, MinorUnits } from "@/types/model";
import { addDays, countDaysBetween } from "./calendar";
import type { GoalProgress } from "./goalFunding";
import { getFundedAmount } from "./goals";
import { toMinorUnits } from "./money";
import { getProjectedSaved, type Projection } from "./projection";

const MAX_INTERVAL_COUNT = 40;

export interface FundingPoint {
  date: LocalDate;
  amount: MinorUnits;
}

export interface FundingSeries {
  /** From the last date without funding to today, or to the reached date. Never empty. */
  actual: FundingPoint[];
  /** From today to the estimated date. Empty without an estimate. */
  projected: FundingPoint[];
}

function sampleRange(first: number, last: number): number[] {
  const intervalCount = Math.min(MAX_INTERVAL_COUNT, last - first);
  const step = (last - first) / Math.max(1, intervalCount);
  return Array.from({ length: intervalCount + 1 }, (_, index) => first + Math.round(index * step));
}

export function buildFundingSeries(summary: Summary, projection: Projection, progress: GoalProgress): FundingSeries {
  const { days, today, currency } = summary;
  const lastIndex = Math.max(
    0,
    Math.min(days.length - 1, countDaysBetween(days[0].date, progress.reachedDate ?? today.date))
  );
  const getAmountAtIndex = (index: number): MinorUnits =>
    index === lastIndex ? progress.funded : getFundedAmount(progress, toMinorUnits(days[index].openingSaved, currency));

  let firstIndex = lastIndex;
  while (firstIndex > 0 && getAmountAtIndex(firstIndex) > 0) firstIndex--;

  const dayOffsets = progress.estimate ? sampleRange(0, countDaysBetween(today.date, progress.estimate.date)) : [];
  return {
    actual: sampleRange(firstIndex, lastIndex).map((index) => ({
      date: days[index].date,
      amount: getAmountAtIndex(index),
    })),
    projected: dayOffsets.map((dayOffset) => {
      const date = addDays(today.date, dayOffset);
      return { date, amount: getFundedAmount(progress, getProjectedSaved(projection, date)) };
    }),
  };
}
