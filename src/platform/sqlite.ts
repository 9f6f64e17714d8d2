export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and returns its rows, or `[]` when it yields none. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Statements and transactions on one connection run one at a time, in call order. */
export interface SqliteConnection extends SqlExecutor {
  /**
   * Commits when `callback` resolves; rolls back and rethrows the same error when it rejects.
   * `callback` must use only `transaction`: a call on the connection would deadlock.
   */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Waits for queued statements, then closes the connection. */
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates a database with durable commits, outside the OS's cloud backup. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Renames a closed database together with its journal files. */
  renameDatabase(fileName: string, newFileName: string): Promise<void>;
  /** Deletes a closed database together with its journal files. A missing one is ignored. */
  deleteDatabase(fileName: string): Promise<void>;
}
