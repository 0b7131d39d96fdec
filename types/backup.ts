import type {
  CigaretteLog,
  CopingPlan,
  CravingEvent,
  DateRange,
  DayMark,
  MilestoneCheck,
  PriceRevision,
  Profile,
  PromptDismissal,
  SavingsGoal,
  ShieldAttempt,
  TargetRevision,
  TipPurchase,
  TipState,
  TrackingPeriod,
} from "./model";

/** Everything that the user stored. */
export interface Backup {
  profile: Profile;
  trackingPeriods: TrackingPeriod[];
  priceRevisions: PriceRevision[];
  targetRevisions: TargetRevision[];
  cigaretteLogs: CigaretteLog[];
  dayMarks: DayMark[];
  openedRanges: DateRange[];
  shieldAttempts: ShieldAttempt[];
  savingsGoals: SavingsGoal[];
  cravingEvents: CravingEvent[];
  milestoneChecks: MilestoneCheck[];
  copingPlans: CopingPlan[];
  tipStates: TipState[];
  tipPurchases: TipPurchase[];
  promptDismissals: PromptDismissal[];
}

export type BackupCollection = Exclude<keyof Backup, "profile">;

/** Receives the completed percentage as an integer. */
export type ProgressListener = (percent: number) => void;
