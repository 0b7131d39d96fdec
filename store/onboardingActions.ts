import { generateId } from "@/db/generateId";
import { getEarliest, getNow, toLocalDate } from "@/domain/calendar";
import { parseApproach, parseHabit, type ApproachInput, type HabitInput } from "@/domain/inputs";
import { createPeriod } from "@/domain/periods";
import { setTargetFrom } from "@/domain/targets";
import { DEFAULT_REMINDER_TIME } from "@/types/model";
import { getDatabase, type AppContext, type AppData } from "./appContext";
import { restoreBackup } from "./backupActions";

export type OnboardingInput = HabitInput & ApproachInput & { currency: string };

export async function completeOnboarding(context: AppContext, input: OnboardingInput): Promise<AppData> {
  const now = getNow();
  const { currency } = input;
  const habit = parseHabit(input, currency);
  const today = toLocalDate(now);
  const approach = parseApproach(input, now);
  const id = await generateId(getDatabase(context));
  return restoreBackup(context, {
    profile: {
      id,
      currency,
      theme: "system",
      remindersOn: false,
      reminderTime: DEFAULT_REMINDER_TIME,
      quitReason: null,
      quitlineRegion: null,
      createdAt: now,
    },
    trackingPeriods: [createPeriod(id, approach, today)],
    priceRevisions: [{ effectiveDate: toLocalDate(getEarliest(approach.startAt, now)), effectiveAt: null, ...habit }],
    targetRevisions: setTargetFrom([], today, approach.dailyTarget),
    cigaretteLogs: [],
    dayMarks: [],
    openedRanges: [],
    shieldAttempts: [],
    savingsGoals: [],
    cravingEvents: [],
    milestoneChecks: [],
    copingPlans: [],
    tipStates: [],
    tipPurchases: [],
    promptDismissals: [],
  });
}
