import { generateId } from "@/db/generateId";
import { getNow, toLocalDate } from "@/domain/calendar";
import { parseHabit, parsePeriodPlan, type HabitInput, type PeriodPlanInput } from "@/domain/inputs";
import { DEFAULT_REMINDER_TIME } from "@/types/model";
import { getDatabase, type AppContext, type AppData } from "./appContext";
import { restoreBackup } from "./backupActions";

export type OnboardingInput = HabitInput & PeriodPlanInput & { currency: string };

export async function completeOnboarding(context: AppContext, input: OnboardingInput): Promise<AppData> {
  const now = getNow();
  const { currency } = input;
  const habit = parseHabit(input, currency);
  const { mode, startAt, dailyTarget } = parsePeriodPlan(input, now);
  const id = await generateId(getDatabase(context));
  return restoreBackup(context, {
    profile: {
      id,
      currency,
      theme: "system",
      remindersOn: false,
      reminderTime: DEFAULT_REMINDER_TIME,
      quitReason: null,
      createdAt: now,
    },
    trackingPeriods: [{ id, mode, startAt, startDate: toLocalDate(startAt), endDate: null }],
    profileRevisions: [{ effectiveDate: toLocalDate(startAt < now ? startAt : now), ...habit, dailyTarget }],
    cigaretteLogs: [],
    dayMarks: [],
    shieldAttempts: [],
    savingsGoals: [],
    cravingEvents: [],
    milestoneChecks: [],
    copingPlans: [],
    tipStates: [],
    tipPurchases: [],
  });
}
