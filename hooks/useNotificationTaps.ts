import { router } from "expo-router";
import { useEffect } from "react";
import { NOTIFICATION_ROUTES } from "@/store/notificationSync";
import { openTab } from "./navigation";
import { useAppContext } from "./useAppState";

/** Opens the screen of a tapped notification. Mount it once, after onboarding. */
export function useNotificationTaps(): void {
  const { notifier } = useAppContext().services;
  useEffect(
    () =>
      notifier.subscribeToTaps((id) => {
        const route = NOTIFICATION_ROUTES[id as keyof typeof NOTIFICATION_ROUTES] ?? "/";
        if (route === "/sos") router.navigate(route);
        else openTab(route);
      }),
    [notifier]
  );
}
