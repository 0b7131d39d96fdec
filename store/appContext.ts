import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database, DatabaseOpenFailure } from "@/db/database";
import { createTaskQueue, type TaskQueue } from "@/db/taskQueue";
import type { GoalPlan } from "@/domain/goalPlan";
import type { NotificationPermission, Services } from "@/services/types";
import type { Summary } from "@/types/history";
import type { UserData } from "@/types/userData";

/** Stored data with the figures derived from it. */
export interface AppData extends UserData {
  summary: Summary;
  goalPlan: GoalPlan;
}

export interface Toast {
  message: string;
  tone: "success" | "error";
}

export interface NotificationAccess {
  permission: NotificationPermission;
  lacksExactAlarms: boolean;
}

export interface AppState {
  status: "loading" | "ready" | DatabaseOpenFailure;
  database: Database | null;
  /** Null until onboarding is complete. */
  data: AppData | null;
  notificationAccess: NotificationAccess | null;
  hasSchedulingError: boolean;
  isFollowUpOpen: boolean;
  toast: Toast | null;
}

/** The first parameter of every action. */
export interface AppContext {
  store: StoreApi<AppState>;
  /** Separate from `store`, so that a tick runs only the selectors that read the time. */
  clockStore: StoreApi<{ nowMs: number }>;
  services: Services;
  /** Serializes writes together with their state updates, so that each write sees the result of the last. */
  enqueueWrite: TaskQueue;
}

export function createAppContext(services: Services): AppContext {
  const store = createStore<AppState>(() => ({
    status: "loading",
    database: null,
    data: null,
    notificationAccess: null,
    hasSchedulingError: false,
    isFollowUpOpen: false,
    toast: null,
  }));
  return { store, clockStore: createStore(() => ({ nowMs: Date.now() })), services, enqueueWrite: createTaskQueue() };
}

export function getDatabase({ store }: AppContext): Database {
  const { database, status } = store.getState();
  if (!database) throw new Error(`database is not open; status is "${status}"`);
  return database;
}

export function requireData({ data }: AppState): AppData {
  if (!data) throw new Error("data is null; onboarding is not complete");
  return data;
}

export function tickClock({ clockStore }: AppContext): void {
  clockStore.setState({ nowMs: Date.now() });
}
