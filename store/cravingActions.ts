import { generateId } from "@/db/generateId";
import { repositories } from "@/db/repositories";
import { toLocalHour } from "@/domain/calendar";
import { getTimerEnd, isEpisodeActive, isTimerRunning, NO_EPISODE } from "@/domain/cravingTimer";
import type { CravingEvent, CravingTool, DeviceState } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch, type WriteScope } from "./commit";
import { requestNotificationAccess } from "./notificationAccess";

export type CravingDetails = Partial<Pick<CravingEvent, "trigger" | "intensityBefore" | "intensityAfter">>;

interface Episode {
  activeCraving: CravingEvent;
  device: DeviceState;
}

async function createEpisode({ transaction, data, now }: WriteScope): Promise<Episode> {
  const id = await generateId(transaction);
  const unanswered = { smoked: null, trigger: null, intensityBefore: null, intensityAfter: null, endedAt: null };
  return {
    activeCraving: { id, at: now, localHour: toLocalHour(now), toolUsed: "none", ...unanswered },
    device: { ...data.device, ...NO_EPISODE, activeCravingId: id, cravingUpdatedAt: now },
  };
}

/** Creates the episode if the write on opening SOS failed. */
async function continueEpisode(scope: WriteScope): Promise<Episode> {
  const { activeCraving, device } = scope.data;
  return activeCraving ? { activeCraving, device: { ...device, cravingUpdatedAt: scope.now } } : createEpisode(scope);
}

function updateEvent(context: AppContext, getValues: (event: CravingEvent) => Partial<CravingEvent>): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    const { activeCraving, device } = await continueEpisode(scope);
    return { device, activeCraving: { ...activeCraving, ...getValues(activeCraving) } };
  });
}

/** Records a new CravingEvent unless an episode is still active. */
export function openEpisode(context: AppContext): Promise<AppData> {
  return commitPatch(context, (scope) =>
    isEpisodeActive(scope.data.device, Date.parse(scope.now)) ? continueEpisode(scope) : createEpisode(scope)
  );
}

export function saveCravingDetails(context: AppContext, details: CravingDetails): Promise<AppData> {
  return updateEvent(context, () => details);
}

/** The last tool used is stored, except that a started Delay timer outranks the others. */
export function recordToolUse(context: AppContext, tool: CravingTool): Promise<AppData> {
  return updateEvent(context, ({ toolUsed }) => ({ toolUsed: toolUsed === "delay" ? toolUsed : tool }));
}

/** Starts the next round. The permission prompt follows the write and is not awaited. */
export async function startDelayTimer(context: AppContext): Promise<void> {
  await commitPatch(context, async (scope) => {
    const nowMs = Date.parse(scope.now);
    if (isTimerRunning(scope.data.device, nowMs)) return {};
    const { activeCraving, device } = await continueEpisode(scope);
    return {
      activeCraving: { ...activeCraving, toolUsed: "delay" },
      device: {
        ...device,
        timerEndsAt: getTimerEnd(nowMs),
        timerRound: device.timerRound + 1,
      },
    };
  });
  void requestNotificationAccess(context);
}

/** A round that is stopped early does not count, so the next start repeats it. */
export function stopDelayTimer(context: AppContext): Promise<AppData> {
  return commitPatch(context, ({ data: { device }, now }) => {
    const timerRound = device.timerRound - Number(isTimerRunning(device, Date.parse(now)));
    return { device: { ...device, timerEndsAt: null, timerRound, cravingUpdatedAt: now } };
  });
}

/** Stores the answer and ends the episode. A dismissal (`smoked` null) leaves an episode with a running timer open. */
export function finishEpisode(
  context: AppContext,
  smoked: boolean | null,
  details: CravingDetails = {}
): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    const { activeCraving, device } = await continueEpisode(scope);
    const event = { ...activeCraving, ...details, smoked };
    if (smoked === null && isTimerRunning(device, Date.parse(scope.now))) return { activeCraving: event, device };
    // An answer given after the episode timed out says nothing about how long the craving lasted.
    const endedAt = isEpisodeActive(scope.data.device, Date.parse(scope.now)) ? scope.now : null;
    await repositories.cravingEvents.upsertRow(scope.transaction, { ...event, endedAt });
    return { activeCraving: null, device: { ...device, ...NO_EPISODE } };
  });
}
