import { parseNote, parseTimeOfDay } from "@/domain/inputs";
import type { Profile } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";
import { requestNotificationAccess } from "./notificationAccess";

type Preferences = Pick<Profile, "theme" | "remindersOn" | "reminderTime" | "quitReason" | "quitlineRegion">;

export async function savePreferences(context: AppContext, preferences: Partial<Preferences>): Promise<void> {
  await commitPatch(context, ({ data }) => {
    const profile = { ...data.profile, ...preferences };
    return {
      profile: {
        ...profile,
        reminderTime: parseTimeOfDay(profile.reminderTime),
        quitReason: parseNote(profile.quitReason ?? ""),
      },
    };
  });
  if (preferences.remindersOn) void requestNotificationAccess(context);
}

/** Stores today as the date on which each prompt in `keys` was dismissed. */
export function dismissPrompts(context: AppContext, keys: string[]): Promise<AppData> {
  return commitPatch(context, ({ data, today }) => {
    const dismissalsByKey = new Map(data.dismissals.map((dismissal) => [dismissal.key, dismissal]));
    for (const key of keys) dismissalsByKey.set(key, { key, date: today });
    return { dismissals: [...dismissalsByKey.values()] };
  });
}
