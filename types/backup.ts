import type {
  CigaretteLog,
  CopingPlan,
  CravingEvent,
  DayMark,
  MilestoneCheck,
  Profile,
  ProfileRevision,
  SavingsGoal,
  ShieldAttempt,
  TipPurchase,
  TipState,
  TrackingPeriod,
} from "./model";

/** Everything that the user stored. */
export interface Backup {
  profile: Profile;
  trackingPeriods: TrackingPeriod[];
  profileRevisions: ProfileRevision[];
  cigaretteLogs: CigaretteLog[];
  dayMarks: DayMark[];
  shieldAttempts: ShieldAttempt[];
  savingsGoals: SavingsGoal[];
  cravingEvents: CravingEvent[];
  milestoneChecks: MilestoneCheck[];
  copingPlans: CopingPlan[];
  tipStates: TipState[];
  tipPurchases: TipPurchase[];
}

export type BackupCollection = Exclude<keyof Backup, "profile">;

/** Receives the completed percentage as an integer. */
export type ProgressListener = (percent: number) => void;
