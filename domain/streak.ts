import type { DayRecord, History, ShieldDenial } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { addDays } from "./calendar";
import { getPreviousPeriod } from "./periods";
import { getShieldDenial } from "./shield";

/** Folds consecutive day records into the streak and the open shield offers. */
export class StreakAccumulator {
  streakDays: number;
  shieldedDaysInStreak: number;
  longestStreakDays: number;
  shieldableDays: DayRecord[] = [];
  private readonly yesterday: LocalDate;

  /** `start` supplies the initial counts. It must end before yesterday, where no offer is open. */
  constructor(
    private readonly history: History,
    private readonly today: LocalDate,
    start?: StreakAccumulator
  ) {
    this.streakDays = start?.streakDays ?? 0;
    this.shieldedDaysInStreak = start?.shieldedDaysInStreak ?? 0;
    this.longestStreakDays = start?.longestStreakDays ?? 0;
    this.yesterday = addDays(today, -1);
  }

  /** Also sets `shieldDenial` on `day` and on earlier days whose offer it withdraws. */
  addDay(day: DayRecord): void {
    if (this.isNewQuitAttempt(day)) this.resetStreak("noStreak");

    if (day.status === "slip") {
      this.addSlip(day);
    } else if (day.status === "logged" || day.status === "untracked") {
      this.resetStreak("noStreak");
    } else if (day.status !== "pending") {
      this.streakDays++;
      if (day.status === "shielded") this.shieldedDaysInStreak++;
      this.longestStreakDays = Math.max(this.longestStreakDays, this.streakDays);
    }
  }

  private isNewQuitAttempt({ date, period }: DayRecord): boolean {
    if (period?.mode !== "quit" || period.startDate !== date) return false;
    return getPreviousPeriod(this.history.periods, period)?.mode === "quit";
  }

  private addSlip(day: DayRecord): void {
    day.shieldDenial = getShieldDenial(this.history.shieldAttempts, {
      slipDate: day.date,
      today: this.today,
      yesterday: this.yesterday,
      streakDays: this.streakDays,
      earlierOfferCount: this.shieldableDays.length,
    });
    if (day.shieldDenial) this.resetStreak(day.shieldDenial);
    else this.shieldableDays.push(day);
  }

  private resetStreak(denial: ShieldDenial): void {
    for (const day of this.shieldableDays.splice(0)) day.shieldDenial = denial;
    this.streakDays = 0;
    this.shieldedDaysInStreak = 0;
  }
}
