import { deleteDatabaseAsync } from "expo-sqlite";
import { DatabaseOpenError, type DatabaseFile } from "./database";
import { DATABASE_NAME, openExpoConnection, QUARANTINE_DIRECTORY_NAME } from "./expoConnection";

/** The directory of the origin private file system in which expo-sqlite keeps its pool of files. */
const POOL_DIRECTORY_NAME = "expo-sqlite";
const TAB_LOCK_TIMEOUT_MS = 2000;
const FILE_RELEASE_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 25;

let hasExclusiveAccess = false;
let holdsTabLock = false;

async function openDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function listPoolFiles(): Promise<FileSystemFileHandle[]> {
  const files: FileSystemFileHandle[] = [];
  for await (const handle of (await openDirectory(POOL_DIRECTORY_NAME)).values()) {
    if (handle instanceof FileSystemFileHandle) files.push(handle);
  }
  return files;
}

/** The lock is held until the page unloads, because the SQLite worker keeps its files open that long. */
function tryAcquireTabLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
        holdsTabLock = lock !== null;
        resolve(holdsTabLock);
        return lock && new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

/** A page can test a file's lock only by opening a writable stream, which it then discards. */
async function isFileUnlocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return true;
  } catch (error) {
    const { name } = error as DOMException;
    if (name === "NoModificationAllowedError") return false;
    // The stream took the lock and then found no space for its swap file. SQLite can still read.
    if (name === "QuotaExceededError") return true;
    throw error;
  }
}

/** Fails only on an attempt that began after the timeout, so a busy main thread is not mistaken for another tab. */
async function waitUntilUnlocked(name: string, attempt: () => Promise<boolean>, timeoutMs: number): Promise<void> {
  const timeout = AbortSignal.timeout(timeoutMs);
  for (;;) {
    const isLastAttempt = timeout.aborted;
    if (await attempt()) return;
    if (isLastAttempt) throw new DatabaseOpenError("locked", `${name} is still locked after ${timeoutMs} ms`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function acquireExclusiveAccess(): Promise<void> {
  if (!holdsTabLock) await waitUntilUnlocked(DATABASE_NAME, tryAcquireTabLock, TAB_LOCK_TIMEOUT_MS);
  // The previous page's worker can outlive its Web Lock, and expo-sqlite cannot recover from opening a locked file.
  const files = await listPoolFiles();
  await Promise.all(
    files.map((file) => waitUntilUnlocked(file.name, () => isFileUnlocked(file), FILE_RELEASE_TIMEOUT_MS))
  );
  hasExclusiveAccess = true;
}

export const databaseFile: DatabaseFile = {
  async openConnection() {
    if (!hasExclusiveAccess) await acquireExclusiveAccess();
    // Persistent storage is exempt from eviction when the disk is low.
    void navigator.storage.persist();
    return openExpoConnection({
      // The worker runs overlapping statements in order, which saves a round trip for each.
      scheduleCall: (call) => call(),
      // expo-sqlite's web file system reports an I/O error only for a short write, which means that the quota is used up.
      isStorageFull: () => true,
    });
  },

  async quarantineFile() {
    const quarantine = await openDirectory(QUARANTINE_DIRECTORY_NAME);
    const destination = await quarantine.getDirectoryHandle(String(Date.now()), { create: true });
    for (const file of await listPoolFiles()) {
      const copy = await destination.getFileHandle(file.name, { create: true });
      await (await file.getFile()).stream().pipeTo(await copy.createWritable());
    }
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  async deleteQuarantinedFiles() {
    const { name } = await openDirectory(QUARANTINE_DIRECTORY_NAME);
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
  },
};
