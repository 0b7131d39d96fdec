import { createTaskQueue } from "@/db/taskQueue";
import { combineDateAndTime } from "@/domain/calendar";
import { i18n } from "@/i18n";
import type { Notifier } from "@/services/types";
import type { Instant, TimeOfDay } from "@/types/model";
import type { AppContext, AppData } from "./appContext";

const GOAL_NOTIFICATION_TIME: TimeOfDay = "09:00";

/** The screen that each notification opens, by notification ID. */
export const NOTIFICATION_ROUTES = { delayTimer: "/sos", dailyReminder: "/", goalDate: "/goals" } as const;
type NotificationId = keyof typeof NOTIFICATION_ROUTES;

type PlannedNotification = { title: string; body: string } & ({ fireAt: Instant } | { dailyTime: TimeOfDay });

function planNotifications({
  device,
  profile,
  goalPlan,
}: AppData): Partial<Record<NotificationId, PlannedNotification>> {
  const plan: Partial<Record<NotificationId, PlannedNotification>> = {};
  const getText = (id: NotificationId, name = ""): { title: string; body: string } => ({
    title: i18n.t(`notifications.${id}.title`),
    body: i18n.t(`notifications.${id}.body`, { name }),
  });
  if (device.timerEndsAt) plan.delayTimer = { fireAt: device.timerEndsAt, ...getText("delayTimer") };
  if (!profile.remindersOn) return plan;

  plan.dailyReminder = { dailyTime: profile.reminderTime, ...getText("dailyReminder") };
  if (goalPlan.activeGoal?.estimate && goalPlan.basis !== "ifQuitting") {
    const fireAt = combineDateAndTime(goalPlan.activeGoal.estimate.date, GOAL_NOTIFICATION_TIME);
    plan.goalDate = { fireAt, ...getText("goalDate", goalPlan.activeGoal.goal.name) };
  }
  return plan;
}

async function applyNotification(notifier: Notifier, id: string, planned: PlannedNotification | null): Promise<void> {
  if (!planned) return notifier.cancel(id);
  if ("dailyTime" in planned) return notifier.scheduleDaily(id, planned.dailyTime, planned.title, planned.body);
  // A past notification was delivered, or is a late inexact alarm. It is neither repeated nor cancelled.
  if (Date.parse(planned.fireAt) > Date.now())
    return notifier.schedule(id, new Date(planned.fireAt), planned.title, planned.body);
}

/** Keeps the scheduled notifications equal to those that the stored data calls for. */
export function startNotificationSync({ store, services }: AppContext): void {
  const enqueueTask = createTaskQueue();
  const appliedById = new Map<NotificationId, string>();

  const syncNotifications = async (shouldReschedule: boolean): Promise<void> => {
    const { data, notificationAccess, status } = store.getState();
    if (status !== "ready" || !notificationAccess) return;
    if (shouldReschedule) appliedById.clear();
    const plan = data && notificationAccess.permission === "granted" ? planNotifications(data) : {};
    let hasSchedulingError = false;
    for (const id of Object.keys(NOTIFICATION_ROUTES) as NotificationId[]) {
      const planned = plan[id] ?? null;
      const signature = JSON.stringify(planned);
      if (appliedById.get(id) === signature) continue;
      try {
        await applyNotification(services.notifier, id, planned);
        appliedById.set(id, signature);
      } catch {
        hasSchedulingError = true;
      }
    }
    if (hasSchedulingError || shouldReschedule) store.setState({ hasSchedulingError });
  };

  store.subscribe((state, previous) => {
    // Access is read again on every foreground, when the time zone or the exact alarm grant may have changed.
    const shouldReschedule = state.notificationAccess !== previous.notificationAccess;
    if (shouldReschedule || state.data !== previous.data) void enqueueTask(() => syncNotifications(shouldReschedule));
  });
}
