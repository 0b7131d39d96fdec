export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A raw connection. It does not serialize overlapping calls. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** A connection whose calls run one at a time, in call order. */
export interface Database extends SqlConnection {
  /** Commits if `task` resolves and rolls back if it rejects. `task` must use only the executor it receives. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** The app's database file on one platform. */
export interface DatabaseFile {
  /** Opens a connection without writing to an existing file. Rejects with a "locked" `DatabaseOpenError`. */
  openConnection(): Promise<SqlConnection>;
  /** Moves the closed file, byte for byte, to a quarantine directory, so that the next connection is empty. */
  quarantineFile(): Promise<void>;
  deleteQuarantinedFiles(): Promise<void>;
}

export type DatabaseOpenFailure =
  "locked" | "corrupt" | "newerVersion" | "migrationFailed" | "storageFull" | "unavailable";

export class DatabaseOpenError extends Error {
  constructor(
    readonly failure: DatabaseOpenFailure,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = "DatabaseOpenError";
  }
}

/** True for SQLITE_NOTADB and SQLITE_CORRUPT. */
export function isFileDamageError(error: unknown): boolean {
  return /not a database|malformed/.test(String(error));
}
