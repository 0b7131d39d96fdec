import { detectAbsence } from "@/domain/checkIns";
import { clampTimerEnd } from "@/domain/cravingTimer";
import { planGoals } from "@/domain/goalPlan";
import { reopenUnfundedGoals } from "@/domain/goals";
import { isAttemptObsolete } from "@/domain/shield";
import { summarizeHistory } from "@/domain/summary";
import type { Instant, LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import type { AppData } from "./appContext";

/** Adds the derived figures, reusing those of `previous` whose inputs are unchanged. */
export function deriveFigures(data: UserData, today: LocalDate, previous?: AppData): AppData {
  const isSummaryCurrent = previous?.history === data.history && previous.summary.today.date === today;
  const summary = isSummaryCurrent ? previous.summary : summarizeHistory(data.history, today, previous?.summary);
  const goalPlan =
    isSummaryCurrent && previous.goals === data.goals
      ? previous.goalPlan
      : planGoals(data.history, summary, data.goals);
  return { ...data, summary, goalPlan };
}

export function applyPatch(data: AppData, patch: Partial<UserData>): AppData {
  return deriveFigures({ ...data, ...patch }, data.summary.today.date, data);
}

function removeObsoleteAttempts(data: AppData): AppData {
  const shieldAttempts = data.history.shieldAttempts.filter((attempt) => !isAttemptObsolete(attempt, data.summary));
  if (shieldAttempts.length === data.history.shieldAttempts.length) return data;
  return applyPatch(data, { history: { ...data.history, shieldAttempts } });
}

function stampReachedGoals(data: AppData, now: Instant): AppData {
  const filled = data.goalPlan.goals
    .filter(({ status, goal }) => status === "reached" && !goal.reachedAt)
    .map(({ goal }) => goal);
  if (filled.length === 0) return data;
  return applyPatch(data, {
    goals: data.goals.map((goal) => (filled.includes(goal) ? { ...goal, reachedAt: now } : goal)),
  });
}

function clampTimer(data: AppData, now: Instant): AppData {
  const timerEndsAt = clampTimerEnd(data.device.timerEndsAt, Date.parse(now));
  return timerEndsAt === data.device.timerEndsAt ? data : applyPatch(data, { device: { ...data.device, timerEndsAt } });
}

function recordOpening(data: AppData): AppData {
  const { device, summary } = data;
  const today = summary.today.date;
  if (device.lastOpenedDate === today) return data;

  const absence = detectAbsence(summary, device.lastOpenedDate);
  // An unanswered absence that now lies in the future came from a clock that was set forward.
  const unanswered = device.absenceLastDate !== null && device.absenceLastDate <= today ? device : null;
  const absenceFirstDate = unanswered?.absenceFirstDate ?? absence?.firstDate ?? null;
  const absenceLastDate = absence?.lastDate ?? unanswered?.absenceLastDate ?? null;
  const isAbsenceWithdrawn = device.absenceLastDate !== null && !unanswered;
  return applyPatch(data, {
    device: { ...device, lastOpenedDate: today, absenceFirstDate, absenceLastDate },
    goals: isAbsenceWithdrawn ? reopenUnfundedGoals(data.goals, summary) : data.goals,
  });
}

/** Updates the stored facts that follow from the figures. Returns `data` itself when none changes. */
export function reconcileFacts(data: AppData, now: Instant): AppData {
  return recordOpening(stampReachedGoals(removeObsoleteAttempts(clampTimer(data, now)), now));
}
