import type { SmokingHabit } from "@/types/model";
import { getBaselineCost } from "./money";

const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10];

const SUGGESTION_SPANS = [
  { kind: "treat", dayCount: 7 },
  { kind: "outing", dayCount: 30 },
  { kind: "trip", dayCount: 365 },
] as const;

export interface GoalSuggestion {
  kind: (typeof SUGGESTION_SPANS)[number]["kind"];
  /** A whole amount in major units. */
  target: number;
  /** The smoke-free days that save `target`. */
  dayCount: number;
}

/** Returns the round whole amount nearest to `amount`: 60 for 59.5, and 3,000 for 3,102.5. */
function roundAmount(amount: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(amount)));
  return ROUND_MULTIPLIERS.map((multiplier) => multiplier * magnitude)
    .filter(Number.isInteger)
    .reduce((nearest, candidate) => (Math.abs(candidate - amount) < Math.abs(nearest - amount) ? candidate : nearest));
}

/** Suggests targets that take about a smoke-free week, month and year. Returns none when `habit` costs nothing. */
export function listGoalSuggestions(habit: SmokingHabit): GoalSuggestion[] {
  const dailyCost = getBaselineCost(habit);
  if (dailyCost === 0) return [];
  return SUGGESTION_SPANS.map(({ kind, dayCount }) => {
    const target = roundAmount(dailyCost * dayCount);
    return { kind, target, dayCount: Math.ceil(target / dailyCost) };
  });
}
