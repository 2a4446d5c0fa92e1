export type SqlValue = string | number | null;

/** One SQLite connection. It does not isolate concurrent callers from each other. */
export type Database = {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

export type DatabaseDriver = {
  /** Opens or creates a database. `hexKey` is a 256-bit encryption key as 64 hex digits. */
  openDatabase(fileName: string, hexKey: string): Promise<Database>;
  /** The database must exist and be closed. */
  deleteDatabase(fileName: string): Promise<void>;
};
