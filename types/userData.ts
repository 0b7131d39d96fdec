import type { History } from "./history";
import type {
  CigaretteLog,
  CopingPlan,
  CravingEvent,
  DeviceState,
  MilestoneCheck,
  Profile,
  SavingsGoal,
  TipState,
} from "./model";

/** The stored data that is kept in memory. Logs and cravings stay in the database, apart from the two rows here. */
export interface UserData {
  profile: Profile;
  device: DeviceState;
  history: History;
  goals: SavingsGoal[];
  milestoneChecks: MilestoneCheck[];
  copingPlans: CopingPlan[];
  tipStates: TipState[];
  /** The last log entered today. */
  undoableLog: CigaretteLog | null;
  activeCraving: CravingEvent | null;
}
