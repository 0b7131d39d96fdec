/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** An instant in the form of `Date.prototype.toISOString`. String order is chronological order. */
export type Instant = string;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** An integer amount in the currency's minor unit. Stored amounts are in major units. */
export type MinorUnits = number;

export const MODES = ["quit", "reduce", "contemplate"] as const;
export type Mode = (typeof MODES)[number];

export const TRIGGERS = ["stress", "boredom", "social", "coffee", "alcohol", "afterMeal", "other"] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const CRAVING_TOOLS = ["breathe", "delay", "tip"] as const;
export type CravingTool = (typeof CRAVING_TOOLS)[number];

export const PURCHASE_STATES = ["done", "pending", "failed"] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

export const DEFAULT_REMINDER_TIME: TimeOfDay = "20:00";

export interface Profile {
  id: string;
  /** ISO 4217 code. */
  currency: string;
  theme: ThemePreference;
  remindersOn: boolean;
  reminderTime: TimeOfDay;
  quitReason: string | null;
  createdAt: Instant;
}

/** Owns the dates in `[startDate, endDate)`. `endDate` is null while the period is open. */
export interface TrackingPeriod {
  id: string;
  mode: Mode;
  startAt: Instant;
  startDate: LocalDate;
  endDate: LocalDate | null;
}

export interface PeriodPlan {
  mode: Mode;
  /** The quit instant in quit mode, and the present otherwise. */
  startAt: Instant;
  /** Set in reduce mode only. */
  dailyTarget: number | null;
}

export interface SmokingHabit {
  baselinePerDay: number;
  perPack: number;
  packPrice: number;
}

/** Applies from `effectiveDate` until the next revision. The first revision also applies to earlier dates. */
export interface ProfileRevision extends SmokingHabit {
  effectiveDate: LocalDate;
  dailyTarget: number | null;
}

export interface CigaretteLog {
  id: string;
  at: Instant;
  /** The date of `at` in the device's zone when the log was saved. */
  localDate: LocalDate;
  trigger: Trigger | null;
  note: string | null;
  /** Unrounded price snapshot in major units. */
  pricePerCig: number;
  createdAt: Instant;
}

export interface DayMark {
  date: LocalDate;
}

export interface ShieldAttempt {
  id: string;
  slipDate: LocalDate;
  startedAt: Instant;
  breathingDone: boolean;
  walkDone: boolean;
  reflection: string;
  completedDate: LocalDate | null;
}

export interface CravingEvent {
  id: string;
  at: Instant;
  /** The hour (0–23) of `at` in the device's zone when the episode began. */
  localHour: number;
  toolUsed: CravingTool | "none";
  smoked: boolean | null;
  trigger: Trigger | null;
  intensityBefore: number | null;
  intensityAfter: number | null;
  endedAt: Instant | null;
}

export interface SavingsGoal {
  id: string;
  name: string;
  target: number;
  createdAt: Instant;
  reachedAt: Instant | null;
  purchasedAt: Instant | null;
  celebratedAt: Instant | null;
  sortOrder: number;
}

export interface MilestoneCheck {
  key: string;
  checkedAt: Instant;
}

export interface CopingPlan {
  trigger: Trigger;
  text: string;
}

export interface TipState {
  tipId: string;
  /** True once the tip has appeared in the current rotation. */
  shown: boolean;
  helpful: boolean;
}

export interface TipPurchase {
  productId: string;
  at: Instant;
  state: PurchaseState;
}

/** State of this installation. It is not part of a backup. */
export interface DeviceState {
  id: 1;
  widgetToken: string;
  lastOpenedDate: LocalDate;
  /** First and last date, inclusive, of an absence that awaits the user's answer. */
  absenceFirstDate: LocalDate | null;
  absenceLastDate: LocalDate | null;
  /** First date of the run of slips whose prompt the user dismissed. */
  dismissedSlipRunDate: LocalDate | null;
  activeCravingId: string | null;
  cravingUpdatedAt: Instant | null;
  timerEndsAt: Instant | null;
  /** One-based Delay round of the active episode; 0 before the first start. */
  timerRound: number;
}
