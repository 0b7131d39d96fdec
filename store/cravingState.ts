import type { Episode } from "@/domain/cravingEpisode";
import type { CravingEvent, Instant } from "@/types/model";

/** SOS runs on this state alone, so it works when storage does not. */
export interface CravingState {
  episode: Episode | null;
  /** The number of episodes started on this device. */
  episodeCount: number;
  /** The latest version of each event whose change is not stored yet. */
  unsavedEvents: CravingEvent[];
  /** True from a change until a transaction reads this state. Further changes meanwhile share that transaction. */
  isSaveQueued: boolean;
  /** True if the last attempt to store this state failed. */
  hasSaveError: boolean;
  /** Increases after each stored change to a craving, so that queries can run again. */
  revision: number;
}

export const INITIAL_CRAVING_STATE: CravingState = {
  episode: null,
  episodeCount: 0,
  unsavedEvents: [],
  isSaveQueued: false,
  hasSaveError: false,
  revision: 0,
};

export const TIMER_NOTIFICATION_ID = "delayTimer";

export function selectTimerEndsAt({ craving }: { craving: CravingState }): Instant | null {
  return craving.episode?.timerEndsAt ?? null;
}
