export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}
