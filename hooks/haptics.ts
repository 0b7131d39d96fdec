import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";

const IMPACT_STYLE_NAMES = { light: "Light", medium: "Medium", heavy: "Heavy" } as const;

/** Android vibrates for up to 60 ms per impact. This interval keeps two impacts distinct. */
const PULSE_INTERVAL_MS = 180;

export type HapticCue = keyof typeof IMPACT_STYLE_NAMES | "success";

/** Does nothing on web, where browsers block vibration that no tap started. */
export function playHaptic(cue: HapticCue): void {
  if (Platform.OS === "web") return;
  const feedback =
    cue === "success"
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle[IMPACT_STYLE_NAMES[cue]]);
  // A device without a vibrator rejects.
  feedback.catch(() => undefined);
}

/** Plays `pulseCount` equal pulses. Returns a function that cancels the remaining ones. */
export function playPulses(pulseCount: number): () => void {
  const timeouts = Array.from({ length: pulseCount }, (_, index) =>
    setTimeout(() => playHaptic("medium"), index * PULSE_INTERVAL_MS)
  );
  return () => timeouts.forEach((timeout) => clearTimeout(timeout));
}
