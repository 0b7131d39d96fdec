import { getCurrencyDigits } from "@/constants/currencies";
import type { MinorUnits, SmokingHabit } from "@/types/model";

/** In minor units. It absorbs binary representation error, so that 25.075 rounds up. */
const ROUNDING_TOLERANCE = 1e-5;

/** Rounds half up. */
export function toMinorUnits(amount: number, currency: string): MinorUnits {
  return Math.floor(amount * 10 ** getCurrencyDigits(currency) + 0.5 + ROUNDING_TOLERANCE);
}

export function toMajorUnits(amount: MinorUnits, currency: string): number {
  return amount / 10 ** getCurrencyDigits(currency);
}

export function getPricePerCigarette(habit: SmokingHabit): number {
  return habit.packPrice / habit.perPack;
}

export function getBaselineCost(habit: SmokingHabit): number {
  return (habit.baselinePerDay * habit.packPrice) / habit.perPack;
}

/** Neumaier summation: the error of `total` does not grow with the number of addends. */
export class CompensatedSum {
  private sum = 0;
  private compensation = 0;

  addValue(value: number): void {
    const nextSum = this.sum + value;
    this.compensation +=
      Math.abs(this.sum) >= Math.abs(value) ? this.sum - nextSum + value : value - nextSum + this.sum;
    this.sum = nextSum;
  }

  clone(): CompensatedSum {
    return Object.assign(new CompensatedSum(), this);
  }

  get total(): number {
    return this.sum + this.compensation;
  }
}
