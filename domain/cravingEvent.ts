import type { CravingEvent, Instant } from "@/types/model";
import { toInstant, toLocalDate, toLocalHour } from "./calendar";
import { parseLogTime, type DateTimeInput } from "./inputs";

export type CravingDetails = Pick<CravingEvent, "trigger" | "intensityBefore" | "intensityAfter">;

export interface CravingInput extends CravingDetails {
  /** Null keeps the stored instant. */
  dateTime: DateTimeInput | null;
  smoked: boolean | null;
}

function getTimeFields(at: Instant): Pick<CravingEvent, "at" | "localDate" | "localHour"> {
  return { at, localDate: toLocalDate(at), localHour: toLocalHour(at) };
}

export function createCravingEvent(id: string, at: Instant): CravingEvent {
  return {
    id,
    ...getTimeFields(at),
    toolUsed: "none",
    smoked: null,
    trigger: null,
    intensityBefore: null,
    intensityAfter: null,
    endedAt: null,
    waitedSeconds: 0,
    wasStillStrong: null,
    logId: null,
  };
}

/** Moves the event's start to `at`, and keeps its length. */
export function moveCravingEvent(event: CravingEvent, at: Instant): CravingEvent {
  const endedAt = event.endedAt && toInstant(Date.parse(event.endedAt) + Date.parse(at) - Date.parse(event.at));
  return { ...event, ...getTimeFields(at), endedAt };
}

/** An answer that is given or changed here measures nothing, so the stored length stays as it is. */
export function editCravingEvent(
  event: CravingEvent,
  { dateTime, ...values }: CravingInput,
  now: Instant
): CravingEvent {
  return { ...(dateTime ? moveCravingEvent(event, parseLogTime(dateTime, now)) : event), ...values };
}

export function getWaitedMinutes({ waitedSeconds }: CravingEvent): number {
  return Math.floor(waitedSeconds / 60);
}
