/** SQLite's SQLITE_FULL, the browser's quota, and ENOSPC as Android and iOS word it. */
const STORAGE_FULL_PATTERN = /disk is full|QuotaExceededError|ENOSPC|No space left on device|out of space/;
const PROGRAMMING_ERROR_TYPES = [TypeError, ReferenceError, RangeError];

export type ErrorCause = "storageFull" | "programmingError" | "unknown";

export function classifyError(error: unknown): ErrorCause {
  if (STORAGE_FULL_PATTERN.test(String(error))) return "storageFull";
  if (PROGRAMMING_ERROR_TYPES.some((type) => error instanceof type)) return "programmingError";
  return error instanceof Error && error.cause ? classifyError(error.cause) : "unknown";
}
