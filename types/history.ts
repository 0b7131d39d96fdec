import type { Instant, LocalDate, MinorUnits, Mode, ProfileRevision, ShieldAttempt, TrackingPeriod } from "./model";

/** The aggregate of one date's logs. */
export interface DayTotal {
  date: LocalDate;
  count: number;
  cost: number;
  lastAt: Instant;
}

/** The stored facts from which every figure is derived. `periods` and `revisions` are in date order and not empty. */
export interface History {
  currency: string;
  periods: TrackingPeriod[];
  revisions: ProfileRevision[];
  dayTotals: ReadonlyMap<LocalDate, DayTotal>;
  markedDates: ReadonlySet<LocalDate>;
  shieldAttempts: ShieldAttempt[];
}

export type DayStatus = "smokeFree" | "onTarget" | "shielded" | "slip" | "logged" | "untracked" | "pending";

export type ShieldDenial = "monthlyLimit" | "noStreak" | "tooLongAgo";

export interface DayRecord {
  date: LocalDate;
  status: DayStatus;
  period: TrackingPeriod | null;
  revision: ProfileRevision;
  count: number;
  cost: number;
  isMarked: boolean;
  /** True when the date has a log other than one before the quit time. */
  hasSmoked: boolean;
  /** Why no shield is offered for this date's slip. */
  shieldDenial: ShieldDenial | null;
  /** Unrounded savings of the periods that ended before this date. */
  carriedAmount: number;
  /** Unrounded, unfloored balance of this date's period after this date. */
  periodBalance: number;
}

export interface Summary {
  currency: string;
  /** One record per date from the first date with data through today. */
  days: DayRecord[];
  today: DayRecord;
  /** The mode of the period that owns today. */
  mode: Mode | null;
  streakDays: number;
  shieldedDaysInStreak: number;
  longestStreakDays: number;
  smokeFreeDays: number;
  shieldableDates: LocalDate[];
  saved: MinorUnits;
  /** The current period's share of `saved`. */
  periodSaved: MinorUnits;
  /** Saved at midnight minus `saved`. */
  pending: MinorUnits;
  spent: MinorUnits;
  cigarettesNotSmoked: number;
  /** Mean count over the current period's last 7 completed days, or null when it has none. */
  recentAverage: number | null;
  lungScore: number | null;
}
