import { MINUTE_MS } from "@/domain/calendar";
import type { NotificationPermission, Notifier } from "./types";

function getPermission(): NotificationPermission {
  if (typeof Notification === "undefined") return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** The Notification API cannot schedule, so a notification fires only while the page is open. */
export function createNotifier(): Notifier {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  const delivered = new Map<string, Notification>();
  const tapListeners = new Set<(id: string) => void>();

  /** Waits in steps of at most a minute: timeouts overflow after 24 days and pause while the computer sleeps. */
  const runAt = (id: string, fireAtMs: number, callback: () => void): void => {
    clearTimeout(timeouts.get(id));
    const handleTimeout = (): void => (Date.now() >= fireAtMs ? callback() : runAt(id, fireAtMs, callback));
    timeouts.set(id, setTimeout(handleTimeout, Math.min(MINUTE_MS, fireAtMs - Date.now())));
  };

  const showNotification = (id: string, title: string, body: string): void => {
    delivered.get(id)?.close();
    const notification = new Notification(title, { body });
    delivered.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(id));
    };
  };

  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => {
      if (getPermission() === "undetermined") await Notification.requestPermission();
      return getPermission();
    },
    schedule: async (id, fireAt, title, body) => runAt(id, fireAt.getTime(), () => showNotification(id, title, body)),
    cancel: async (id) => clearTimeout(timeouts.get(id)),
    dismiss: async (id) => delivered.get(id)?.close(),
    dismissAll: async () => delivered.forEach((notification) => notification.close()),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
