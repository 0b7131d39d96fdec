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
  /** ISO 3166-1 alpha-2 code of the country whose quitlines to show, or null for the device's. */
  quitlineRegion: string | null;
  createdAt: Instant;
}

/** Owns the dates in `[startDate, endDate)`. `endDate` is null while the period is open. */
export interface TrackingPeriod {
  id: string;
  /** The order of entry. */
  sequence: number;
  mode: Mode;
  startAt: Instant;
  startDate: LocalDate;
  endDate: LocalDate | null;
  enteredDate: LocalDate;
  /** When a date's amount joins Saved on the next date. Null means midnight, as for a backdated quit date. */
  creditTime: TimeOfDay | null;
}

export interface Approach {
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
export interface PriceRevision extends SmokingHabit {
  effectiveDate: LocalDate;
  /** Entries on `effectiveDate` from before this instant have the previous price. */
  effectiveAt: Instant | null;
}

/** Applies from `effectiveDate` until the next revision. */
export interface TargetRevision {
  effectiveDate: LocalDate;
  dailyTarget: number | null;
}

export interface CigaretteLog {
  id: string;
  at: Instant;
  /** The date of `at` in the device's zone when the log was saved. */
  localDate: LocalDate;
  quantity: number;
  /** True for a count of the whole date, which has no time of day or trigger. */
  isEstimate: boolean;
  trigger: Trigger | null;
  note: string | null;
  /** Unrounded price snapshot in major units. */
  pricePerCig: number;
  createdAt: Instant;
}

export const MARK_STATUSES = ["smokeFree", "untracked"] as const;

/** What the user said about a date. "untracked" means that they smoked without logging. */
export interface DayMark {
  date: LocalDate;
  status: (typeof MARK_STATUSES)[number];
  enteredDate: LocalDate;
}

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The date on which the user closed the prompt that `key` identifies. */
export interface PromptDismissal {
  key: string;
  date: LocalDate;
}

export interface ShieldAttempt {
  id: string;
  slipDate: LocalDate;
  startedAt: Instant;
  breathingSeconds: number;
  breathingDone: boolean;
  walkDone: boolean;
  /** Empty until the user saves it. */
  reflection: string;
  reflectionDraft: string | null;
  completedDate: LocalDate | null;
}

export interface CravingEvent {
  id: string;
  at: Instant;
  /** The date and hour (0–23) of `at` in the device's zone when the episode began. */
  localDate: LocalDate;
  localHour: number;
  toolUsed: CravingTool | "none";
  smoked: boolean | null;
  trigger: Trigger | null;
  intensityBefore: number | null;
  intensityAfter: number | null;
  endedAt: Instant | null;
  /** Waiting time, counted from the opening of SOS. */
  waitedSeconds: number;
  /** Whether the user chose "Still strong". Null where that is unknown. */
  wasStillStrong: boolean | null;
  /** The entry that was logged for this craving. */
  logId: string | null;
}

export interface SavingsGoal {
  id: string;
  name: string;
  target: number;
  /** Null selects an icon from `name`. */
  icon: string | null;
  createdAt: Instant;
  /** The last change of the target or position. */
  changedAt: Instant | null;
  reachedAt: Instant | null;
  purchasedAt: Instant | null;
  celebratedAt: Instant | null;
  /** A purchased goal keeps its row when it is deleted, so that its money stays spent. */
  deletedAt: Instant | null;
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
  lastExportAt: Instant | null;
  /** An opened date that `recordOpenedDate` has not yet accepted. */
  provisionalOpenedDate: LocalDate | null;
  activeCravingId: string | null;
  cravingUpdatedAt: Instant | null;
  timerEndsAt: Instant | null;
  /** One-based Delay round of the active episode; 0 before the first start. */
  timerRound: number;
  isWalking: boolean;
  /** Episodes begun on this installation. It selects the guidance script. */
  episodeCount: number;
}
