/** The state machine of a craving episode. Each transition is a pure function of the episode and the time. */
import type { CigaretteLog, CravingEvent, CravingTool, DeviceState, Instant } from "@/types/model";
import { MINUTE_MS, SECOND_MS, toInstant } from "./calendar";
import { createCravingEvent, moveCravingEvent, type CravingDetails } from "./cravingEvent";
import {
  clampTimerEnd,
  DELAY_SECONDS,
  getTimerEnd,
  getTimerStatus,
  MAX_CLOCK_OFFSET_MS,
  NO_EPISODE,
} from "./cravingTimer";

/** An episode expires this long after its timer ended or the user left SOS, whichever is later. */
const EPISODE_TIMEOUT_MS = 10 * MINUTE_MS;

/** The latest craving for which SOS was opened, until it is answered or a new one replaces it. */
export interface Episode {
  event: CravingEvent;
  /** One-based count of the episodes on this device, this one included. */
  sequenceNumber: number;
  /** True while SOS is the focused screen of the foreground app. Not stored. */
  isVisible: boolean;
  /** The last instant at which SOS is known to have been visible. */
  lastVisibleAt: Instant;
  timerEndsAt: Instant | null;
  /** One-based round of the Delay timer; 0 before the first start. */
  timerRound: number;
  isWalking: boolean;
  /** Not stored. */
  triggerChosenAt: Instant | null;
}

/** The part of an episode that SOS displays. */
export type EpisodeProgress = Omit<Episode, "isVisible" | "lastVisibleAt">;

export function omitVisibility({ isVisible, lastVisibleAt, ...progress }: Episode): EpisodeProgress {
  return progress;
}

export function createEpisode(id: string, sequenceNumber: number, nowMs: number): Episode {
  const now = toInstant(nowMs);
  return {
    event: { ...createCravingEvent(id, now), wasStillStrong: false },
    sequenceNumber,
    isVisible: false,
    lastVisibleAt: now,
    timerEndsAt: null,
    timerRound: 0,
    isWalking: false,
    triggerChosenAt: null,
  };
}

export function deserializeEpisode(device: DeviceState, event: CravingEvent): Episode {
  const { episodeCount, cravingUpdatedAt, timerEndsAt, timerRound, isWalking } = device;
  return {
    event,
    sequenceNumber: episodeCount,
    isVisible: false,
    lastVisibleAt: cravingUpdatedAt ?? event.at,
    timerEndsAt,
    timerRound,
    isWalking,
    triggerChosenAt: null,
  };
}

export function serializeEpisode(episode: Episode | null): Pick<DeviceState, keyof typeof NO_EPISODE> {
  if (!episode) return NO_EPISODE;
  const { event, lastVisibleAt, timerEndsAt, timerRound, isWalking } = episode;
  return { activeCravingId: event.id, cravingUpdatedAt: lastVisibleAt, timerEndsAt, timerRound, isWalking };
}

/** The episode's clock: whole seconds since SOS was opened for it. */
export function getElapsedSeconds({ event }: EpisodeProgress, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(event.at)) / SECOND_MS));
}

/** Returns the end of the time that is spent in SOS or on its timer, which is in the future while the timer runs. */
function getActivityEndMs({ isVisible, lastVisibleAt, timerEndsAt }: Episode, nowMs: number): number {
  return Math.max(isVisible ? nowMs : Date.parse(lastVisibleAt), timerEndsAt ? Date.parse(timerEndsAt) : 0);
}

export function getExpiryMs(episode: Episode, nowMs: number): number {
  return getActivityEndMs(episode, nowMs) + EPISODE_TIMEOUT_MS;
}

/** Approximates `getExpiryMs` for an event whose episode is no longer held. */
export function estimateExpiryMs({ at, waitedSeconds }: CravingEvent): number {
  return Date.parse(at) + Math.max(waitedSeconds, DELAY_SECONDS) * SECOND_MS + EPISODE_TIMEOUT_MS;
}

export function isEpisodeExpired(episode: Episode, nowMs: number): boolean {
  return nowMs >= getExpiryMs(episode, nowMs);
}

/** "How is it now?" is due at the timer's end, or from 5:00 on the episode's clock when there is no timer. */
export function isCheckDue(episode: EpisodeProgress, nowMs: number): boolean {
  const status = getTimerStatus(episode.timerEndsAt, nowMs);
  return status === "idle" ? getElapsedSeconds(episode, nowMs) >= DELAY_SECONDS : status === "ended";
}

/** An expired episode does not become visible again. */
export function setVisibility(episode: Episode, isVisible: boolean, nowMs: number): Episode {
  if (isEpisodeExpired(episode, nowMs) || (!isVisible && !episode.isVisible)) return episode;
  return { ...episode, isVisible, lastVisibleAt: toInstant(nowMs) };
}

function updateEvent(episode: Episode, values: Partial<CravingEvent>): Episode {
  return { ...episode, event: { ...episode.event, ...values } };
}

export function setDetails(episode: Episode, details: Partial<CravingDetails>, nowMs: number): Episode {
  return {
    ...updateEvent(episode, details),
    triggerChosenAt: details.trigger ? toInstant(nowMs) : episode.triggerChosenAt,
  };
}

/** The last tool used is kept, except that a started Delay timer outranks the others. */
export function setToolUsed(episode: Episode, toolUsed: CravingTool): Episode {
  return ["delay", toolUsed].includes(episode.event.toolUsed) ? episode : updateEvent(episode, { toolUsed });
}

export function setStillStrong(episode: Episode): Episode {
  return updateEvent(episode, { wasStillStrong: true });
}

/** Starts the next round, unless one is running. Doing so when the check is due counts as "Still strong". */
export function startTimer(episode: Episode, isWalking: boolean, nowMs: number): Episode {
  if (getTimerStatus(episode.timerEndsAt, nowMs) === "running") return episode;
  return {
    ...setToolUsed(isCheckDue(episode, nowMs) ? setStillStrong(episode) : episode, "delay"),
    lastVisibleAt: toInstant(nowMs),
    timerEndsAt: getTimerEnd(nowMs),
    timerRound: episode.timerRound + 1,
    isWalking,
  };
}

/** Stops a running timer. Its round does not count, so the next start repeats it. */
export function stopTimer(episode: Episode, nowMs: number): Episode {
  if (getTimerStatus(episode.timerEndsAt, nowMs) !== "running") return episode;
  return { ...episode, timerEndsAt: null, timerRound: episode.timerRound - 1, isWalking: false };
}

/**
 * Moves every instant that a clock set backward has put in the future to `nowMs`. Beyond `MAX_CLOCK_OFFSET_MS`,
 * an episode that is not visible ends instead, and its event stays unanswered.
 */
export function clampEpisode(episode: Episode, nowMs: number): Episode | null {
  const offsetMs = Date.parse(episode.lastVisibleAt) - nowMs;
  if (offsetMs <= 0) return episode;
  if (offsetMs >= MAX_CLOCK_OFFSET_MS && !episode.isVisible) return null;
  const now = toInstant(nowMs);
  return {
    ...episode,
    event: now < episode.event.at ? moveCravingEvent(episode.event, now) : episode.event,
    lastVisibleAt: now,
    timerEndsAt: clampTimerEnd(episode.timerEndsAt, nowMs),
    triggerChosenAt: null,
  };
}

/**
 * Returns the episode's event with the answer to "Did you smoke?". `log` is the entry that was made during the
 * episode, if any. An answer after expiry is late, and stores neither a length nor a waiting time.
 */
export function buildAnsweredEvent(
  episode: Episode,
  smoked: boolean,
  log: CigaretteLog | null,
  nowMs: number
): CravingEvent {
  const event = { ...episode.event, smoked, logId: log?.id ?? null };
  if (isEpisodeExpired(episode, nowMs)) return event;
  const waitEndMs = Math.min(nowMs, getActivityEndMs(episode, nowMs), log ? Date.parse(log.at) : nowMs);
  return { ...event, endedAt: toInstant(nowMs), waitedSeconds: getElapsedSeconds(episode, waitEndMs) };
}
