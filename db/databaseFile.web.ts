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
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        holdsTabLock = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseOpenError("locked", `Web Lock not granted in ${TAB_LOCK_TIMEOUT_MS} ms`)));
  });
}

/** The previous page's worker can outlive its lock, and expo-sqlite cannot recover from opening a busy file. */
async function waitUntilWritable(file: FileSystemFileHandle): Promise<void> {
  const timeout = AbortSignal.timeout(FILE_RELEASE_TIMEOUT_MS);
  for (;;) {
    try {
      return await (await file.createWritable()).abort();
    } catch (error) {
      if (!(error instanceof DOMException) || error.name !== "NoModificationAllowedError") throw error;
      if (timeout.aborted) throw new DatabaseOpenError("locked", `${file.name} busy for ${FILE_RELEASE_TIMEOUT_MS} ms`);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}

export const databaseFile: DatabaseFile = {
  async openConnection() {
    if (!holdsTabLock) await acquireTabLock();
    if (!hasExclusiveAccess) await Promise.all((await listPoolFiles()).map(waitUntilWritable));
    hasExclusiveAccess = true;
    // Persistent storage is exempt from eviction when the disk is low.
    void navigator.storage.persist();
    return openExpoConnection();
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
