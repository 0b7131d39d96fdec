import { createTaskQueue } from "@/db/taskQueue";
import type { Notifier } from "@/services/types";
import type { AppContext } from "./appContext";
import {
  goalSource,
  milestoneSource,
  reminderSource,
  timerSource,
  type NotificationRequest,
  type NotificationSource,
} from "./notificationSources";

function applyRequest(notifier: Notifier, id: string, request: NotificationRequest | null): Promise<void> {
  if (!request) return notifier.cancel(id);
  return notifier.schedule(id, new Date(request.fireAt), request.title, request.body);
}

/** Each source has its own queue, so that the timer never waits for weeks of reminders. */
function startSourceSync<Input>({ store, services }: AppContext, source: NotificationSource<Input>): void {
  const enqueueTask = createTaskQueue();
  /** The JSON of the request last applied to each ID. It starts empty, because Android drops alarms on a force stop. */
  const appliedById = new Map<string, string>();
  let lastInputJson: string | undefined;

  const applyInput = async (input: Input | null, shouldReapply: boolean): Promise<void> => {
    if (shouldReapply) appliedById.clear();
    const requests = input === null ? [] : source.listRequests(input);
    const errors: unknown[] = [];
    for (const id of source.ids) {
      const request = requests.find((candidate) => candidate.id === id) ?? null;
      // An unchanged request is not cancelled once it is past, because an inexact alarm fires late.
      if (appliedById.get(id) === JSON.stringify(request)) continue;
      const futureRequest = request && Date.parse(request.fireAt) > Date.now() ? request : null;
      const requestJson = JSON.stringify(futureRequest);
      if (appliedById.get(id) === requestJson) continue;
      try {
        await applyRequest(services.notifier, id, futureRequest);
        appliedById.set(id, requestJson);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === 0) return;
    services.logger.logError("applyNotificationRequest", errors[0]);
    store.setState({ hasSchedulingError: true });
  };

  store.subscribe((state, { notificationAccess: previousAccess }) => {
    const { status, notificationAccess: access } = state;
    if (!access || status === "loading" || (source.requiresDatabase && status !== "ready")) return;
    const input = access.permission === "granted" ? source.selectInput(state) : null;
    const inputJson = JSON.stringify(input);
    // Access is read on every foreground, which retries a failed request and follows a changed time zone.
    if (inputJson === lastInputJson && access === previousAccess) return;
    lastInputJson = inputJson;
    void enqueueTask(() => applyInput(input, access.lacksExactAlarms !== previousAccess?.lacksExactAlarms));
  });
}

/** Keeps the scheduled notifications equal to those that the state calls for, and applies only the differences. */
export function startNotificationSync(context: AppContext): void {
  startSourceSync(context, timerSource);
  startSourceSync(context, goalSource);
  startSourceSync(context, reminderSource);
  startSourceSync(context, milestoneSource);
}
