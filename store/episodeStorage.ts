/** Changes `CravingState` in memory first, and stores it afterwards if storage allows. Nothing here rejects. */
import { repositories } from "@/db/repositories";
import { clampEpisode, deserializeEpisode, serializeEpisode, type Episode } from "@/domain/cravingEpisode";
import type { CravingEvent } from "@/types/model";
import { getDatabase, tickClock, type AppContext } from "./appContext";
import { commitPatch } from "./commit";
import { INITIAL_CRAVING_STATE, TIMER_NOTIFICATION_ID, type CravingState } from "./cravingState";

function updateCravingState({ store }: AppContext, getValues: (state: CravingState) => Partial<CravingState>): void {
  store.setState(({ craving }) => ({ craving: { ...craving, ...getValues(craving) } }));
}

/** Writes the state as it is when the transaction starts, which includes whatever an earlier call failed to write. */
async function saveCravingState(context: AppContext): Promise<void> {
  let savedEvents: CravingEvent[] = [];
  updateCravingState(context, () => ({ isSaveQueued: true }));
  try {
    await commitPatch(context, async ({ transaction, data }) => {
      updateCravingState(context, () => ({ isSaveQueued: false }));
      const { episode, episodeCount, unsavedEvents } = context.store.getState().craving;
      for (const event of unsavedEvents) await repositories.cravingEvents.upsertRow(transaction, event);
      savedEvents = unsavedEvents;
      return { device: { ...data.device, ...serializeEpisode(episode), episodeCount } };
    });
    updateCravingState(context, ({ unsavedEvents, revision }) => ({
      unsavedEvents: unsavedEvents.filter((event) => !savedEvents.includes(event)),
      hasSaveError: false,
      revision: revision + savedEvents.length,
    }));
  } catch (error) {
    context.services.logger.logError("saveCravingState", error);
    updateCravingState(context, () => ({ isSaveQueued: false, hasSaveError: true }));
  }
}

/** Returns the episode, adjusted for a clock that was set backward. */
export function getEpisode({ store }: AppContext): Episode | null {
  const { episode } = store.getState().craving;
  return episode && clampEpisode(episode, Date.now());
}

/** Replaces the episode in memory only. The next save stores it. */
export function stageEpisode(context: AppContext, episode: Episode | null, answeredEvent?: CravingEvent): void {
  const previous = context.store.getState().craving.episode;
  const changedEvent = answeredEvent ?? (episode?.event === previous?.event ? undefined : episode?.event);
  tickClock(context);
  updateCravingState(context, ({ episodeCount, unsavedEvents }) => ({
    episode,
    episodeCount: episode?.sequenceNumber ?? episodeCount,
    unsavedEvents: changedEvent
      ? [...unsavedEvents.filter(({ id }) => id !== changedEvent.id), changedEvent]
      : unsavedEvents,
  }));

  if (previous?.timerEndsAt && previous.timerEndsAt !== episode?.timerEndsAt) {
    const { notifier, logger } = context.services;
    notifier.dismiss(TIMER_NOTIFICATION_ID).catch((error: unknown) => logger.logError("dismissNotification", error));
  }
}

/** Replaces the episode and stores it. `answeredEvent` is the final version of the event of the episode that ends. */
export function setEpisode(context: AppContext, episode: Episode | null, answeredEvent?: CravingEvent): void {
  const { episode: previous, unsavedEvents, isSaveQueued, hasSaveError } = context.store.getState().craving;
  if (episode === previous && unsavedEvents.length === 0 && !hasSaveError) return;
  stageEpisode(context, episode, answeredEvent);
  if (!isSaveQueued) void saveCravingState(context);
}

/** Applies a clock that was set backward, and stores what is staged or failed to be written. */
export function refreshEpisode(context: AppContext): void {
  setEpisode(context, getEpisode(context));
}

/** Brings the state in line with a committed change to the craving with `id`. `event` is null after a deletion. */
export function applyStoredEvent(context: AppContext, id: string, event: CravingEvent | null): void {
  updateCravingState(context, ({ unsavedEvents, revision }) => ({
    unsavedEvents: unsavedEvents.filter((unsaved) => unsaved.id !== id),
    revision: revision + 1,
  }));
  const episode = getEpisode(context);
  if (episode?.event.id === id) setEpisode(context, event?.smoked === null ? { ...episode, event } : null);
}

/** Replaces the state with the stored episode. Call it whenever `data` was loaded, restored or erased. */
export async function loadCravingState(context: AppContext): Promise<void> {
  const device = context.store.getState().data?.device;
  updateCravingState(context, ({ revision }) => ({
    ...INITIAL_CRAVING_STATE,
    episodeCount: device?.episodeCount ?? 0,
    revision: revision + 1,
  }));
  if (!device?.activeCravingId) return;
  try {
    const event = await repositories.cravingEvents.selectRow(getDatabase(context), device.activeCravingId);
    if (event?.smoked !== null) return;
    updateCravingState(context, () => ({ episode: deserializeEpisode(device, event) }));
    refreshEpisode(context);
  } catch (error) {
    context.services.logger.logError("loadCravingState", error);
  }
}
