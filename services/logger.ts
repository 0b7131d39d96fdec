import { DatabaseOpenError } from "@/db/database";
import { getNow } from "@/domain/calendar";
import type { Logger, LogStorage } from "./types";

const MAX_LINE_COUNT = 100;
const MAX_FRAME_COUNT = 8;

/** The only parts of a message that are recorded: the fixed wording of SQLite and of the file system. */
const FIXED_MESSAGE_PATTERN =
  /disk is full|disk I\/O error|database is locked|unable to open database|readonly database|not a database|malformed|no such (table|column)|constraint failed|syntax error|QuotaExceededError|No space left on device/;
/** A bundle position in a V8, JavaScriptCore or Hermes stack frame. A source map resolves it. */
const FRAME_PATTERN = /[\w.-]+\.(js|tsx?|bundle|jsbundle):\d+:\d+/g;

/** Describes `error` and its causes without their messages, which can quote the user's text. */
function formatError(error: unknown): string {
  if (typeof error !== "object" || error === null) return typeof error;
  const { name, message = "", stack = "", code, cause } = error as Partial<Error> & { code?: unknown };
  const frames = stack.replace(message, "").match(FRAME_PATTERN) ?? [];
  return [
    name,
    error instanceof DatabaseOpenError && error.failure,
    typeof code === "string" && code,
    FIXED_MESSAGE_PATTERN.exec(message)?.[0],
    ...frames.slice(0, MAX_FRAME_COUNT).map((frame) => `at ${frame}`),
    cause !== undefined && `caused by ${formatError(cause)}`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Keeps the latest `MAX_LINE_COUNT` errors in `storage`, one per line. */
export function createLogger(storage: LogStorage): Logger {
  /** Lines that `storage` has refused so far, as it does when the device is full. */
  let unsavedLines: string[] = [];

  const readLog = (): string[] => {
    try {
      return [...storage.readText().split("\n").filter(Boolean), ...unsavedLines].slice(-MAX_LINE_COUNT);
    } catch {
      return [...unsavedLines];
    }
  };

  return {
    readLog,
    logError(operation, error) {
      unsavedLines.push(`${getNow()} ${operation}: ${formatError(error)}`);
      try {
        storage.writeText(readLog().join("\n"));
        unsavedLines = [];
      } catch {
        unsavedLines = unsavedLines.slice(-MAX_LINE_COUNT);
      }
    },
    async clearLog() {
      unsavedLines = [];
      storage.deleteText();
    },
  };
}
