/** The user's actions in SOS. None of them waits for a write or can fail. */
import { toInstant } from "@/domain/calendar";
import {
  buildAnsweredEvent,
  createEpisode,
  getExpiryMs,
  isEpisodeExpired,
  setDetails,
  setStillStrong,
  setToolUsed,
  setVisibility,
  startTimer,
  stopTimer,
  type Episode,
} from "@/domain/cravingEpisode";
import type { CravingDetails } from "@/domain/cravingEvent";
import { selectCravingLog } from "@/db/cravingQueries";
import type { CigaretteLog, CravingEvent, CravingTool } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";
import { getEpisode, setEpisode, stageEpisode } from "./episodeStorage";
import { requestNotificationAccess } from "./notificationAccess";
import { setFollowUpOpen } from "./overlayActions";

function updateEpisode(context: AppContext, transition: (episode: Episode, nowMs: number) => Episode): void {
  const episode = getEpisode(context);
  setEpisode(context, episode && transition(episode, Date.now()));
}

/** Other IDs come from SQLite, which SOS cannot depend on. */
function generateEpisodeId(nowMs: number): string {
  return nowMs.toString(16) + Math.random().toString(16).slice(2);
}

/** Resumes the episode unless it has expired, and otherwise starts a new one, in memory only. */
export function openEpisode(context: AppContext): void {
  const nowMs = Date.now();
  const episode = getEpisode(context);
  if (episode && !isEpisodeExpired(episode, nowMs)) return;
  const sequenceNumber = context.store.getState().craving.episodeCount + 1;
  stageEpisode(context, createEpisode(generateEpisodeId(nowMs), sequenceNumber, nowMs));
}

/** Marks SOS as in the foreground, in memory only. Returns false if the episode has expired or ended. */
export function showEpisode(context: AppContext): boolean {
  const episode = getEpisode(context);
  stageEpisode(context, episode && setVisibility(episode, true, Date.now()));
  return getEpisode(context)?.isVisible ?? false;
}

/** Stores the episode, with the present as the last instant at which SOS was visible. */
export function saveVisibleEpisode(context: AppContext): void {
  updateEpisode(context, (episode, nowMs) => setVisibility(episode, true, nowMs));
}

export function hideEpisode(context: AppContext): void {
  updateEpisode(context, (episode, nowMs) => setVisibility(episode, false, nowMs));
}

/** Asks "Did you smoke?" about the episode, if there is one. */
export function openFollowUp(context: AppContext): void {
  setFollowUpOpen(context, getEpisode(context) !== null);
}

/** Returns true if SOS should come to the front. For an expired episode it opens the follow-up instead. */
export function resolveTimerNotificationTap(context: AppContext): boolean {
  const episode = getEpisode(context);
  if (!episode) return false;
  const isExpired = isEpisodeExpired(episode, Date.now());
  if (isExpired) openFollowUp(context);
  return !isExpired;
}

export function setEpisodeDetails(context: AppContext, details: Partial<CravingDetails>): void {
  updateEpisode(context, (episode, nowMs) => setDetails(episode, details, nowMs));
}

export function recordToolUse(context: AppContext, tool: CravingTool): void {
  updateEpisode(context, (episode) => setToolUsed(episode, tool));
}

export function recordStillStrong(context: AppContext): void {
  updateEpisode(context, setStillStrong);
}

/** Starts the next round. The timer does not wait for the permission prompt. */
export function startDelayTimer(context: AppContext, isWalking = false): void {
  updateEpisode(context, (episode, nowMs) => startTimer(episode, isWalking, nowMs));
  void requestNotificationAccess(context);
}

export function stopDelayTimer(context: AppContext): void {
  updateEpisode(context, stopTimer);
}

async function findEpisodeLog(context: AppContext, episode: Episode): Promise<CigaretteLog | null> {
  try {
    return await selectCravingLog(getDatabase(context), episode.event, toInstant(getExpiryMs(episode, Date.now())));
  } catch (error) {
    context.services.logger.logError("findEpisodeLog", error);
    return null;
  }
}

/**
 * Ends the episode with the answer to "Did you smoke?". Resolves to its event, whose `logId` names the entry that was
 * made during the episode, or to null if the episode had already ended.
 */
export async function answerEpisode(context: AppContext, smoked: boolean): Promise<CravingEvent | null> {
  const episode = getEpisode(context);
  const log = episode && smoked ? await findEpisodeLog(context, episode) : null;
  if (!episode || getEpisode(context)?.event.id !== episode.event.id) return null;
  const event = buildAnsweredEvent(episode, smoked, log, Date.now());
  setEpisode(context, null, event);
  return event;
}
