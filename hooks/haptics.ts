import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";

export type HapticCue = "light" | "medium" | "success";

/** Does nothing on web, where browsers block vibration that no tap started. */
export function playHaptic(cue: HapticCue): void {
  if (Platform.OS === "web") return;
  const feedback =
    cue === "success"
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(cue === "light" ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
  // A device without a vibrator rejects.
  feedback.catch(() => undefined);
}
