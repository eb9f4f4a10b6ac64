export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, params?: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}
