import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database, DatabaseOpenFailure } from "@/db/database";
import { createTaskQueue, type TaskQueue } from "@/db/taskQueue";
import type { GoalFunding } from "@/domain/goalFunding";
import type { NotificationPermission, Services } from "@/services/types";
import type { Summary } from "@/types/history";
import type { UserData } from "@/types/userData";
import { INITIAL_CRAVING_STATE, type CravingState } from "./cravingState";

/** Stored data with the figures derived from it. */
export interface AppData extends UserData {
  summary: Summary;
  goalFunding: GoalFunding;
}

export interface Toast {
  message: string;
  tone: "success" | "error";
  action?: { label: string; onPress(): void };
}

export interface Overlay {
  /** Higher for an overlay that opened later. */
  id: number;
  kind: "sheet" | "dialog";
  requestClose(): void;
}

export interface OverlayState {
  /** The open sheets and dialogs, without those of screens that are not focused. */
  overlays: Overlay[];
  /** How many screens and sheets hold work that a link must not close. */
  retainedScreenCount: number;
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
  craving: CravingState;
  isFollowUpOpen: boolean;
  toast: Toast | null;
}

export interface QueryResult<Value> {
  status: "loaded";
  argument: unknown;
  version: unknown;
  value: Value;
}

/** The first parameter of every action. */
export interface AppContext {
  store: StoreApi<AppState>;
  /** Separate from `store`, so that a tick runs only the selectors that read the time. */
  clockStore: StoreApi<{ nowMs: number }>;
  overlayStore: StoreApi<OverlayState>;
  /** The latest result of each query function. */
  queryCache: Map<object, QueryResult<unknown>>;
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
    craving: INITIAL_CRAVING_STATE,
    isFollowUpOpen: false,
    toast: null,
  }));
  return {
    store,
    clockStore: createStore(() => ({ nowMs: Date.now() })),
    overlayStore: createStore<OverlayState>(() => ({ overlays: [], retainedScreenCount: 0 })),
    queryCache: new Map(),
    services,
    enqueueWrite: createTaskQueue(),
  };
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
