import type { History } from "./history";
import type {
  CigaretteLog,
  CopingPlan,
  DeviceState,
  MilestoneCheck,
  Profile,
  PromptDismissal,
  SavingsGoal,
  TipState,
} from "./model";

/** The stored data that is kept in memory. Logs and cravings stay in the database, apart from the one row here. */
export interface UserData {
  profile: Profile;
  device: DeviceState;
  history: History;
  goals: SavingsGoal[];
  milestoneChecks: MilestoneCheck[];
  copingPlans: CopingPlan[];
  tipStates: TipState[];
  dismissals: PromptDismissal[];
  /** The most recently entered log that is dated today. */
  undoableLog: CigaretteLog | null;
}
