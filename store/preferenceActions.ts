import { findSlipRunStart } from "@/domain/checkIns";
import { parseTimeOfDay } from "@/domain/inputs";
import type { Profile } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";
import { requestNotificationAccess } from "./notificationAccess";

type Preferences = Pick<Profile, "theme" | "remindersOn" | "reminderTime">;

export async function savePreferences(context: AppContext, preferences: Partial<Preferences>): Promise<void> {
  await commitPatch(context, ({ data }) => {
    const profile = { ...data.profile, ...preferences };
    return { profile: { ...profile, reminderTime: parseTimeOfDay(profile.reminderTime) } };
  });
  if (preferences.remindersOn) void requestNotificationAccess(context);
}

export function dismissSlipRun(context: AppContext): Promise<AppData> {
  return commitPatch(context, ({ data }) => ({
    device: { ...data.device, dismissedSlipRunDate: findSlipRunStart(data.summary) },
  }));
}
