import type { Database } from "@/db/database";
import { classifyOpenFailure, openDatabase } from "@/db/openDatabase";
import { loadUserData } from "@/db/userData";
import { getNow, toLocalDate } from "@/domain/calendar";
import { classifyError } from "@/services/errorCause";
import type { Services } from "@/services/types";
import { createAppContext, type AppContext } from "./appContext";
import { commitPatch } from "./commit";
import { addDerivedState } from "./derive";
import { loadCravingState, refreshEpisode } from "./episodeStorage";
import { refreshNotificationAccess } from "./notificationAccess";
import { startNotificationSync } from "./notificationSync";
import { startWidgetSync } from "./widgetSync";

/** Recomputes the derived state for the current time, and records today as opened. Never rejects. */
export async function refreshDate(context: AppContext): Promise<void> {
  if (!context.store.getState().data) return;
  try {
    await commitPatch(context, () => ({}));
  } catch (error) {
    context.services.logger.logError("refreshDate", error);
    // The stored fields stay as they are, so that the next successful write saves their difference.
    context.store.setState(({ data }) => ({ data: data && addDerivedState(data, getNow(), data) }));
  }
}

/** Opens the database and loads its data. A failure becomes `status`. */
export async function loadApp(context: AppContext): Promise<void> {
  const { store, services } = context;
  store.setState({ status: "loading" });
  let database: Database | undefined;
  try {
    database = await openDatabase(services.databaseFile);
    const today = toLocalDate(Date.now());
    const userData = await database.runTransaction((transaction) => loadUserData(transaction, today));
    store.setState({ database, data: userData && addDerivedState(userData, getNow()) });
  } catch (error) {
    services.logger.logError("loadApp", error);
    await database?.close().catch((closeError: unknown) => services.logger.logError("closeDatabase", closeError));
    store.setState({ status: classifyError(error) === "storageFull" ? "storageFull" : classifyOpenFailure(error) });
    return;
  }
  await refreshDate(context);
  await loadCravingState(context);
  store.setState({ status: "ready" });
  await refreshNotificationAccess(context);
}

export async function resumeApp(context: AppContext): Promise<void> {
  await context.enqueueWrite(async () => context.services.timeZoneMonitor?.syncTimeZone());
  refreshEpisode(context);
  await refreshDate(context);
  await refreshNotificationAccess(context);
}

/** Sets an unreadable database aside, unchanged, and starts with an empty one. */
export async function replaceCorruptDatabase(context: AppContext): Promise<void> {
  await context.services.databaseFile.quarantineFile();
  await loadApp(context);
}

const contextsByServices = new WeakMap<Services, AppContext>();

/**
 * Creates the store and starts loading. Android can remount the root view in a running JavaScript runtime,
 * so a second call with the same `services` resumes the first context instead of opening the database again.
 */
export function startApp(services: Services): AppContext {
  const runningContext = contextsByServices.get(services);
  if (runningContext) {
    void resumeApp(runningContext);
    return runningContext;
  }
  const context = createAppContext(services);
  contextsByServices.set(services, context);
  startNotificationSync(context);
  startWidgetSync(context);
  void loadApp(context);
  return context;
}
