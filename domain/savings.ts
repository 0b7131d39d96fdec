import type { DayRecord } from "@/types/history";
import type { TrackingPeriod } from "@/types/model";
import { CompensatedSum } from "./money";
import { isSavingPeriod } from "./periods";

type SavingsPosition = Pick<DayRecord, "carriedAmount" | "periodBalance">;

/** Returns unrounded Saved: each period's total, not each day, is floored at 0. */
export function getSavedAmount({ carriedAmount, periodBalance }: SavingsPosition): number {
  return carriedAmount + Math.max(0, periodBalance);
}

/** Folds consecutive days into a saved quantity, which is money or cigarettes. */
export class SavingsAccumulator implements SavingsPosition {
  carriedAmount = 0;
  /** What midnight will add to `periodBalance`. */
  private deferredAmount = 0;
  private balance = new CompensatedSum();
  private period: TrackingPeriod | null = null;
  private isSaving = false;

  addDay(period: TrackingPeriod | null, isToday: boolean, credit: number, debit: number): void {
    if (period !== this.period) {
      this.carriedAmount = getSavedAmount(this);
      this.balance = new CompensatedSum();
      this.period = period;
      this.isSaving = isSavingPeriod(period);
    }
    if (!this.isSaving) return;

    const immediateAmount = isToday ? (period?.mode === "quit" ? -debit : 0) : credit - debit;
    this.balance.addValue(immediateAmount);
    this.deferredAmount = credit - debit - immediateAmount;
  }

  clone(): SavingsAccumulator {
    const copy: SavingsAccumulator = Object.assign(new SavingsAccumulator(), this);
    copy.balance = this.balance.clone();
    return copy;
  }

  get periodBalance(): number {
    return this.balance.total;
  }

  get amountAtMidnight(): number {
    return getSavedAmount({
      carriedAmount: this.carriedAmount,
      periodBalance: this.periodBalance + this.deferredAmount,
    });
  }
}
