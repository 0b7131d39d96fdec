import type { DayRecord, DayTotal, History, Summary } from "@/types/history";
import type { Instant, LocalDate, MinorUnits, TrackingPeriod } from "@/types/model";
import { addDays, combineDateAndTime } from "./calendar";
import { addLogToTotal, createEmptyTotal } from "./logs";
import { CompensatedSum, getBaselineCost, getPricePerCigarette, toMinorUnits } from "./money";
import { isSavingPeriod } from "./periods";

type SavingsPosition = Pick<DayRecord, "carriedAmount" | "periodBalance">;

type SavingsFigures = Pick<
  Summary,
  "saved" | "periodSaved" | "unconfirmedSaved" | "pending" | "nextCreditAt" | "deferredAmount" | "cigarettesNotSmoked"
>;

/** Returns unrounded Saved: each period's total, not each day, is floored at 0. */
export function getSavedAmount({ carriedAmount, periodBalance }: SavingsPosition): number {
  return carriedAmount + Math.max(0, periodBalance);
}

export function getSpentAmount(history: History): number {
  const spent = new CompensatedSum();
  history.dayTotals.forEach((total) => spent.addValue(total.cost));
  return spent.total;
}

/** A saved quantity, which is money or cigarettes. */
class SavingsAccumulator implements SavingsPosition {
  carriedAmount = 0;
  private balance = new CompensatedSum();

  startPeriod(): void {
    this.carriedAmount = getSavedAmount(this);
    this.balance = new CompensatedSum();
  }

  addAmount(amount: number): void {
    this.balance.addValue(amount);
  }

  get periodBalance(): number {
    return this.balance.total;
  }
}

/** Returns the instant on `date` at which the amount of the date before it joins Saved. */
export function getCreditInstant(period: TrackingPeriod | null, date: LocalDate): Instant {
  return combineDateAndTime(date, period?.creditTime ?? "00:00");
}

/** True while yesterday's amount waits for today's credit time. */
export function isCreditDeferred({ date, period }: DayRecord, now: Instant): boolean {
  return Boolean(period?.creditTime && period.startDate < date && now < getCreditInstant(period, date));
}

/** Returns what the entries of `day` take from Saved. With a credit time, the day starts at the quit time. */
function getDebit(history: History, day: DayRecord): Pick<DayTotal, "count" | "cost"> {
  const { period, date } = day;
  if (!period?.creditTime || date !== period.startDate) return day;
  const logs = history.quitDateLogs.filter(
    (log) => log.localDate === date && !log.isEstimate && log.at >= period.startAt
  );
  return logs.reduce(addLogToTotal, createEmptyTotal(date));
}

/** Also sets the savings fields of each record in `days`. */
export function computeSavings(history: History, days: DayRecord[], now: Instant): SavingsFigures {
  const today = days[days.length - 1];
  const deferredDay = isCreditDeferred(today, now) ? days[days.length - 2] : null;
  const accumulators = [new SavingsAccumulator(), new SavingsAccumulator(), new SavingsAccumulator()];
  const [money, confirmedMoney, cigarettes] = accumulators;

  days.forEach((day, index) => {
    if (day.period !== days[index - 1]?.period) accumulators.forEach((accumulator) => accumulator.startPeriod());
    day.openingSaved = getSavedAmount(money);
    if (isSavingPeriod(day.period) && !day.isExcluded) {
      day.isCreditPending = day === today || day === deferredDay;
      // In a reduce period, today's entries wait for midnight together with its credit.
      if (day !== today || day.period?.mode === "quit") {
        const { count, cost } = getDebit(history, day);
        const credit = day.isCreditPending ? 0 : getBaselineCost(day.price);
        money.addAmount(credit - cost);
        confirmedMoney.addAmount(day.isUnconfirmed ? 0 : credit - cost);
        cigarettes.addAmount((day.isCreditPending ? 0 : day.price.baselinePerDay) - count);
      }
    }
    day.carriedAmount = money.carriedAmount;
    day.periodBalance = money.periodBalance;
  });

  const nextDay = deferredDay?.isCreditPending ? deferredDay : today;
  const nextAmount = nextDay.isCreditPending
    ? getBaselineCost(nextDay.price) - (nextDay.period?.mode === "reduce" ? nextDay.cost : 0)
    : 0;
  const roundSaved = (position: SavingsPosition): MinorUnits =>
    toMinorUnits(getSavedAmount(position), history.currency);
  const saved = roundSaved(money);
  return {
    saved,
    periodSaved: roundSaved({ carriedAmount: 0, periodBalance: money.periodBalance }),
    unconfirmedSaved: saved - roundSaved(confirmedMoney),
    pending:
      roundSaved({ carriedAmount: money.carriedAmount, periodBalance: money.periodBalance + nextAmount }) - saved,
    nextCreditAt: getCreditInstant(today.period, addDays(nextDay.date, 1)),
    deferredAmount: nextDay === today ? 0 : nextAmount,
    cigarettesNotSmoked: Math.round(getSavedAmount(cigarettes)),
  };
}

/** Returns the price of the whole cigarettes that a quitter has not smoked since the last credit. */
export function getAccruedSavings(
  { days, today, nextCreditAt, pending, currency }: Summary,
  nowMs: number
): MinorUnits {
  const { period } = today;
  if (period?.mode !== "quit" || nowMs < Date.parse(period.startAt)) return 0;
  const { date, price } = days.at(-2)?.isCreditPending ? days[days.length - 2] : today;
  const startMs = Date.parse(getCreditInstant(period, date));
  const elapsedShare = Math.min(1, (nowMs - startMs) / (Date.parse(nextCreditAt) - startMs));
  const amount = Math.floor(price.baselinePerDay * elapsedShare) * getPricePerCigarette(price);
  // A negative balance is made up before anything joins Saved.
  return Math.min(pending, toMinorUnits(Math.max(0, amount + Math.min(0, today.periodBalance)), currency));
}
