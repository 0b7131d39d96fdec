import { router } from "expo-router";
import { useEffect } from "react";
import { Keyboard, Linking } from "react-native";
import { findLinkedTab, getLinkRoute } from "@/domain/links";
import type { AppContext } from "@/store/appContext";
import { openEpisode, resolveTimerNotificationTap } from "@/store/episodeActions";
import { getNotificationRoute } from "@/store/notificationSources";
import { closeDialogs } from "@/store/overlayActions";
import { openTabUnlessRetained } from "./navigation";
import { useAppContext } from "./useAppState";

/** The router opens every link but one to a tab, for which it would close retained screens without asking. */
export function handleLink(context: AppContext, url: string): void {
  Keyboard.dismiss();
  closeDialogs(context);
  const tab = findLinkedTab(url);
  if (tab) openTabUnlessRetained(context, tab);
  // An SOS screen that was left open until its episode expired would otherwise close itself.
  if (getLinkRoute(url) === "/sos") openEpisode(context);
}

function handleNotificationTap(context: AppContext, notificationId: string): void {
  Keyboard.dismiss();
  closeDialogs(context);
  const route = getNotificationRoute(notificationId);
  if (route !== "/sos") openTabUnlessRetained(context, route);
  else if (resolveTimerNotificationTap(context)) router.navigate(route);
}

/** Responds to links and tapped notifications. Mount it once, after onboarding. */
export function useExternalNavigation(): void {
  const context = useAppContext();
  useEffect(() => context.services.notifier.subscribeToTaps((id) => handleNotificationTap(context, id)), [context]);
  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => handleLink(context, url));
    return () => subscription.remove();
  }, [context]);
}
