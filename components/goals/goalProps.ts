import type { GoalFunding, GoalProgress } from "@/domain/goalFunding";

export interface GoalProps {
  funding: GoalFunding;
  /** One of `funding.goals`. */
  progress: GoalProgress;
}
