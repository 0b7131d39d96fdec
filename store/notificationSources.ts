import { getGoalNotification } from "@/domain/goalFunding";
import { getLastSlipAt, listRestartedMilestones } from "@/domain/milestones";
import { getQuitAt } from "@/domain/periods";
import {
  getMilestoneNotificationInstant,
  listReminders,
  NOTIFIED_MILESTONES,
  REMINDER_DAY_COUNT,
  type ReminderSettings,
} from "@/domain/reminders";
import { t } from "@/i18n";
import type { Instant } from "@/types/model";
import type { AppState } from "./appContext";
import { selectTimerEndsAt, TIMER_NOTIFICATION_ID } from "./cravingState";

export interface NotificationRequest {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
}

/** One kind of notification, as a function of the state. */
export interface NotificationSource<Input> {
  /** Every ID that this source can schedule. Those without a request are cancelled. */
  ids: string[];
  /** True when the input is unknown unless the database is open. */
  requiresDatabase: boolean;
  /** Runs on every state change, so it is cheap. Returns a JSON value, or null for no notifications. */
  selectInput(state: AppState): Input | null;
  listRequests(input: Input): NotificationRequest[];
}

const GOAL_ID = "goalDate";
const MILESTONE_IDS = NOTIFIED_MILESTONES.map(({ key }) => `milestone.${key}`);
/** Slot 0 has the ID of version 1.0's repeating reminder, so that scheduling or cancelling it removes that one. */
const REMINDER_IDS = Array.from({ length: REMINDER_DAY_COUNT }, (_, slotIndex) => `dailyReminder${slotIndex || ""}`);

export const timerSource: NotificationSource<Instant> = {
  ids: [TIMER_NOTIFICATION_ID],
  requiresDatabase: false,
  selectInput: selectTimerEndsAt,
  listRequests: (fireAt) => [
    { id: TIMER_NOTIFICATION_ID, fireAt, ...t("notifications.delayTimer", { returnObjects: true }) },
  ],
};

export const goalSource: NotificationSource<{ fireAt: Instant; name: string }> = {
  ids: [GOAL_ID],
  requiresDatabase: true,
  selectInput: ({ data }) => (data?.profile.remindersOn ? getGoalNotification(data.goalFunding) : null),
  listRequests: ({ fireAt, name }) => [
    {
      id: GOAL_ID,
      fireAt,
      title: t("notifications.goalDate.title"),
      body: t("notifications.goalDate.body", { name }),
    },
  ],
};

export const reminderSource: NotificationSource<ReminderSettings> = {
  ids: REMINDER_IDS,
  requiresDatabase: true,
  selectInput({ data }) {
    if (!data?.profile.remindersOn) return null;
    const { date, status } = data.summary.today;
    return { today: date, time: data.profile.reminderTime, isTodaySmokeFree: status === "smokeFree" };
  },
  listRequests(settings) {
    const content = t("notifications.dailyReminder", { returnObjects: true });
    return listReminders(settings).map(({ slotIndex, fireAt }) => ({
      id: REMINDER_IDS[slotIndex],
      fireAt,
      ...content,
    }));
  },
};

export const milestoneSource: NotificationSource<{
  quitAt: Instant;
  lastSlipAt: Instant | null;
  checkedKeys: string[];
}> = {
  ids: MILESTONE_IDS,
  requiresDatabase: true,
  selectInput({ data }) {
    if (!data?.profile.remindersOn) return null;
    const quitAt = getQuitAt(data.history.periods);
    if (quitAt === null) return null;
    return { quitAt, lastSlipAt: getLastSlipAt(data.summary), checkedKeys: data.milestoneChecks.map(({ key }) => key) };
  },
  listRequests: ({ quitAt, lastSlipAt, checkedKeys }) =>
    NOTIFIED_MILESTONES.flatMap((milestone, index) => {
      const { key, offsetLabel, title } = milestone;
      if (checkedKeys.includes(key)) return [];
      const fireAt = getMilestoneNotificationInstant(milestone, quitAt);
      const isRestarted = listRestartedMilestones(lastSlipAt, Date.parse(fireAt)).includes(milestone);
      return {
        id: MILESTONE_IDS[index],
        fireAt,
        title: t("notifications.milestone.title", { offsetLabel }),
        body: t(`notifications.milestone.${isRestarted ? "bodyAfterSlip" : "body"}`, { title }),
      };
    }),
};

/** Returns the screen that a tap on the notification `id` opens. */
export function getNotificationRoute(id: string): "/" | "/goals" | "/recovery" | "/sos" {
  if (id === TIMER_NOTIFICATION_ID) return "/sos";
  if (id === GOAL_ID) return "/goals";
  return MILESTONE_IDS.includes(id) ? "/recovery" : "/";
}
