import type { NotificationPermission } from "@/services/types";
import type { AppContext, AppState } from "./appContext";

async function updateAccess(
  { store, services }: AppContext,
  pendingPermission: Promise<NotificationPermission>
): Promise<void> {
  const permission = await pendingPermission.catch((error: unknown): NotificationPermission => {
    services.logger.logError("getPermission", error);
    return "denied";
  });
  const hasExactAlarms = await services.notifier.exactAlarms
    ?.hasAccess()
    .catch((error: unknown) => services.logger.logError("hasExactAlarmAccess", error));
  // A new `notificationAccess` makes the notification sync retry each failed request.
  store.setState({
    notificationAccess: { permission, lacksExactAlarms: hasExactAlarms === false },
    hasSchedulingError: false,
  });
}

export function refreshNotificationAccess(context: AppContext): Promise<void> {
  return updateAccess(context, context.services.notifier.getPermission());
}

/** Shows the system's prompt unless the permission is already decided. Never rejects. */
export async function requestNotificationAccess(context: AppContext): Promise<void> {
  const permission = context.store.getState().notificationAccess?.permission ?? "undetermined";
  if (permission === "undetermined") await updateAccess(context, context.services.notifier.requestPermission());
}

export function areNotificationsBlocked({ notificationAccess, hasSchedulingError }: AppState): boolean {
  return hasSchedulingError || notificationAccess?.permission === "denied";
}

export async function openNotificationSettings({ services }: AppContext): Promise<void> {
  await services.notifier.openSettings?.();
}

export async function openExactAlarmSettings({ services }: AppContext): Promise<void> {
  await services.notifier.exactAlarms?.openSettings();
}
