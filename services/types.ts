import type { DatabaseFile } from "@/db/database";
import type { PurchaseState } from "@/types/model";
import type { WidgetSnapshot } from "@/types/widget";

export type NotificationPermission = "granted" | "denied" | "undetermined";

/** Local notifications. Scheduling an `id` replaces the pending notification with that `id`. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** `fireAt` must be in the future. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  /** Cancels a pending notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Removes a delivered notification. An unknown `id` is ignored. */
  dismiss(id: string): Promise<void>;
  /** Removes every delivered notification. */
  dismissAll(): Promise<void>;
  /** Reports each tapped notification once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (id: string) => void): () => void;
  /** Absent where the app cannot open the system's notification settings. */
  openSettings?: () => Promise<void>;
  /** Present only where exact-time delivery needs a separate grant. */
  exactAlarms?: { hasAccess(): Promise<boolean>; openSettings(): Promise<void> };
}

export const TIP_PRODUCT_IDS = ["tipSmall", "tipMedium", "tipLarge"] as const;
export type TipProductId = (typeof TIP_PRODUCT_IDS)[number];

export interface TipProduct {
  id: TipProductId;
  /** The store's localized price, or null when the store is unavailable. */
  displayPrice: string | null;
}

export interface TipStore {
  isAvailable(): Promise<boolean>;
  products(): Promise<TipProduct[]>;
  buy(productId: TipProductId): Promise<PurchaseState>;
}

export interface WidgetPublisher {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8, without a byte order mark. */
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone and starts a download on web. */
  shareFile(fileName: string, text: string): Promise<void>;
  /**
   * Writes the file into a directory that the user picks, and resolves to false when the user cancels.
   * Present only on Android, whose share sheet cannot save to the device.
   */
  saveFile?: (fileName: string, text: string) => Promise<boolean>;
  /** Deletes every exported or picked copy in the app's cache. */
  deleteCachedFiles(): Promise<void>;
}

export interface TimeZoneMonitor {
  /** Makes `Date` follow the device's time zone if that zone changed since launch. */
  syncTimeZone(): Promise<void>;
}

/** A bounded record of errors that stays on the device. */
export interface Logger {
  /**
   * Records the type, code and stack positions of `error`, but not its message. Never throws.
   * `operation` is a constant, such as a function name.
   */
  logError(operation: string, error: unknown): void;
  /** Returns one line per error, oldest first. */
  readLog(): string[];
  clearLog(): Promise<void>;
}

/** Synchronous, so that a fatal error is stored before the process ends. */
export interface LogStorage {
  readText(): string;
  writeText(text: string): void;
  deleteText(): void;
}

export interface Services {
  logger: Logger;
  databaseFile: DatabaseFile;
  notifier: Notifier;
  tipStore: TipStore;
  backupFiles: BackupFiles;
  /** Absent where the platform has no home screen widgets. */
  widgetPublisher?: WidgetPublisher;
  /** Absent where `Date` follows the device's time zone by itself. */
  timeZoneMonitor?: TimeZoneMonitor;
}
