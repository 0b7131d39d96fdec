/** When the daily reminders and the milestone notifications are due. */
import { MILESTONES } from "@/content";
import type { Milestone } from "@/types/content";
import type { Instant, LocalDate, TimeOfDay } from "@/types/model";
import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  DAY_MS,
  listDates,
  MIN_DATE,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  toTimeOfDay,
} from "./calendar";

/** Together with the milestones, the goal and the timer, this stays within iOS's limit of 64 pending notifications. */
export const REMINDER_DAY_COUNT = 28;

export const NOTIFIED_MILESTONES = MILESTONES.filter(({ offsetMinutes }) => offsetMinutes * MINUTE_MS >= DAY_MS);

const EARLIEST_MILESTONE_TIME: TimeOfDay = "09:00";
const LATEST_MILESTONE_TIME: TimeOfDay = "21:00";

export interface ReminderSettings {
  today: LocalDate;
  time: TimeOfDay;
  isTodaySmokeFree: boolean;
}

/** A date's `slotIndex` is constant and below `REMINDER_DAY_COUNT`, so each new day replaces only yesterday's slot. */
export function listReminders({
  today,
  time,
  isTodaySmokeFree,
}: ReminderSettings): { slotIndex: number; fireAt: Instant }[] {
  return listDates(addDays(today, isTodaySmokeFree ? 1 : 0), addDays(today, REMINDER_DAY_COUNT - 1)).map((date) => ({
    slotIndex: countDaysBetween(MIN_DATE, date) % REMINDER_DAY_COUNT,
    fireAt: combineDateAndTime(date, time),
  }));
}

/** Returns the instant at which `milestone` is reached, or the next 09:00 when that is outside 09:00–21:00. */
export function getMilestoneNotificationInstant(milestone: Milestone, quitAt: Instant): Instant {
  const reachedAt = toInstant(Date.parse(quitAt) + milestone.offsetMinutes * MINUTE_MS);
  const time = toTimeOfDay(reachedAt);
  if (time >= EARLIEST_MILESTONE_TIME && time <= LATEST_MILESTONE_TIME) return reachedAt;
  return combineDateAndTime(
    addDays(toLocalDate(reachedAt), time < EARLIEST_MILESTONE_TIME ? 0 : 1),
    EARLIEST_MILESTONE_TIME
  );
}
