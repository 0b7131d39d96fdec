import type {
  CigaretteLog,
  DateRange,
  DayMark,
  Instant,
  LocalDate,
  MinorUnits,
  Mode,
  PriceRevision,
  ShieldAttempt,
  TargetRevision,
  TrackingPeriod,
} from "./model";

/** The aggregate of one date's entries. */
export interface DayTotal {
  date: LocalDate;
  /** Cigarettes, not entries. */
  count: number;
  cost: number;
  /** Null when the date has only estimates. */
  lastAt: Instant | null;
}

/** The stored facts from which every figure is derived. */
export interface History {
  currency: string;
  /** Every period, in order of entry. A later one hides the dates that it overlaps. */
  storedPeriods: TrackingPeriod[];
  /** The visible part of `storedPeriods`: in date order, without overlaps, and not empty. */
  periods: TrackingPeriod[];
  /** In date order, and not empty. */
  prices: PriceRevision[];
  /** In date order. */
  targets: TargetRevision[];
  dayTotals: ReadonlyMap<LocalDate, DayTotal>;
  /** The entries on the dates that `listCreditStartDates` returns. */
  quitDateLogs: CigaretteLog[];
  /** In date order. */
  marks: DayMark[];
  /** The dates on which the app was opened, in date order. */
  openedRanges: DateRange[];
  shieldAttempts: ShieldAttempt[];
}

export type DayStatus = "smokeFree" | "onTarget" | "shielded" | "slip" | "quitDay" | "logged" | "untracked" | "pending";

export type ShieldDenial =
  /** The deadline has passed. */
  | "tooLongAgo"
  /** The month's shields are all used. */
  | "monthlyLimit"
  /** Two slips need a shield each, and the month has one left. */
  | "notEnoughShields"
  /** The slips directly before this one ended the streak. */
  | "earlierSlip"
  /** A new attempt or a change of mode ended the streak after this slip. */
  | "streakRestarted"
  | "noStreak";

export interface DayRecord {
  date: LocalDate;
  status: DayStatus;
  period: TrackingPeriod | null;
  price: PriceRevision;
  /** Null outside a reduce period, and on its first date while the target waits for the next. */
  target: number | null;
  count: number;
  cost: number;
  lastAt: Instant | null;
  /** True when the user marked the date smoke-free. */
  isMarked: boolean;
  /** True when the user said that they smoked on this date without logging. It then adds nothing to Saved. */
  isExcluded: boolean;
  /** True when the date counts as a success only because nothing was recorded. */
  isUnconfirmed: boolean;
  /** True when the date has an entry other than one before the quit time. */
  hasSmoked: boolean;
  /** The first date of the slip to which this date belongs, shielded or not. */
  slipDate: LocalDate | null;
  /** Why no shield is offered for this date's slip. */
  shieldDenial: ShieldDenial | null;
  /** True while the date's amount has not joined Saved. */
  isCreditPending: boolean;
  /** Unrounded Saved after the previous date and before this date's entries. */
  openingSaved: number;
  /** Unrounded savings of the periods that ended before this date. */
  carriedAmount: number;
  /** Unrounded, unfloored balance of this date's period after this date. */
  periodBalance: number;
}

/** Unconfirmed dates that one answer covers: one run of a quit period, or all those of reduce periods. */
export interface DayQuestion {
  mode: "quit" | "reduce";
  dates: LocalDate[];
}

export interface Summary {
  currency: string;
  /** One record per date from the first date with data through today. */
  days: DayRecord[];
  today: DayRecord;
  /** True when the summary was made before today's credit time. */
  isBeforeCreditTime: boolean;
  /** The mode of the period that owns today. */
  mode: Mode | null;
  streakDays: number;
  shieldedDaysInStreak: number;
  longestStreakDays: number;
  smokeFreeDays: number;
  /** The first date of each slip with an open shield offer. */
  shieldableDates: LocalDate[];
  /** The slip of the last week whose shield expired and so ended a streak. */
  expiredShieldDate: LocalDate | null;
  dayQuestions: DayQuestion[];
  saved: MinorUnits;
  /** The current period's share of `saved`. */
  periodSaved: MinorUnits;
  /** The share of `saved` that unconfirmed dates added. */
  unconfirmedSaved: MinorUnits;
  /** Saved at `nextCreditAt` minus `saved`. */
  pending: MinorUnits;
  nextCreditAt: Instant;
  /** Yesterday's unrounded credit while it waits for today's credit time. No `periodBalance` includes it. */
  deferredAmount: number;
  spent: MinorUnits;
  cigarettesNotSmoked: number;
  /** The last timed entry up to today. */
  lastSmokedAt: Instant | null;
  /** In a quit period, the latest of the quit time, the last entry and the end of the last untimed smoking date. */
  smokeFreeSince: Instant | null;
  /** Mean count over the current period's last 7 completed days with an entry or a mark, or null without any. */
  recentAverage: number | null;
  lungScore: number | null;
}
