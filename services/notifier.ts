import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { t } from "@/i18n";
import { exactAlarms } from "./exactAlarms";
import type { Notifier } from "./types";

const CHANNEL_ID = "default";

/** Android shows the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    // Android hides the banner when `shouldPlaySound` is false.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13+ reports "denied" with `canAskAgain` before the first prompt.
      return status === "granted" ? "granted" : canAskAgain ? "undetermined" : "denied";
    },
    requestPermission: async () => {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    schedule: async (identifier, fireAt, title, body) => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
    exactAlarms,
  };
}
